for (const element of document.querySelectorAll('[data-section]')) {
  const form = element.closest('form');
  const templateText = element.textContent;
  const renderPreview = () => {
    element.textContent = templateText.replace(
      /\{\{(\w+)\}\}/g,
      (placeholder, name) =>
        form.elements[`${element.dataset.section}_${name}`].value || placeholder
    );
  };
  form.addEventListener('input', renderPreview);
  renderPreview();
}

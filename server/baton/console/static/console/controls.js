const COPY_FEEDBACK_MS = 2000;

for (const button of document.querySelectorAll('[data-copy]')) {
  const label = button.textContent;
  button.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(button.dataset.copy);
      button.textContent = 'Copied';
    } catch {
      getSelection().selectAllChildren(button.previousElementSibling);
      button.textContent = 'Copy the selection';
    }
    setTimeout(() => (button.textContent = label), COPY_FEEDBACK_MS);
  });
}

for (const button of document.querySelectorAll('[data-dialog]')) {
  const dialog = document.getElementById(button.dataset.dialog);
  button.addEventListener('click', () => dialog.showModal());
}

// A popover is not modal, so focus and taps would reach the page under the open menu.
document.getElementById('sidebar')?.addEventListener('toggle', ({ newState }) => {
  document.getElementById('main').inert = newState === 'open';
});

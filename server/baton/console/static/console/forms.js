const COPY_FEEDBACK_MS = 2000;

// A form that the server refused still holds unsaved input.
const editedForms = new Set(
  document.querySelectorAll('[data-warn-unsaved]:has([aria-invalid="true"], [role="alert"])')
);

// A form with `data-warn-unsaved` asks before its edits are discarded.
document.addEventListener('input', ({ target }) => {
  if (target.form?.hasAttribute('data-warn-unsaved')) {
    editedForms.add(target.form);
  }
});

window.addEventListener('beforeunload', event => {
  if (editedForms.size > 0) {
    event.preventDefault();
    clearBusyButtons();
  }
});

document.addEventListener('submit', event => {
  const form = event.target;
  if (form.querySelector('[aria-busy]')) {
    event.preventDefault();
    return;
  }
  editedForms.delete(form);
  event.submitter?.setAttribute('aria-busy', 'true');
});

window.addEventListener('pageshow', clearBusyButtons);

for (const button of document.querySelectorAll('[data-copy]')) {
  const label = button.textContent;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    button.textContent = 'Copied';
    setTimeout(() => (button.textContent = label), COPY_FEEDBACK_MS);
  });
}

document.querySelector('[aria-invalid="true"]')?.focus();

function clearBusyButtons() {
  for (const button of document.querySelectorAll('[aria-busy]')) {
    button.removeAttribute('aria-busy');
  }
}

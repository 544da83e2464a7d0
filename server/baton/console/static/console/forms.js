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
  if (form.method === 'dialog') {
    return;
  }
  if (form.querySelector('[aria-busy]')) {
    event.preventDefault();
    return;
  }
  editedForms.delete(form);
  event.submitter?.setAttribute('aria-busy', 'true');
});

window.addEventListener('pageshow', clearBusyButtons);

// A screen reader does not announce a live region that loads with its page. On the sign-in pages,
// a confirmation leaves the focus in the field.
document
  .querySelector('[aria-invalid="true"], .notice[role="alert"], .page [role="status"]')
  ?.focus();

function clearBusyButtons() {
  for (const button of document.querySelectorAll('[aria-busy]')) {
    button.removeAttribute('aria-busy');
  }
}

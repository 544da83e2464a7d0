import { createElement, pollJson, postJson, readForm } from './page.js';

const form = document.querySelector('#whatsapp-form');
const failureForm = document.querySelector('#whatsapp-failure-form');

function readChat() {
  const { phone_number_id, customer } = readForm(form);
  return { phone_number_id, customer };
}

async function submitAction(path, body) {
  const response = await postJson(path, body);
  const error = response.ok ? '' : (await response.json()).message;
  document.querySelector('#whatsapp-error').textContent = error;
  return response.ok;
}

function renderLines(lines) {
  const items = lines.map(({ direction, text, status }) =>
    createElement('li', { className: direction }, text, createElement('small', {}, status))
  );
  document.querySelector('#whatsapp-messages').replaceChildren(...items);

  const select = form.elements.target_id;
  const options = lines.map(({ id, text }) => new Option(text, id, false, id === select.value));
  select.replaceChildren(new Option('Nothing', ''), ...options);
}

form.addEventListener('submit', async event => {
  event.preventDefault();
  if (await submitAction('/whatsapp/messages', readForm(form))) {
    form.elements.text.value = '';
    form.elements.target_id.value = '';
  }
});

failureForm.addEventListener('submit', async event => {
  event.preventDefault();
  const script = { ...readChat(), ...readForm(failureForm) };
  if (await submitAction('/whatsapp/failures', script)) {
    document.querySelector('#whatsapp-failure-status').textContent =
      `Calls set to fail: ${script.count}`;
  }
});

document
  .querySelector('#whatsapp-read')
  .addEventListener('click', () => submitAction('/whatsapp/read', readChat()));

pollJson(() => `/whatsapp/messages?${new URLSearchParams(readChat())}`, renderLines);

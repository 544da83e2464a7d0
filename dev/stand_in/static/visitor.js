import { createElement, pollJson, postJson, readForm } from './page.js';

const form = document.querySelector('#visitor-form');

form.addEventListener('submit', async event => {
  event.preventDefault();
  const response = await postJson('/visitor/messages', readForm(form));
  const error = response.ok ? '' : (await response.json()).message;
  document.querySelector('#visitor-error').textContent = error;
  if (response.ok) {
    form.elements.body.value = '';
  }
});

pollJson(
  () => `/visitor/messages?${new URLSearchParams({ ...readForm(form), body: '' })}`,
  ({ results }) => {
    const items = results.map(item =>
      createElement('li', { className: item.direction }, item.body)
    );
    document.querySelector('#visitor-messages').replaceChildren(...items);
  }
);

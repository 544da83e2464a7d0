import { postJson, readForm } from './page.js';

const form = document.querySelector('#query-form');

form.addEventListener('submit', async event => {
  event.preventDefault();
  const response = await postJson('/member/query', readForm(form));
  const body = JSON.stringify(await response.json(), null, 2);
  document.querySelector('#query-result').textContent = `HTTP ${response.status}\n${body}`;
});

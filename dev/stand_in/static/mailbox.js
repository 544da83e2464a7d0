import { createElement, pollJson } from './page.js';

function renderEmail({ to, subject, text }) {
  return createElement(
    'li',
    {},
    createElement('strong', {}, subject),
    createElement('small', {}, `To ${to.join(', ')}`),
    text.trim()
  );
}

pollJson(
  () => '/emails',
  emails => document.querySelector('#emails').replaceChildren(...emails.map(renderEmail))
);

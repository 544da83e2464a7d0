import { createElement, pollJson } from './page.js';

const TOKEN_PREFIX_LENGTH = 12;

function renderItem({ message, tokens }) {
  return createElement(
    'li',
    {},
    createElement('strong', {}, message),
    createElement('small', {}, `To device ${tokens[0].slice(0, TOKEN_PREFIX_LENGTH)}…`)
  );
}

pollJson(
  () => '/push/sent',
  items => document.querySelector('#push-items').replaceChildren(...items.map(renderItem))
);

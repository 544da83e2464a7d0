const POLL_INTERVAL_MS = 500;

export function readForm(form) {
  return Object.fromEntries(new FormData(form));
}

export function postJson(path, body) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(path, { method: 'POST', headers, body: JSON.stringify(body) });
}

export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Calls `onChange` with the parsed response whenever it differs from the previous one. */
export function pollJson(getPath, onChange) {
  let previousText;
  setInterval(async () => {
    const response = await fetch(getPath());
    const text = await response.text();
    if (response.ok && text !== previousText) {
      previousText = text;
      onChange(JSON.parse(text));
    }
  }, POLL_INTERVAL_MS);
}

button {
  align-items: center;
  background: var(--color-surface);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  color: var(--color-text);
  cursor: pointer;
  display: flex;
  font: inherit;
  font-weight: 700;
  gap: var(--spacing-sm);
  justify-content: center;
  min-height: var(--touch-size);
  padding: var(--spacing-sm) var(--spacing-lg);
  transition: scale var(--duration-fast);
}
button:hover {
  background: var(--color-surface-raised);
}
button:enabled:active {
  scale: 0.96;
}
button.primary {
  background: var(--color-brand);
  border: 0;
  color: var(--color-on-brand);
}
button:disabled {
  background: var(--color-surface-raised);
  color: var(--color-text-subtle);
  cursor: default;
}
.icon-button {
  border: 0;
  border-radius: var(--radius-pill);
  color: var(--color-text-muted);
  flex: none;
  padding: 0;
  width: var(--touch-size);
}
.chip {
  --icon-size: 1rem;
  align-self: start;
  border-radius: var(--radius-pill);
  font-size: var(--font-size-detail);
}
.chip.centered {
  align-self: center;
}
input,
textarea,
.composer-field::after {
  background: var(--color-surface-raised);
  border: 0;
  border-radius: var(--radius-control);
  color: inherit;
  /* iOS zooms the page when a field with text under 16 px gets focus. */
  font:
    var(--font-size-row-title) / 1.375 system-ui,
    sans-serif;
  padding: 11px var(--spacing-lg);
  width: 100%;
}
:is(input, textarea):focus-visible {
  outline-offset: -2px;
}
[aria-invalid='true'] {
  outline: 2px solid var(--color-danger);
  outline-offset: -2px;
}
::placeholder {
  color: var(--color-text-subtle);
  white-space: nowrap;
}
.error {
  color: var(--color-danger);
  font-size: var(--font-size-detail);
  grid-column: 1 / -1;
}
.composer {
  align-items: end;
  background: var(--color-surface);
  border-top: 1px solid var(--color-border);
  display: grid;
  gap: var(--spacing-sm);
  grid-template-columns: minmax(0, 1fr) auto;
  padding: var(--spacing-md);
}
/* The textarea shares a grid cell with a hidden copy of its text, and so grows with it. */
.composer-field {
  display: grid;
}
.composer-field::after {
  box-sizing: border-box;
  content: attr(data-value) ' ';
  overflow: hidden;
  visibility: hidden;
}
textarea,
.composer-field::after {
  border-radius: 22px;
  grid-area: 1 / 1;
  max-height: min(8.25rem, 30vh);
  overflow-wrap: anywhere;
  resize: none;
  white-space: pre-wrap;
}
.sheet {
  animation: slide-in var(--duration-normal);
  background: var(--color-surface);
  border: 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  color: inherit;
  margin-top: auto;
  max-width: none;
  padding: var(--spacing-xl) var(--spacing-lg) var(--spacing-lg);
  width: 100%;
}
.sheet::backdrop {
  background: var(--color-scrim);
}
.sheet form {
  display: grid;
  gap: var(--spacing-md);
}
.sheet h2 {
  font-size: var(--font-size-heading);
  font-weight: 800;
}
.field {
  display: grid;
  gap: var(--spacing-xs);
}
label {
  color: var(--color-text-muted);
  font-size: var(--font-size-detail);
  font-weight: 700;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--spacing-sm);
}
.actions button {
  flex: 1;
}
@keyframes slide-in {
  from {
    translate: 0 var(--spacing-xxl);
  }
}

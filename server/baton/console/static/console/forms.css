.button {
  align-items: center;
  background: var(--color-surface);
  border: var(--line);
  border-radius: var(--radius-control);
  color: var(--tone, var(--color-text));
  cursor: pointer;
  display: inline-flex;
  flex: none;
  font: inherit;
  font-weight: 600;
  gap: 6px;
  justify-content: center;
  max-width: 100%;
  min-height: var(--control-height);
  min-width: var(--control-height);
  padding: 0 var(--spacing-lg);
  text-decoration: none;
  transition:
    background var(--duration-fast),
    opacity var(--duration-fast);
  &.quiet {
    background: none;
    border-color: transparent;
    color: var(--tone, var(--color-text-muted));
    padding: 0 var(--spacing-sm);
  }
  &:hover {
    background: var(--tone-fill, var(--color-surface-raised));
  }
  &.primary {
    background: var(--tone, var(--color-accent));
    border-color: transparent;
    color: var(--color-on-accent);
  }
  &.primary:hover {
    background: color-mix(in srgb, var(--tone, var(--color-accent)) 88%, var(--color-text));
  }
  &:active,
  &:disabled {
    opacity: 0.7;
  }
  &[aria-busy='true'] .icon {
    display: none;
  }
  &[aria-busy='true']::before {
    animation: spin 0.8s linear infinite;
    border: 2px solid;
    border-radius: 50%;
    border-right-color: transparent;
    content: '';
    height: 16px;
    width: 16px;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

input,
select,
textarea {
  accent-color: var(--color-accent);
  color: inherit;
  font: inherit;
}

:where(input:not([type='radio'], [type='checkbox'])),
select,
textarea {
  background: var(--color-background);
  border: 1px solid color-mix(in srgb, var(--color-border) 70%, var(--color-text-subtle));
  border-radius: var(--radius-control);
  /* Safari on iOS zooms in on a field with smaller text. */
  font-size: var(--font-size-row-title);
  min-height: var(--control-height);
  padding: 6px var(--spacing-md);
  width: 100%;
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }
  &::placeholder {
    color: var(--color-text-subtle);
  }
  .centered &,
  .search & {
    background: var(--color-surface);
  }
}

textarea {
  padding-block: var(--spacing-sm);
  resize: vertical;
}

input[type='color'] {
  cursor: pointer;
  padding: var(--spacing-xs) 6px;
  width: 64px;
}

::file-selector-button {
  background: var(--color-accent-fill);
  border: 0;
  border-radius: var(--spacing-sm);
  color: var(--color-accent);
  cursor: pointer;
  font: inherit;
  font-weight: 600;
  margin-right: var(--spacing-md);
  padding: var(--spacing-xs) var(--spacing-md);
}

.field {
  align-content: start;
  display: grid;
  gap: 6px;
  grid-template-columns: minmax(0, 1fr);
  > label:not(.choice),
  legend,
  .label {
    color: var(--color-text-muted);
    font-size: var(--font-size-detail);
    font-weight: 600;
  }
  legend {
    margin-bottom: 6px;
    padding: 0;
  }
  fieldset {
    border: 0;
    display: grid;
    gap: var(--spacing-sm);
    margin: 0;
    min-width: 0;
    padding: 0;
  }
}

.field-error {
  color: var(--color-danger);
  font-size: var(--font-size-detail);
}

.choice {
  border: var(--line);
  border-radius: var(--radius-control);
  cursor: pointer;
  display: flex;
  gap: var(--spacing-md);
  padding: 10px var(--spacing-md);
  input {
    flex: none;
    height: 16px;
    margin: 3px 0 0;
    width: 16px;
  }
  small {
    color: var(--color-text-muted);
  }
  &:hover {
    background: var(--color-surface-raised);
  }
  &:has(:checked) {
    background: var(--color-accent-fill);
    border-color: var(--color-accent);
  }
}

.search {
  position: relative;
  .icon {
    color: var(--color-text-subtle);
    left: var(--spacing-md);
    position: absolute;
    top: calc(50% - 10px);
  }
  input {
    padding-left: 40px;
  }
}

.color-field {
  align-items: start;
  display: grid;
  gap: var(--spacing-sm);
  grid-template-columns: 1fr auto;
  > input {
    height: var(--control-height);
    margin-top: 25.5px;
  }
}

.switch {
  background: none;
  border: 0;
  cursor: pointer;
  flex: none;
  height: 44px;
  padding: 0;
  position: relative;
  width: 48px;
  &::before,
  &::after {
    border-radius: var(--radius-pill);
    content: '';
    position: absolute;
  }
  &::before {
    background: var(--color-text-subtle);
    inset: 8px 0;
  }
  &::after {
    background: var(--color-surface);
    inset: 11px 23px 11px 3px;
  }
  &[aria-checked='true']::before {
    background: var(--color-accent);
  }
  &[aria-checked='true']::after {
    translate: 20px;
  }
}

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
  text-align: center;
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

/* A form that holds only a button. */
.action {
  display: flex;
  max-width: 100%;
}

/* On a phone, the buttons of one line share its width. */
@media (max-width: 30em) {
  :is(.page-header, .card-footer:not(:has(small)), .row)
    :is(.action, .cluster, .button:not(.quiet)) {
    flex-grow: 1;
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
  text-overflow: ellipsis;
  width: 100%;
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }
  &:disabled {
    background: var(--color-surface-raised);
    border-color: transparent;
    color: var(--color-text-muted);
  }
  &::placeholder {
    color: var(--color-text-subtle);
  }
  .centered &,
  .search & {
    background: var(--color-surface);
  }
}

select {
  appearance: none;
  /* Two triangles form the arrow, which an image could not draw in the theme's colour. */
  background-image:
    linear-gradient(45deg, transparent 50%, var(--color-text-subtle) 50%),
    linear-gradient(-45deg, transparent 50%, var(--color-text-subtle) 50%);
  background-position:
    right 19px center,
    right 14px center;
  background-repeat: no-repeat;
  background-size: 5px 5px;
  padding-right: var(--spacing-xxl);
}

textarea {
  padding-block: var(--spacing-sm);
  resize: vertical;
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
    height: 1rem;
    margin: 0.2rem 0 0;
    width: 1rem;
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
    top: calc(50% - 0.625rem);
  }
  input {
    padding-left: calc(1.25rem + 20px);
  }
}

.color-field {
  position: relative;
  input[type='text'] {
    width: calc(100% - 64px - var(--spacing-sm));
  }
  input[type='color'] {
    cursor: pointer;
    height: var(--control-height);
    padding: 2px var(--spacing-xs);
    position: absolute;
    right: 0;
    /* The height of the field's label and gap. */
    top: calc(1.5 * var(--font-size-detail) + 6px);
    width: 64px;
  }
  ::-webkit-color-swatch {
    border: 0;
    border-radius: 7px;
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
  /* A link to the switch leaves the page at its top. */
  scroll-margin-top: 100vh;
  width: 48px;
  &::before,
  &::after {
    border-radius: var(--radius-pill);
    content: '';
    position: absolute;
  }
  &::before {
    background: var(--color-surface-raised);
    border: 2px solid var(--color-text-subtle);
    inset: 8px 0;
  }
  &::after {
    background: var(--color-text-subtle);
    inset: 13px 25px 13px 5px;
  }
  &:focus-visible {
    outline-style: none;
  }
  &:focus-visible::before {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
  }
  &[aria-checked='true']::before {
    background: var(--color-accent);
    border-color: transparent;
  }
  &[aria-checked='true']::after {
    background: var(--color-on-accent);
    translate: 20px;
  }
}

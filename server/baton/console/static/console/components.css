/* A tone colours a badge, notice, avatar or button. */
.neutral {
  --tone: var(--color-text-muted);
  --tone-fill: var(--color-surface-raised);
}

.accent {
  --tone: var(--color-accent);
  --tone-fill: var(--color-accent-fill);
}

.ai {
  --tone: var(--color-ai);
  --tone-fill: var(--color-ai-fill);
}

.success {
  --tone: var(--color-success);
  --tone-fill: var(--color-success-fill);
}

.warning {
  --tone: var(--color-warning);
  --tone-fill: var(--color-warning-fill);
}

.danger {
  --tone: var(--color-danger);
  --tone-fill: var(--color-danger-fill);
}

.icon {
  fill: currentColor;
  flex: none;
  height: 1.25rem;
  width: 1.25rem;
}

.avatar {
  background: var(--tone-fill, var(--color-accent-fill));
  border-radius: var(--radius-pill);
  color: var(--tone, var(--color-accent));
  display: grid;
  flex: none;
  font-size: var(--font-size-detail);
  font-weight: 700;
  height: 2.25rem;
  place-items: center;
  width: 2.25rem;
}

.badge {
  background: var(--tone-fill, var(--color-surface-raised));
  border-radius: var(--radius-pill);
  color: var(--tone, var(--color-text-muted));
  display: inline-block;
  font-size: var(--font-size-badge);
  font-weight: 700;
  line-height: 1.5;
  padding: 3px var(--spacing-sm);
  white-space: nowrap;
}

.notice {
  background: var(--tone-fill, var(--color-surface-raised));
  border-radius: var(--radius-control);
  color: var(--tone, var(--color-text-muted));
  display: flex;
  gap: var(--spacing-sm);
  padding: var(--spacing-md) var(--spacing-lg);
  > .icon {
    margin-top: 1px;
  }
  &:any-link {
    text-decoration: none;
  }
  &:any-link:hover {
    box-shadow: inset 0 0 0 1px;
  }
}

.card {
  background: var(--color-surface);
  border: var(--line);
  border-radius: var(--radius-card);
  min-width: 0;
  overflow: hidden;
}

.card-header,
.card-body,
.card-footer,
.row {
  padding: var(--spacing-lg) clamp(var(--spacing-lg), 2vw, var(--spacing-xl));
}

.card-header {
  border-bottom: var(--line);
}

.card-body {
  padding-block: clamp(var(--spacing-lg), 2vw, var(--spacing-xl));
}

.card-footer {
  align-items: center;
  border-top: var(--line);
  display: flex;
  flex-wrap: wrap;
  gap: var(--spacing-sm);
  justify-content: end;
  padding-block: var(--spacing-md);
}

.row {
  align-items: center;
  display: flex;
  gap: var(--spacing-md);
  outline-offset: -2px;
  padding-block: var(--spacing-md);
  text-decoration: none;
  & + & {
    border-top: var(--line);
  }
  &:any-link {
    color: inherit;
  }
  strong:has(+ .badge) {
    margin-right: var(--spacing-xs);
  }
  &:any-link:hover {
    background: var(--color-surface-raised);
  }
  > .icon {
    color: var(--color-text-subtle);
  }
  &:has(.button) {
    flex-wrap: wrap;
  }
  &:has(.button) > .grow {
    flex: 100 1 12rem;
  }
  &:has(> .button.quiet) > .grow {
    flex-basis: 8rem;
  }
}

.table-scroll {
  outline-offset: -2px;
  overflow-x: auto;
}

table {
  border-collapse: collapse;
  white-space: nowrap;
  width: 100%;
}

th,
td {
  padding: var(--spacing-md);
  text-align: left;
  &:first-child {
    padding-left: clamp(var(--spacing-lg), 2vw, var(--spacing-xl));
  }
  &:last-child {
    padding-right: clamp(var(--spacing-lg), 2vw, var(--spacing-xl));
  }
  &.numeric {
    font-variant-numeric: tabular-nums;
    text-align: right;
  }
}

th {
  color: var(--color-text-subtle);
  font-size: var(--font-size-detail);
  font-weight: 600;
}

td {
  border-top: var(--line);
}

.empty {
  display: grid;
  gap: var(--spacing-xs);
  justify-items: center;
  margin: 0 auto;
  max-width: 29rem;
  padding: 48px var(--spacing-lg);
  text-align: center;
  p {
    text-wrap: balance;
  }
  .avatar {
    height: 3rem;
    margin-bottom: var(--spacing-sm);
    width: 3rem;
  }
}

.stats {
  display: grid;
  gap: var(--spacing-lg);
  grid-template-columns: repeat(auto-fit, minmax(5.75rem, 1fr));
  &.compact {
    display: flex;
    flex-wrap: wrap;
  }
  &.compact > div {
    flex: auto;
  }
  dt {
    color: var(--color-text-subtle);
    font-size: var(--font-size-detail);
  }
  dd {
    font-size: var(--font-size-heading);
    font-weight: 800;
  }
}

.tabs {
  border-bottom: var(--line);
  column-gap: clamp(var(--spacing-lg), 5vw, var(--spacing-xl));
  display: flex;
  flex-wrap: wrap;
  a {
    border-bottom: 2px solid transparent;
    color: var(--color-text-muted);
    font-weight: 600;
    line-height: 2.625rem;
    outline-offset: -2px;
    text-decoration: none;
    white-space: nowrap;
  }
  a:hover {
    color: var(--color-text);
  }
  a[aria-current] {
    border-color: currentColor;
    color: var(--color-accent);
  }
}

.copy-box {
  align-items: center;
  background: var(--color-surface-raised);
  border-radius: var(--radius-control);
  display: flex;
  flex-wrap: wrap;
  gap: var(--spacing-sm);
  padding: var(--spacing-sm);
  code {
    flex: 100 1 15rem;
    padding: var(--spacing-xs);
    user-select: all;
  }
  .button {
    flex-grow: 1;
  }
}

.bubble {
  background: var(--tone-fill, var(--color-surface-raised));
  border-radius: var(--radius-bubble);
  padding: var(--spacing-md) var(--spacing-lg);
  white-space: pre-wrap;
}

.template-preview {
  background: var(--color-accent-fill);
  border-radius: var(--radius-bubble);
  border-bottom-right-radius: var(--spacing-xs);
  display: grid;
  gap: var(--spacing-sm);
  padding: var(--spacing-md) var(--spacing-lg);
  .badge {
    justify-self: start;
  }
  small {
    color: var(--color-text-muted);
  }
}

.template-button {
  border-top: 1px solid color-mix(in srgb, var(--color-accent) 25%, transparent);
  color: var(--color-accent);
  font-weight: 600;
  padding-top: var(--spacing-sm);
  text-align: center;
}

.widget-preview {
  border: 0;
  display: block;
  height: 440px;
  width: 100%;
}

progress {
  appearance: none;
  background: var(--color-surface-raised);
  border: 0;
  border-radius: var(--radius-pill);
  height: 6px;
  overflow: hidden;
  width: 48px;
  &::-webkit-progress-bar {
    background: none;
  }
  &::-webkit-progress-value {
    background: var(--color-success);
  }
  &::-moz-progress-bar {
    background: var(--color-success);
  }
}

.dialog {
  color: inherit;
  overflow-y: auto;
  padding: 0;
  width: min(26rem, 100% - 2 * var(--spacing-lg));
  &::backdrop {
    background: var(--color-scrim);
  }
  @media (max-width: 30em) {
    border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
    margin-bottom: 0;
    max-width: none;
    padding-top: var(--spacing-sm);
    width: 100%;
  }
}

.steps {
  color: var(--color-text-muted);
  display: grid;
  gap: var(--spacing-md);
  margin: 0 0 0 var(--spacing-lg);
  ::marker {
    color: var(--color-accent);
    font-weight: 700;
  }
}

/* A reversed column stays at its end as content grows, and holds still when a page is prepended. */
.transcript {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  outline-offset: -2px;
  overflow-y: auto;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}
.transcript-content {
  flex: 1 0 auto;
  padding: var(--spacing-lg);
}
.transcript-content,
.messages,
.skeleton {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-sm);
}
.day {
  color: var(--color-text-subtle);
  font-size: var(--font-size-badge);
  margin: var(--spacing-sm) 0 var(--spacing-xs);
  text-align: center;
}
.day::first-letter {
  text-transform: uppercase;
}
.bubble {
  --icon-size: 0.875rem;
  align-self: start;
  background: var(--color-surface-raised);
  border-radius: var(--radius-bubble);
  display: grid;
  gap: 2px;
  max-width: 85%;
  padding: var(--spacing-sm) var(--spacing-md);
  position: relative;
}
.bubble:not(.own) {
  border-bottom-left-radius: var(--spacing-xs);
}
.bubble.own {
  align-self: end;
  background: var(--color-brand);
  border-bottom-right-radius: var(--spacing-xs);
  color: var(--color-on-brand);
}
.bubble.automatic {
  background: var(--color-ai-fill);
}
.bubble.failed {
  background: var(--color-danger-fill);
  color: var(--color-text);
}
.body {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.body a {
  color: inherit;
}
.ai-label,
.details {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  font-size: var(--font-size-badge);
  gap: var(--spacing-xs);
}
.ai-label {
  color: var(--color-ai);
}
.details {
  justify-content: end;
}
.bubble:not(.own) .details {
  color: var(--color-text-subtle);
}
.failed .details {
  color: var(--color-danger);
  margin-bottom: var(--spacing-xs);
}
.bubble-actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--spacing-sm);
  justify-content: end;
  margin-bottom: var(--spacing-xs);
}
.photo {
  background: var(--color-border);
  border-radius: var(--radius-control);
  margin: calc(-1 * var(--spacing-xs)) calc(-1 * var(--spacing-sm)) var(--spacing-xs);
  max-height: 320px;
  min-height: var(--touch-size);
  overflow: hidden;
  width: 232px;
}
.photo ~ .body {
  max-width: 216px;
}
.photo img {
  display: block;
  height: 100%;
  object-fit: cover;
  width: 100%;
}
.load-error {
  --icon-size: 1.75rem;
  color: var(--color-text-muted);
  display: grid;
  gap: var(--spacing-md);
  justify-items: center;
  margin: auto;
  padding: var(--spacing-md);
  text-align: center;
  text-wrap: balance;
}
.bubble .load-error {
  background: var(--color-background);
  border-radius: var(--radius-control);
  font-size: var(--font-size-detail);
  gap: var(--spacing-sm);
  margin: calc(-1 * var(--spacing-xs)) calc(-1 * var(--spacing-sm)) var(--spacing-xs);
}
.skeleton span {
  animation: pulse 1s infinite alternate;
  background: var(--color-surface-raised);
  border-radius: var(--radius-bubble);
  height: 52px;
  width: 65%;
}
.skeleton span:nth-child(2) {
  align-self: end;
  width: 50%;
}
@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

:root {
  --control-height: 2.375rem;
  --sidebar-width: 16rem;
  --line: 1px solid var(--color-border);
}

*,
::before,
::after {
  box-sizing: border-box;
}

html {
  /* Keeps a focused field and its label clear of the top bar. */
  scroll-padding-block: 6rem;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font:
    var(--font-size-body) / 1.5 system-ui,
    sans-serif;
  margin: 0;
  overflow-wrap: anywhere;
}

p,
small {
  text-wrap: pretty;
}

h1,
h2,
p,
dl,
dd {
  margin: 0;
}

h1 {
  font-size: var(--font-size-title);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
  margin-bottom: var(--spacing-xs);
  text-wrap: balance;
}

h2 {
  font-size: var(--font-size-row-title);
  font-weight: 700;
}

strong {
  font-weight: 600;
}

small {
  color: var(--color-text-subtle);
  display: block;
  font-size: var(--font-size-detail);
  font-weight: 400;
}

a {
  color: var(--color-accent);
}

code {
  font:
    var(--font-size-detail) / 1.5 ui-monospace,
    monospace;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

/* A notice or a result takes focus only to be read aloud. */
[tabindex='-1']:focus-visible {
  outline: 0;
}

.muted {
  color: var(--color-text-muted);
}

.multiline {
  white-space: pre-wrap;
}

.truncate {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.excerpt {
  -webkit-box-orient: vertical;
  display: -webkit-box;
  -webkit-line-clamp: 2;
  overflow: hidden;
}

.grow {
  flex: 1;
  min-width: 0;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-lg);
  min-width: 0;
}

.cluster {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: var(--spacing-sm);
  > .grow {
    flex-basis: 8rem;
  }
  &.spread {
    justify-content: space-between;
  }
  &:empty {
    display: none;
  }
}

.columns {
  align-items: start;
  display: grid;
  gap: var(--spacing-xl);
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
}

.skip-link {
  left: var(--spacing-sm);
  position: fixed;
  top: var(--spacing-sm);
  z-index: 2;
  &:not(:focus) {
    translate: 0 -200%;
  }
}

.centered {
  --control-height: 2.875rem;
  margin: 0 auto;
  max-width: 27rem;
  padding: min(14vh, 12vw) var(--spacing-lg) var(--spacing-xxl);
}

.logo {
  fill: var(--color-accent);
  flex: none;
  width: 56px;
  path {
    fill: var(--color-on-accent);
  }
  line {
    stroke: var(--color-accent);
  }
}

.top-bar {
  align-items: center;
  background: var(--color-surface);
  border-bottom: var(--line);
  display: none;
  gap: var(--spacing-xs);
  padding: var(--spacing-xs) var(--spacing-lg) var(--spacing-xs) var(--spacing-xs);
  position: sticky;
  top: 0;
  z-index: 1;
}

.sidebar {
  background: var(--color-surface);
  border: 0;
  border-right: var(--line);
  color: inherit;
  display: flex;
  flex-direction: column;
  gap: var(--spacing-md);
  height: 100dvh;
  inset: 0 auto 0 0;
  margin: 0;
  overflow-y: auto;
  padding: var(--spacing-md);
  position: fixed;
  width: var(--sidebar-width);
  &::backdrop {
    background: var(--color-scrim);
  }
  a {
    border-radius: var(--radius-control);
    text-decoration: none;
  }
  a:hover {
    background: var(--color-surface-raised);
  }
  .logo {
    width: 36px;
  }
}

.sidebar-identity {
  align-items: center;
  color: inherit;
  display: flex;
  gap: var(--spacing-sm);
  line-height: 1.3;
  padding: var(--spacing-sm) var(--spacing-xs) var(--spacing-sm) var(--spacing-sm);
}

.sidebar-heading {
  color: var(--color-text-subtle);
  font-size: var(--font-size-badge);
  font-weight: 700;
  letter-spacing: 0.06em;
  padding: var(--spacing-lg) var(--spacing-md) var(--spacing-xs);
  text-transform: uppercase;
}

.sidebar .sidebar-link {
  align-items: center;
  color: var(--color-text-muted);
  display: flex;
  font-weight: 500;
  gap: var(--spacing-md);
  min-height: var(--control-height);
  padding: 0 var(--spacing-md);
  &[aria-current] {
    background: var(--color-accent-fill);
    color: var(--color-accent);
    font-weight: 600;
  }
}

.page {
  margin-left: var(--sidebar-width);
  padding: 48px var(--spacing-xxl);
}

.page-content {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-xl);
  margin: 0 auto;
  max-width: 55rem;
}

.page-header {
  align-items: end;
  display: flex;
  flex-wrap: wrap;
  gap: var(--spacing-lg);
  > :first-child {
    flex: 1 1 20rem;
    min-width: 0;
  }
}

.back-link {
  align-items: center;
  display: inline-flex;
  font-weight: 600;
  margin: calc(-1 * var(--spacing-md)) 0 0 -6px;
  min-height: var(--control-height);
  text-decoration: none;
}

@media (max-width: 54em) {
  :root {
    --control-height: 2.75rem;
    --sidebar-width: min(18rem, 100% - 3rem);
  }
  .top-bar {
    display: flex;
  }
  .sidebar:not(:popover-open) {
    display: none;
  }
  .page {
    margin: 0;
    padding: var(--spacing-xl) var(--spacing-lg);
  }
}

@media (max-width: 30em) {
  .wide-only {
    display: none !important;
  }
  .page-header > .cluster {
    width: 100%;
  }
}

/* Only a phone with enlarged text is this narrow. */
@media (max-width: 17em) {
  h1 {
    font-size: var(--font-size-heading);
  }
  .page .row {
    flex-wrap: wrap;
    > .grow {
      flex-basis: 100%;
    }
    > :is(.avatar[aria-hidden], .icon) {
      display: none;
    }
  }
  .notice > .icon {
    display: none;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}

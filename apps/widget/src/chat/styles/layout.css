/* The page links the design tokens. The brand colour is only a fill, so any value is readable. */
:root {
  --color-brand: var(--color-accent);
  --color-on-brand: var(--color-on-accent);
  --touch-size: 44px;
}
* {
  box-sizing: border-box;
  margin: 0;
}
html,
body {
  height: 100%;
  overflow: hidden;
  overscroll-behavior: none;
}
body {
  background: var(--color-background);
  color: var(--color-text);
  font:
    var(--font-size-body) / 1.4 system-ui,
    sans-serif;
}
body,
main {
  display: flex;
  flex-direction: column;
}
main {
  flex: 1;
  min-height: 0;
}
:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}
.visually-hidden {
  clip-path: inset(50%);
  height: 1px;
  overflow: hidden;
  position: absolute;
  user-select: none;
  width: 1px;
}
.icon {
  fill: none;
  flex: none;
  height: var(--icon-size, 22px);
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
  width: var(--icon-size, 22px);
}
header {
  align-items: center;
  background: var(--color-surface);
  border-bottom: 1px solid var(--color-border);
  display: flex;
  padding: var(--spacing-md) var(--spacing-sm) var(--spacing-md) var(--spacing-lg);
}
.avatar {
  background: var(--color-brand);
  border-radius: var(--radius-control);
  color: var(--color-on-brand);
  display: grid;
  flex: none;
  height: 40px;
  place-items: center;
  width: 40px;
}
.heading {
  flex: 1;
  margin-left: var(--spacing-md);
  min-width: 0;
}
h1 {
  -webkit-box-orient: vertical;
  display: -webkit-box;
  font-size: var(--font-size-row-title);
  -webkit-line-clamp: 3;
  line-height: 1.25;
  overflow: hidden;
  overflow-wrap: anywhere;
}
.heading p,
.hint {
  color: var(--color-text-subtle);
  font-size: var(--font-size-detail);
}
.banner:not(:empty) {
  background: var(--color-warning-fill);
  color: var(--color-warning);
  font-size: var(--font-size-detail);
  padding: var(--spacing-sm) var(--spacing-lg);
  text-wrap: balance;
}
@media (max-width: 16em) {
  .heading p {
    display: none;
  }
}
@media (max-width: 21em) {
  .avatar {
    display: none;
  }
  .heading {
    margin-left: 0;
  }
}
@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

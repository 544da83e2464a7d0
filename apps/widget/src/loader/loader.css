:host {
  --top: 0;
  --height: 100%;
  all: initial !important;
  display: contents !important;
}
button,
dialog,
output {
  border: 0;
  box-shadow: 0 6px 24px var(--color-shadow);
  padding: 0;
  position: fixed;
  z-index: 2147483000;
}
button,
output {
  background: var(--color-brand);
  border-radius: 28px;
  color: var(--color-on-brand);
  font:
    700 13px/22px system-ui,
    sans-serif;
}
button {
  cursor: pointer;
  height: 56px;
  inset: auto 20px 20px auto;
  outline-offset: 3px;
  padding: 14px;
  width: 56px;
}
svg {
  display: block;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}
b {
  background: var(--color-danger);
  border-radius: 28px;
  color: var(--color-on-accent);
  inset: -4px -4px auto auto;
  min-width: 22px;
  position: absolute;
}
output {
  inset: auto 88px 32px auto;
  padding: 4px 14px;
}
output:not(.visible) {
  clip-path: inset(50%);
}
dialog {
  background: var(--color-border);
  border-radius: 20px;
  height: min(660px, 100% - 112px);
  inset: auto 20px 92px auto;
  outline: 1px solid var(--color-border);
  overflow: hidden;
  width: min(390px, 100% - 40px);
}
dialog:modal {
  border-radius: 0;
  height: var(--height);
  inset: var(--top) 0 auto;
  max-height: none;
  max-width: none;
  width: 100%;
}
iframe {
  border: 0;
  display: block;
  height: 100%;
  width: 100%;
}
@media (prefers-reduced-motion: no-preference) {
  button {
    transition: scale 120ms;
  }
  button:hover:not(:active) {
    scale: 1.06;
  }
  dialog {
    animation: enter 200ms;
  }
}
@keyframes enter {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}

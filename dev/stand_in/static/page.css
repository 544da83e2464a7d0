* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--color-background);
  color: var(--color-text);
  font:
    var(--font-size-body) / 1.4 system-ui,
    sans-serif;
  padding: var(--spacing-xl);
}
main {
  align-items: start;
  display: grid;
  gap: var(--spacing-lg);
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  margin-top: var(--spacing-xl);
}
section,
form {
  display: grid;
  gap: var(--spacing-md);
  grid-template-columns: minmax(0, 1fr);
}
section {
  background: var(--color-surface);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  padding: var(--spacing-lg);
}
h2 {
  font-size: var(--font-size-heading);
}
p,
small,
label {
  color: var(--color-text-muted);
}
label {
  display: grid;
  flex: 1;
  font-size: var(--font-size-detail);
  font-weight: 700;
  gap: var(--spacing-xs);
}
input,
select,
textarea,
button {
  border: 0;
  border-radius: var(--radius-control);
  font:
    var(--font-size-body) system-ui,
    sans-serif;
  min-height: 44px;
  padding: 0 var(--spacing-md);
}
input,
select,
textarea {
  background: var(--color-surface-raised);
  color: var(--color-text);
  width: 100%;
}
button {
  background: var(--color-accent);
  color: var(--color-on-accent);
  cursor: pointer;
  font-weight: 700;
}
pre {
  font-size: var(--font-size-detail);
  max-height: 320px;
  overflow: auto;
}
.row {
  align-items: end;
  display: flex;
  gap: var(--spacing-sm);
}
.error {
  color: var(--color-danger);
}
.transcript,
.records {
  display: flex;
  gap: var(--spacing-sm);
  list-style: none;
  overflow-wrap: anywhere;
  overflow-y: auto;
  padding: 0;
  white-space: pre-wrap;
}
.transcript {
  flex-direction: column-reverse;
  height: 300px;
}
.records {
  flex-direction: column;
  max-height: 400px;
}
.transcript li,
.records li {
  background: var(--color-surface-raised);
  border-radius: var(--radius-bubble);
  display: grid;
  padding: var(--spacing-sm) var(--spacing-md);
}
.transcript li {
  align-self: start;
  max-width: 85%;
}
.transcript .inbound {
  align-self: end;
  background: var(--color-accent-fill);
}

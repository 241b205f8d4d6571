:root {
  color-scheme: dark light;
  --page: light-dark(#f8fafc, #0f172a);
  --panel: light-dark(#ffffff, #1e293b);
  --outline: light-dark(#0f172a1f, #ffffff1f);
  --heading: light-dark(#0f172a, #ffffff);
  --body: light-dark(#1e293b, #e2e8f0);
  --supporting: light-dark(#475569, #94a3b8);
  --violet: light-dark(#7c3aed, #a78bfa);
  --amber: light-dark(#b45309, #f59e0b);
  --positive: light-dark(#047857, #10b981);
  --negative: light-dark(#b91c1c, #f87171);
  --gradient: linear-gradient(135deg, #7c3aed, #2563eb);
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  max-width: 1200px;
  margin: auto;
  padding: 0 16px 16px;
  background: var(--page);
  color: var(--body);
  font:
    0.95rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 0;
}
header img {
  flex: none;
  border-radius: 12px;
}
header button {
  flex: none;
}
h1,
h2 {
  color: var(--heading);
  font-size: 1.25rem;
  font-weight: 800;
}
h1 {
  flex: 1;
}
a {
  color: var(--violet);
}
small {
  color: var(--supporting);
}
label,
legend,
dt {
  color: var(--supporting);
  font-size: 0.8rem;
  font-weight: 700;
}
fieldset {
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 6px;
}
dd {
  margin-bottom: 12px;
  white-space: pre-wrap;
}

button,
input,
textarea {
  min-height: 44px;
  padding: 10px 16px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--page);
  color: var(--body);
  font:
    0.95rem/1.45 system-ui,
    sans-serif;
}
input,
textarea {
  display: block;
  width: 100%;
  margin-top: 6px;
}
textarea {
  resize: vertical;
}
button {
  font-weight: 600;
  cursor: pointer;
}
button:hover,
[aria-current='true'] {
  border-color: var(--violet);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
.primary,
[aria-pressed='true'] {
  background: var(--gradient) border-box;
  color: #ffffff;
}

.workspace {
  display: grid;
  gap: 16px;
  align-items: start;
}
@media (min-width: 800px) {
  .workspace {
    grid-template-columns: 360px 1fr;
  }
}
.panel,
form,
.queue-items {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.panel {
  padding: 20px;
  border: 1px solid var(--outline);
  border-radius: 18px;
  background: var(--panel);
}
.sign-in {
  max-width: 400px;
  margin: 10vh auto 0;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.queue-items {
  gap: 8px;
  max-height: 65vh;
  overflow-y: auto;
}
.queue-item {
  display: grid;
  flex: none;
  font-weight: 400;
  text-align: left;
}
.placeholder {
  padding: 48px 16px;
  color: var(--supporting);
  text-align: center;
}
.error {
  padding: 12px;
  border: 1px solid var(--negative);
  border-radius: 10px;
  color: var(--negative);
}

.status {
  padding: 2px 10px;
  border: 1px solid;
  border-radius: 999px;
  color: var(--supporting);
  font-size: 0.75rem;
  vertical-align: middle;
  white-space: nowrap;
}
.status.open {
  color: var(--amber);
}
.status.answered {
  color: var(--positive);
}

.message {
  max-width: 85%;
  align-self: flex-start;
}
.message p {
  padding: 10px 14px;
  border-radius: 18px;
  background: var(--page);
  white-space: pre-wrap;
}
.message.agent {
  align-self: flex-end;
}
.message.agent p {
  background: var(--gradient);
  color: #ffffff;
}

:root {
  color-scheme: light dark;
  --page: light-dark(#e8edf5, #02050d);
  --card: light-dark(#fff, #0d1730);
  --inset: light-dark(#f1f5f9, #16234a);
  --border: light-dark(#0f172a17, #94a3b82b);
  --text: light-dark(#0f172a, #f8fafc);
  --secondary: light-dark(#475569, #cbd5e1);
  --link: light-dark(#1e3a8a, #93c5fd);
  --success: light-dark(#047857, #6ee7b7);
  --warning: light-dark(#92400e, #fcd34d);
  --danger: light-dark(#b91c1c, #fca5a5);
  --accent: #f5c451;
}
* {
  box-sizing: border-box;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 DMSans-Regular,
    sans-serif;
}
h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1,
h2,
strong,
button,
select,
.figure,
.badge {
  font-family: DMSans-Bold, sans-serif;
  font-weight: normal;
}
h1 {
  font-size: 24px;
}
small {
  font:
    13px DMSans-Regular,
    sans-serif;
}
a {
  color: var(--link);
}
button {
  min-height: 36px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--inset);
  color: inherit;
  font-size: 13px;
  white-space: nowrap;
  cursor: pointer;
  transition: scale 120ms;
}
button:hover {
  border-color: currentColor;
}
button:active {
  scale: 0.97;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}

.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  column-gap: 32px;
  min-width: 0;
  padding: 0 32px;
}
.workbench > [role='status'] {
  position: fixed;
  right: 32px;
  bottom: 24px;
}
.phone {
  flex: none;
  align-self: center;
  height: min(868px, 100vh - 32px);
  padding: 12px;
  border-radius: 36px;
  background: #0b1020;
  box-shadow:
    0 0 0 2px #334155,
    0 24px 60px #0f172a47;
}
.phone iframe {
  display: block;
  width: 390px;
  height: 100%;
  border: 0;
  border-radius: 24px;
  background: var(--card);
}
main {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 16px;
  max-width: 960px;
  padding: 24px 0;
  overflow-y: auto;
}
header p,
.card p,
.card small {
  color: var(--secondary);
}
/* Wrapping in reverse puts the logins above the long list of orders. */
.columns {
  display: flex;
  flex-wrap: wrap-reverse;
  align-items: flex-end;
  gap: 16px;
}
.columns > * {
  flex: 1 1 370px;
}
.stack {
  display: grid;
  gap: 16px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.summary {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 20px 16px;
  padding: 20px 24px;
  border-radius: 24px;
  background: linear-gradient(110deg, #081430, #132b66, #1e3a8a);
  color: #fff;
}
.summary h2 {
  color: var(--accent);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.summary select,
.figure {
  height: 40px;
  margin-bottom: 8px;
  font-size: 24px;
  line-height: 40px;
}
.summary select {
  max-width: 280px;
  margin-left: -4px;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
}
.summary option {
  background: var(--card);
  color: var(--text);
  font-size: 14px;
}
.summary button {
  min-height: 44px;
  padding: 0 12px;
  border-radius: 14px;
  background: #ffffff1f;
  font-size: 14px;
}
.summary .primary {
  background: linear-gradient(110deg, #fde68a, var(--accent), #e5a82e);
  color: #040814;
}

.card {
  padding: 16px 20px 8px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}
.card h2 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  font-size: 18px;
}
.card li,
.empty {
  padding: 10px 0;
}
.card li + li {
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row p,
summary p {
  font-size: 12px;
}
.fill {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
.row-action {
  display: grid;
  width: 134px;
}
.badge {
  padding: 3px 10px;
  border-radius: 99px;
  background: color-mix(in srgb, currentColor 10%, transparent);
  color: var(--link);
  font-size: 12px;
  text-transform: capitalize;
}
.badge.pending {
  color: var(--warning);
}
.badge.dispatched,
.badge.completed {
  color: var(--success);
}
.badge.cancelled {
  color: var(--danger);
}
.login button {
  min-height: 28px;
  margin-top: 4px;
  border-radius: 9px;
  font-family: DMSans-Regular, sans-serif;
}
summary {
  cursor: pointer;
}
.mail-text {
  margin-top: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--inset);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.banner {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--card);
  color: var(--danger);
}
.toast {
  max-width: 420px;
  padding: 12px 18px;
  border-radius: 16px;
  background: #132b66;
  color: #fff;
  box-shadow: 0 12px 32px #0f172a47;
}
.toast.failure {
  background: #b91c1c;
}

@media (width < 860px) {
  .workbench {
    flex-direction: column;
    justify-content: start;
    height: max-content;
    padding: 16px;
  }
  main {
    overflow: visible;
  }
}

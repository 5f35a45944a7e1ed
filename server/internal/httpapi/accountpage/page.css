:root {
  --page: #f8fafc;
  --card: #ffffff;
  --inset: #f1f5f9;
  --text: #0f172a;
  --text-secondary: #475569;
  --border: #0f172a17;
  --field-border: #64748b;
  --link: #1e3a8a;
  --danger: #b91c1c;
  --primary: linear-gradient(120deg, #1e3a8a, #254ab0, #172e6e);
  --on-primary: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #040814;
    --card: #0d1730;
    --inset: #16234a;
    --text: #f8fafc;
    --text-secondary: #cbd5e1;
    --border: #94a3b82b;
    --link: #93c5fd;
    --danger: #fca5a5;
    --primary: linear-gradient(120deg, #fde68a, #f5c451, #e5a82e);
    --on-primary: #040814;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  font: inherit;
}

html {
  font: 100%/1.45 'DM Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

body {
  min-height: 100vh;
  padding: clamp(16px, 6vh, 96px) 16px 32px;
  background:
    radial-gradient(60% 40% at 0 0, #254ab01f, transparent),
    radial-gradient(60% 40% at 100% 100%, #f5c4511f, transparent), var(--page);
  color: var(--text);
  overflow-wrap: anywhere;
}

main {
  max-width: 420px;
  margin: 0 auto;
}

header {
  padding: 28px 24px;
  border-radius: 24px;
  background: linear-gradient(120deg, #081430, #132b66, #1e3a8a);
  color: #cbd5e1;
}

.brand {
  color: #f5c451;
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

h1 {
  margin: 10px 0 6px;
  outline: none;
  color: #ffffff;
  font-size: 1.625rem;
  font-weight: 700;
  line-height: 1.2;
}

.card {
  margin-top: 16px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

label {
  display: block;
  margin-bottom: 6px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 500;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--field-border);
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
}

input[readonly] {
  margin-bottom: 16px;
  border-color: transparent;
  background: var(--inset);
  text-overflow: ellipsis;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

input:focus-visible,
button:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: -1px;
}

input[aria-invalid='true']:focus-visible {
  outline-color: var(--danger);
}

.hint:has(+ .error:not(:empty)) {
  display: none;
}

button,
strong {
  font-weight: 700;
}

button {
  border: 0;
  border-radius: 16px;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.7;
}

.password-field {
  position: relative;
}

.password-field input {
  padding-right: 4.5rem;
}

.password-field button {
  position: absolute;
  inset: 0 0 0 auto;
  width: 4.5rem;
  background: none;
  color: var(--link);
}

.hint,
.error:not(:empty) {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.error:not(:empty) {
  color: var(--danger);
  font-weight: 500;
}

.primary {
  width: 100%;
  min-height: 56px;
  background: var(--primary);
  color: var(--on-primary);
}

form .primary {
  margin-top: 20px;
}

ol {
  display: grid;
  gap: 16px;
  padding: 0;
}

li {
  display: flex;
  align-items: center;
  gap: 12px;
  counter-increment: step;
}

li::before {
  flex: 0 0 40px;
  border-radius: 14px;
  background: var(--inset);
  color: var(--link);
  content: counter(step);
  font-weight: 700;
  line-height: 40px;
  text-align: center;
}

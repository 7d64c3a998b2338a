body {
  margin: 0;
  padding: 0 20px 48px;
  background: var(--background);
  color: var(--foreground);
  font: 16px/1.5 var(--font);
  overflow-wrap: anywhere;
}

header,
main {
  max-width: 640px;
  margin: auto;
}

body:has(.narrow) > * {
  max-width: 420px;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 32px 0;
  font-size: 20px;
  font-weight: 700;
}

header img {
  border-radius: 10px;
}

h1 {
  margin: 0;
  font-size: 28px;
  line-height: 1.2;
}

h2 {
  margin: 24px 0 4px;
  font-size: 17px;
}

p,
ol,
ul {
  margin: 0;
}

ol,
ul {
  padding-left: 22px;
}

a {
  color: var(--primary);
}

.lead {
  margin: 8px 0 24px;
  color: var(--muted);
  font-size: 17px;
}

.note {
  margin-top: 20px;
  color: var(--muted);
  font-size: 14px;
  text-align: center;
}

.card {
  margin-top: 24px;
  padding: 0 20px 24px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.button {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-top: 12px;
  padding: 14px;
  border: 0;
  border-radius: 12px;
  background: var(--control);
  color: var(--primary);
  font: 600 17px/1.4 var(--font);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  background: var(--primary-fill);
  color: var(--on-fill);
}

.button:active {
  opacity: 0.8;
}

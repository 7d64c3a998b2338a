* { box-sizing: border-box; margin: 0; }
body {
  max-width: 1040px;
  margin: auto;
  padding: 40px 20px;
  background: var(--background);
  color: var(--foreground);
  font: 15px/1.45 var(--font);
}
header { margin-bottom: 24px; }
h1 { font-size: 28px; line-height: 1.2; }
h2 { font-size: 17px; }
p, dd { color: var(--muted); }
a { color: var(--primary); }
code { padding: 2px 6px; border-radius: 6px; background: var(--control); color: var(--foreground); }
main { display: grid; gap: 16px; grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr)); }
section {
  display: grid;
  align-content: start;
  gap: 14px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
section.wide { grid-column: 1 / -1; }
section img { max-width: 100%; }
form, .row { display: flex; flex-wrap: wrap; align-items: end; gap: 12px; }
.row { align-items: center; padding-top: 14px; border-top: 1px solid var(--border); }
.row > :first-child { flex: 1 1 200px; }
label { display: grid; flex: 1 1 45%; gap: 4px; color: var(--muted); font-size: 13px; }
label:has([type="checkbox"]) {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--foreground);
  font-size: 15px;
}
input:not([type="checkbox"]), select, textarea, button {
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: var(--foreground);
  font: 15px var(--font);
}
label > :not([type="checkbox"]) { width: 100%; }
[type="checkbox"] { flex: none; width: 18px; height: 18px; accent-color: var(--primary-fill); }
button { border: 0; background: var(--primary-fill); color: var(--on-fill); font-weight: 600; cursor: pointer; }
button.secondary { background: var(--control); color: var(--foreground); }
button:active { opacity: 0.7; }
output { align-self: center; color: var(--success); font-size: 13px; }
output:empty { position: absolute; }
.error { color: var(--danger); }
dl { display: grid; grid-template-columns: auto 1fr; gap: 8px 16px; }

@media (width < 480px) {
  label, .row > :first-child { flex-basis: 100%; }
  button { flex: 1 1 auto; padding-inline: 8px; }
}

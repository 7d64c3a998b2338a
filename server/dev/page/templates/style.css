:root {
  color-scheme: light dark;
  --background: light-dark(#f8faff, #0d0f14);
  --surface: light-dark(#ffffff, #161a24);
  --control: light-dark(#edf1fa, #1e2432);
  --foreground: light-dark(#0d0f14, #f0f4ff);
  --muted: light-dark(#5f6673, #8b95a8);
  --border: light-dark(#e2e8f0, #1e2535);
  --outline: light-dark(#848d9e, #636e85);
  --primary: light-dark(#0052f0, #5c94ff);
  --primary-fill: light-dark(#0057ff, #2468f2);
  --success: light-dark(#007354, #00e5a8);
  --danger: light-dark(#c21f16, #ff6259);
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 1040px;
  margin: auto;
  padding: 40px 20px;
  background: var(--background);
  color: var(--foreground);
  font: 15px/1.45 system-ui, sans-serif;
}
header { margin-bottom: 24px; }
h1 { font-size: 28px; }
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
  font: 15px system-ui, sans-serif;
}
label > :not([type="checkbox"]) { width: 100%; }
[type="checkbox"] { width: 18px; height: 18px; accent-color: var(--primary-fill); }
button { border: 0; background: var(--primary-fill); color: white; font-weight: 600; cursor: pointer; }
button.secondary { background: var(--control); color: var(--foreground); }
button:active { opacity: 0.7; }
output { align-self: center; color: var(--success); font-size: 13px; }
output:empty { position: absolute; }
.error { color: var(--danger); }
dl { display: grid; grid-template-columns: auto 1fr; gap: 8px 16px; }

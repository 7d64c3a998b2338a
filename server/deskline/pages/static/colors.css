/* The app's palette, for every page that the server renders. */
:root {
  --font: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, sans-serif;
  --background: #f8faff;
  --surface: #ffffff;
  --control: #edf1fa;
  --foreground: #0d0f14;
  --muted: #5f6673;
  --border: #e2e8f0;
  --outline: #848d9e;
  --primary: #0052f0;
  --primary-fill: #0057ff;
  --on-fill: #ffffff;
  --success: #007354;
  --warning: #985300;
  --danger: #c21f16;
  --danger-fill: #dc2b21;
}

@media (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0d0f14;
    --surface: #161a24;
    --control: #1e2432;
    --foreground: #f0f4ff;
    --muted: #8b95a8;
    --border: #1e2535;
    --outline: #636e85;
    --primary: #5c94ff;
    --primary-fill: #2468f2;
    --success: #00e5a8;
    --warning: #ffb340;
    --danger: #ff6259;
  }
}

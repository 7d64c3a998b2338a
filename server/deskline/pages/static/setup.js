/** Returns the setup code in the URL's fragment, or null unless it is a code for this server. */
function readSetupCode() {
  const text = new URLSearchParams(location.hash.slice(1)).get("code");
  try {
    const { server, token } = JSON.parse(text);
    // Otherwise a link on the company's own host could point the app at any server.
    return token && server === document.getElementById("valid-link").dataset.server ? text : null;
  } catch {
    return null;
  }
}

function renderPage() {
  const code = readSetupCode();
  document.getElementById("valid-link").hidden = code === null;
  document.getElementById("invalid-link").hidden = code !== null;
  document.getElementById("open-app").href = `deskline://setup?code=${encodeURIComponent(code)}`;
}

async function copyLink({ target: button }) {
  try {
    await navigator.clipboard.writeText(location.href);
    button.textContent = "Copied. Paste it in Deskline.";
  } catch {
    button.textContent = "Copy the link from the address bar.";
  }
}

document.getElementById("copy-link").addEventListener("click", copyLink);
window.addEventListener("hashchange", renderPage);
renderPage();

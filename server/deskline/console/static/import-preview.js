const form = document.getElementById("import-form");
const fileInput = document.getElementById("file");
const preview = document.getElementById("preview");
let previewRequest = new AbortController();

function showNotice(text, tone) {
  const notice = document.createElement("div");
  notice.className = `alert alert-${tone}`;
  notice.textContent = text;
  preview.replaceChildren(notice);
}

async function loadPreview() {
  previewRequest.abort();
  previewRequest = new AbortController();
  const { signal } = previewRequest;
  const [file] = fileInput.files;
  if (!file) return preview.replaceChildren();
  if (file.size > Number(form.dataset.maxFileBytes)) {
    return showNotice(form.dataset.fileSizeMessage, "danger");
  }
  showNotice("Checking the file…", "info");
  try {
    const body = new FormData(form);
    const options = { method: "POST", body, signal, redirect: "error" };
    const response = await fetch(form.dataset.previewUrl, options);
    if (!response.ok && response.status !== 422) throw new Error(`status ${response.status}`);
    preview.innerHTML = await response.text();
  } catch {
    if (signal.aborted) return;
    showNotice("The file could not be checked. Reload this page and try again.", "danger");
  }
}

// Choosing the same file again, after fixing it, fires no change event unless the input is empty.
fileInput.addEventListener("click", () => {
  fileInput.value = "";
  loadPreview();
});
fileInput.addEventListener("change", loadPreview);
form.addEventListener("submit", ({ submitter }) => {
  submitter.disabled = true;
  submitter.textContent = "Importing…";
});

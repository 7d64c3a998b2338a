// Sends each <form data-api="METHOD /path" data-done="Text"> as JSON and reports in its <output>.
// Checkboxes become booleans, and empty fields are left out.
for (const form of document.querySelectorAll("form[data-api]")) {
  const output = form.appendChild(document.createElement("output"));
  form.addEventListener("submit", async (event) => {
    event.preventDefault();
    const [method, path] = form.dataset.api.split(" ");
    const fields = [...form.elements].filter((field) => field.name && field.value);
    const body = Object.fromEntries(
      fields.map((field) => [field.name, field.type === "checkbox" ? field.checked : field.value]),
    );
    output.className = "";
    output.value = "Working…";
    try {
      const response = await fetch(path, {
        method,
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(body),
      });
      if (!response.ok) throw new Error((await response.json()).message);
      output.value = form.dataset.done;
    } catch (error) {
      output.className = "error";
      output.value = error.message;
    }
  });
}

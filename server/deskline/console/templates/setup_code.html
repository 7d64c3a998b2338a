{% extends "layout.html" %}
{% block header %}<h1 class="text-break">Setup code for {{ user.name }}</h1>{% endblock %}
{% block content %}
{% set user_url = detail_url(request, "users", user.id) %}
<section class="card setup-code">
  <div class="card-body d-flex flex-wrap align-items-center gap-4">
    <img src="{{ qr_code_uri }}" alt="Setup QR code" width="260" height="260" />
    <div>
      <h2 class="card-title mb-2">Scan this in the Deskline app</h2>
      <p class="text-secondary">
        It works once, within 24 hours, and is shown only now. Give it to nobody but
        {{ user.name }}, whose username is <strong>{{ user.username }}</strong>.
      </p>
      <label class="form-label" for="setup-link">Setup link</label>
      <div class="input-group">
        <input class="form-control" id="setup-link" value="{{ code.link }}" readonly />
        <button class="btn" id="copy-link" type="button" aria-live="polite">Copy</button>
      </div>
    </div>
  </div>
  <div class="card-footer"><a class="btn btn-primary" href="{{ user_url }}">Done</a></div>
</section>
<script>
  // Reloading would repeat the POST, and so replace the code on this page.
  history.replaceState(null, "", {{ user_url | string | tojson }});
  document.getElementById("copy-link").addEventListener("click", async ({ target }) => {
    await navigator.clipboard.writeText(document.getElementById("setup-link").value);
    target.textContent = "Copied";
  });
</script>
{% endblock %}

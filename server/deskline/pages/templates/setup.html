{% extends "page.html" %}
{% block title %}Set up{% endblock %}
{% block main %}
<main class="narrow">
  <section id="valid-link" data-server="{{ server_url }}" hidden>
    <h1>Set up your phone</h1>
    <p class="lead">Deskline turns it into your extension at {{ company.name }}.</p>
    <a id="open-app" class="button primary">Open Deskline</a>
    <button id="copy-link" class="button" type="button" aria-live="polite">Copy setup link</button>
    <div class="card">
      <h2>If nothing opens</h2>
      <ol>
        <li>Install the Deskline app that your company provides.</li>
        <li>Come back and tap Open Deskline, or copy the link and paste it in the app.</li>
      </ol>
      <h2>On a computer?</h2>
      <p>Open Deskline on your phone and scan the QR code in your invitation.</p>
    </div>
    <p class="note">The link works once, within 24 hours. <a href="/privacy">Privacy</a></p>
  </section>
  <section id="invalid-link" hidden>
    <h1>This link is incomplete</h1>
    <p class="lead">
      Open the whole link from your invitation, or scan its QR code in the Deskline app. If that
      doesn't work, ask your administrator for a new one.
    </p>
  </section>
  <noscript>
    <h1>Set up your phone</h1>
    <p class="lead">Copy this page's address, open the Deskline app and paste it there.</p>
  </noscript>
</main>
<script type="module" src="/static/setup.js"></script>
{% endblock %}

{% extends "layout.html" %}
{% block content %}
<header>
  <h1>Set up {{ user.name }}</h1>
  <p>Scan this code in a development build. It works once.</p>
</header>
<main>
  <section>
    <img src="{{ qr_code_url }}" alt="Setup code">
    <label>Or paste this link <input readonly value="{{ app_link }}"></label>
    <a href="/dev">Back to the development page</a>
  </section>
</main>
{% endblock %}

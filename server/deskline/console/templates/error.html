{% extends "base.html" %}
{% set title, advice = {
  403: ("This action is not allowed", "If the page was open for a long time, reload it and try again."),
  404: ("This page doesn't exist", "The address may be wrong, or what it showed was removed."),
  503: ("The database is unreachable", "Check that PostgreSQL runs, and DATABASE_URL."),
}.get(exc.status_code, ("Something went wrong", exc.detail)) %}
{% block body %}
<main class="container-tight narrow-page text-center">
  <p class="brand"><img src="/static/icon.svg" alt="" /> Deskline</p>
  <div class="card card-md card-body align-items-center">
    <h1 class="h2 mb-2">{{ title }}</h1>
    <p class="text-secondary">{{ advice }}</p>
    <a class="btn btn-primary" href="{{ url_for('admin:index') }}">Back to the console</a>
  </div>
</main>
{% endblock %}

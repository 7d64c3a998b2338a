{% extends "base.html" %}
{% block body %}
<main class="empty">
  <p class="empty-header">{{ exc.status_code }}</p>
  <h1 class="empty-title">{{ exc.detail }}</h1>
  <a class="btn btn-primary mt-3" href="{{ url_for('admin:index') }}">Back to the console</a>
</main>
{% endblock %}

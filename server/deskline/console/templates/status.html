{% extends "layout.html" %}
{% set headlines = {
  "ok": ("success", "Everything is working"),
  "degraded": ("warning", "Calls work, but something needs your attention"),
  "down": ("danger", "Calls are not working"),
} %}
{% set badges = {"ok": ("success", "Working"), "failing": ("danger", "Fix needed"), "off": ("muted", "Off")} %}
{% block content %}
<div class="row row-cards">
  <div class="col-lg-8">
    <section class="card">
      {% set tone, headline = headlines[report.status] %}
      <div class="card-header">
        <h2 class="card-title d-flex align-items-center gap-2">
          <i class="{{ icon('flash.success' if tone == 'success' else 'flash.warning') }} text-{{ tone }}" aria-hidden="true"></i>
          {{ headline }}
        </h2>
      </div>
      <ul class="list-group list-group-flush">
        {% for check in report.checks %}
        {% set tone, label = badges[check.status] %}
        <li class="list-group-item d-flex align-items-center justify-content-between gap-3">
          <div><strong>{{ check.name }}</strong><div class="text-secondary text-break">{{ check.detail }}</div></div>
          <span class="state state-{{ tone }}">{{ label }}</span>
        </li>
        {% endfor %}
      </ul>
    </section>
  </div>
  <div class="col-lg-4">
    <section class="card card-body">
      <h2 class="card-title text-break">{{ company.name }}</h2>
      {% if user_count %}
      <p class="h1 mb-0">{{ "{:,} of {:,}".format(set_up_count, user_count) }}</p>
      <p class="text-secondary">users have set up the app</p>
      <progress class="progress mb-4" value="{{ set_up_count }}" max="{{ user_count }}" aria-label="Users who have set up the app"></progress>
      <a class="btn" href="{{ url_for('admin:list', key='users') }}">Manage users</a>
      {% else %}
      <ol class="ps-3 mb-0 lh-lg">
        <li><a href="{{ url_for('admin:list', key='company') }}">Set your company's name and region</a></li>
        <li><a href="{{ url_for('admin:create', key='users') }}">Add a user</a>, or <a href="{{ url_for('admin:import_users') }}">import a file</a></li>
        <li>Mail each user a setup code</li>
      </ol>
      {% endif %}
    </section>
  </div>
</div>
{% endblock %}

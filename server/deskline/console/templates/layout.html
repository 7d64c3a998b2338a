{% extends "base.html" %}
{% import "macros/views.html" as macros with context %}
{% block body %}
<div class="page">
  {% block sidebar %}
  <aside class="navbar navbar-vertical navbar-expand-lg">
    <div class="container-fluid">
      <a class="brand" href="{{ url_for('admin:index') }}">
        <img src="/static/icon.svg" alt="" /> Deskline
      </a>
      <button class="navbar-toggler" type="button" data-bs-toggle="collapse" data-bs-target="#menu" aria-controls="menu" aria-expanded="false" aria-label="Menu">
        <span class="navbar-toggler-icon"></span>
      </button>
      <nav class="collapse navbar-collapse" id="menu">
        <ul class="navbar-nav">
          {% for view in views %}
            {% if view | is_model_view %}{{ macros.view_link(view) }}
            {% elif view.add_to_menu %}{{ macros.custom_link(view) }}{% endif %}
          {% endfor %}
        </ul>
        <form class="account" action="{{ url_for('admin:logout') }}" method="post">
          {{ csrf_input(request) }}
          <span class="text-truncate">{{ request.state.admin_user.username }}</span>
          <button class="btn" type="submit">Sign out</button>
        </form>
      </nav>
    </div>
  </aside>
  {% endblock %}
  <main class="page-wrapper">
    <div class="page-header"><div class="container-xl">{% block header %}<h1>{{ title }}</h1>{% endblock %}</div></div>
    <div class="page-body">
      <div class="container-xl">
        <div id="alertContainer">
          {% for flash in flashed_messages %}
          <div class="alert {{ cls('alert.' ~ flash.category) }}" role="alert">
            <i class="{{ icon('flash.' ~ flash.category) }} alert-icon" aria-hidden="true"></i>
            {{ flash.message }}
          </div>
          {% endfor %}
        </div>
        {% block content %}{% endblock %}
      </div>
    </div>
  </main>
</div>
{% include "_sa_templates.html" %}
{% endblock %}
{% block script %}
<script>
  // The default placeholders are made from field names, such as "Select member_ids".
  for (const select of document.querySelectorAll("select[multiple]")) {
    select.dataset.placeholder = "Type to search";
  }
</script>
{% endblock %}

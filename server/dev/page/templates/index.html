{% extends "layout.html" %}
{% block content %}
<header>
  <h1>Deskline development</h1>
  <p>
    {{ company.name }} ·
    {{ phone_server.product_name }} {{ phone_server.version or "" }}
    {% if not phone_server.is_connected %}<strong class="error">is not connected</strong>{% endif %}
  </p>
</header>
<main>
  {% for section_name in section_names %}{% include "sections/" ~ section_name %}{% endfor %}
</main>
<script type="module">{% include "forms.js" %}</script>
{% endblock %}

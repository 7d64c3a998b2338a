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
  {% include "sections/logins.html" %}
  {% include "sections/console.html" %}
  {% include "sections/colleague_call.html" %}
  {% include "sections/external_call.html" %}
  {% include "sections/queue_callers.html" %}
  {% include "sections/inbound_sms.html" %}
  {% include "sections/numbers.html" %}
  {% include "sections/company.html" %}
</main>
<script type="module">{% include "forms.js" %}</script>
{% endblock %}

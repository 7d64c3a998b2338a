{% extends "@starlette-admin/create.html" %}
{% block page_title %}<h1>New {{ view.display_name }}</h1>{% endblock %}
{% block breadcrumbs %}{% endblock %}
{% block create_card_header %}{% endblock %}

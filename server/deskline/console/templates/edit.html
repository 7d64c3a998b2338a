{% extends "@starlette-admin/edit.html" %}
{% block page_title %}<h1>Edit {{ raw_obj.name or raw_obj.username or view.display_name }}</h1>{% endblock %}
{% block breadcrumbs %}{% endblock %}
{% block edit_card_header %}{% endblock %}

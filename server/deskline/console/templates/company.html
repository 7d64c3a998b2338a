{% extends "edit.html" %}
{% block page_title %}<h1>Company</h1>{% endblock %}

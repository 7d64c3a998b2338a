{% extends "@starlette-admin/list.html" %}
{% block breadcrumbs %}{% endblock %}
{% block list_empty %}
<p class="my-5">{{ "Nothing matches your search." if list_params.q else view.empty_text }}</p>
{% endblock %}
{% block list_footer %}{% if total %}{{ super() }}{% endif %}{% endblock %}

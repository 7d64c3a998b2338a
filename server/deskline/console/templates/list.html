{% extends "@starlette-admin/list.html" %}
{% block breadcrumbs %}{% endblock %}
{% block list_table %}
{% if rows %}{{ super() }}{% else %}
<div class="empty">
  <i class="empty-symbol {{ 'fa-solid fa-magnifying-glass' if list_params.q else view.icon }}" aria-hidden="true"></i>
  {% if list_params.q or total %}
  <p>{{ "This page is past the end of the list." if total else "Nothing matches your search." }}</p>
  <a class="btn" href="{{ url_for('admin:list', key=view.key) }}">Show all {{ view.menu_label | lower }}</a>
  {% else %}
  <p>{{ view.empty_text }}</p>
  {% endif %}
</div>
{% endif %}
{% endblock %}
{% block list_footer %}{% if total > view.page_size or total_pages > 1 %}{{ super() }}{% endif %}{% endblock %}

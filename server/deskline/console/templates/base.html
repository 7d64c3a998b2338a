{% extends "@starlette-admin/base.html" %}
{% block title %}<title>{{ title ~ " · " if title }}Deskline</title>{% endblock %}
{# The default block loads a font from another host. #}
{% block fonts %}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/colors.css" />
<link rel="stylesheet" href="{{ static_url(request, 'theme.css') }}" />
<link rel="stylesheet" href="{{ static_url(request, 'console.css') }}" />
<script>
  if (matchMedia("(prefers-color-scheme: dark)").matches) {
    document.documentElement.dataset.bsTheme = "dark";
  }
</script>
{% endblock %}

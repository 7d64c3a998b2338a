<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{% block title %}{% endblock %} · Deskline</title>
    <link rel="icon" href="/static/icon.svg" />
    <link rel="stylesheet" href="/static/colors.css" />
    <link rel="stylesheet" href="/static/page.css" />
  </head>
  <body>
    <header>
      <img src="/static/icon.svg" alt="" width="36" height="36" />
      Deskline
    </header>
    {% block main %}{% endblock %}
  </body>
</html>

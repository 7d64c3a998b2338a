<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Deskline development</title>
  <link rel="icon" href="/static/icon.svg">
  <link rel="stylesheet" href="/static/colors.css">
  <style>{% include "style.css" %}</style>
</head>
<body>
  {% block content %}{% endblock %}
</body>
</html>

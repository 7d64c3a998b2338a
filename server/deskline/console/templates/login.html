{% extends "base.html" %}
{% set title = "Sign in" %}
{% block body %}
<main class="container-tight narrow-page">
  <p class="brand"><img src="/static/icon.svg" alt="" /> Deskline</p>
  <form class="card card-md" method="post">
    {{ csrf_input(request) }}
    <div class="card-body">
      <h1 class="h2 mb-1">Administrator sign-in</h1>
      <p class="text-secondary">Employees sign in through the app.</p>
      {% if error %}<div class="alert alert-danger" role="alert">{{ error }}</div>{% endif %}
      <label class="form-label" for="username">Username</label>
      <input class="form-control mb-3" id="username" name="username" value="{{ request.state.entered_username }}" autocomplete="username" autocapitalize="none" required {{ "autofocus" if not error }} />
      <label class="form-label" for="password">Password</label>
      <input class="form-control mb-4" id="password" name="password" type="password" autocomplete="current-password" required {{ "autofocus" if error }} />
      <button class="btn btn-primary w-100" type="submit">Sign in</button>
    </div>
  </form>
</main>
{% endblock %}

{% extends "@starlette-admin/detail.html" %}
{% block page_title %}
<h1 class="d-flex flex-wrap align-items-center gap-3 text-break">
  {{ obj.name }}
  {% with data = obj.setup_state %}{% include "fields/badge.html" %}{% endwith %}
</h1>
{% endblock %}
{% block breadcrumbs %}{% endblock %}
{% block content %}
{% if raw_obj.mail_error %}
<div class="alert alert-danger">The last setup mail failed: {{ raw_obj.mail_error }}</div>
{% endif %}
{% with pk = obj.id %}{% include "row-actions.html" %}{% endwith %}
<div class="row row-cards mt-2">
  <div class="col-lg-5">
    <section class="card">
      <div class="card-header"><h2 class="card-title">Account</h2></div>
      <dl class="card-body details">
        {% for field in view.get_fields_list(request) if field.name not in ("name", "setup_state", "devices") %}
        <dt>{{ field.label }}</dt>
        <dd>{{ obj[field.name] or "—" }}</dd>
        {% endfor %}
        <dt>First sign-in</dt>
        <dd>{{ raw_obj.set_up_at | relative_time if raw_obj.set_up_at else "—" }}</dd>
      </dl>
    </section>
  </div>
  <div class="col-lg-7">
    <section class="card">
      <div class="card-header"><h2 class="card-title">Devices</h2></div>
      <ul class="list-group list-group-flush">
        {% for device in obj.devices %}
        {% set device_name = device.device_name or "Phone" %}
        <li class="list-group-item d-flex align-items-center gap-3">
          <i class="fa-solid fa-mobile-screen fa-lg text-secondary" aria-hidden="true"></i>
          <div class="me-auto">
            <strong class="text-break">{{ device_name }}</strong>
            <div class="text-secondary">
              <div>Active {{ device.refreshed_at | relative_time }}</div>
              <div>Signed in {{ device.created_at | relative_time }}</div>
            </div>
          </div>
          <form method="post" action="{{ url_for('admin:sign_out_device', user_id=obj.id, device_session_id=device.id) }}" onsubmit="return confirm('Sign out this device? It stops ringing at once.')">
            {{ csrf_input(request) }}
            <button class="btn" type="submit" aria-label="Sign out {{ device_name }}">Sign out</button>
          </form>
        </li>
        {% else %}
        <li class="list-group-item text-secondary">No device is signed in.</li>
        {% endfor %}
      </ul>
    </section>
  </div>
</div>
{% endblock %}

{% set visible_row_count = 100 %}
{% if errors %}
<section class="card" role="alert">
  <div class="card-header">
    <h2 class="card-title text-danger">Fix the file and choose it again. Nobody was added.</h2>
  </div>
  <ul class="list-group list-group-flush">
    {% for error in errors[:visible_row_count] %}<li class="list-group-item py-2 text-break">{{ error }}</li>{% endfor %}
  </ul>
  {% if errors | length > visible_row_count %}
  <div class="card-footer text-secondary">And {{ "{:,}".format(errors | length - visible_row_count) }} more.</div>
  {% endif %}
</section>
{% else %}
{% set rows = user_file.forms_by_row.items() | list %}
{% set count_text = "{:,} {}".format(rows | length, "user" if rows | length == 1 else "users") %}
{% if user_file.ignored_headings %}
<div class="alert alert-warning">Ignored columns: {{ user_file.ignored_headings | join(", ") }}</div>
{% endif %}
<section class="card">
  <div class="card-header justify-content-between">
    <h2 class="card-title">Preview</h2>
    <button class="btn btn-primary" type="submit">Import {{ count_text }}</button>
  </div>
  <div class="table-responsive">
    <table class="table card-table">
      <thead>
        <tr><th>Row</th><th>Name</th><th>Extension</th><th>Username</th><th>Email</th><th>Role</th><th>Caller IDs</th></tr>
      </thead>
      <tbody>
        {% for row_number, form in rows[:visible_row_count] %}
        <tr>
          <td class="text-secondary">{{ row_number }}</td>
          <td>{{ form.name }}</td>
          <td>{{ form.extension }}</td>
          <td>{{ form.username }}</td>
          <td>{{ form.email }}</td>
          <td>{{ form.role | capitalize }}</td>
          <td>{{ form.caller_ids | map("phone_number") | join(", ") or "—" }}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {% if rows | length > visible_row_count %}
  <div class="card-footer text-secondary">The first {{ visible_row_count }} of {{ count_text }}.</div>
  {% endif %}
</section>
{% endif %}

{% extends "layout.html" %}
{% block content %}
<form id="import-form" method="post" enctype="multipart/form-data" data-preview-url="{{ url_for('admin:preview_import') }}" data-max-file-bytes="{{ max_file_bytes }}" data-file-size-message="{{ file_size_message }}">
  {{ csrf_input(request) }}
  <section class="card card-body mb-3">
    <label class="form-label" for="file">CSV file</label>
    <input class="form-control" id="file" name="file" type="file" accept=".csv,.tsv,.txt" required />
    <p class="text-secondary mt-3 mb-2">
      One user a row, up to {{ "{:,}".format(max_row_count) }}. Role and caller IDs are optional.
      You'll see a preview before anyone is added.
    </p>
    <pre class="mb-0">name,username,email,extension,role,caller IDs
Ana Ruiz,ana,ana@example.com,101,supervisor,+1 202 555 0143</pre>
  </section>
  <div id="preview" aria-live="polite">{% if errors %}{% include "import_preview.html" %}{% endif %}</div>
</form>
<script type="module" src="{{ static_url(request, 'import-preview.js') }}"></script>
{% endblock %}

{# Save comes first, so that Enter submits with it. #}
<div class="card-footer btn-list">
  <button class="btn btn-primary" type="submit">Save</button>
  {% if raw_obj is undefined %}
  <button class="btn" type="submit" name="_add_another">Save and add another</button>
  {% endif %}
  <a class="btn btn-ghost-secondary" href="{{ back_url(request, view.key) }}">Cancel</a>
</div>

{# Unlike the default template, this never sends the value back. #}
<input id="{{ field.id }}" name="{{ field.id }}" class="form-control {{ 'is-invalid' if error }}" type="password" autocomplete="new-password" aria-describedby="{{ field.id }}-error {{ field.id }}-help" required />
<small class="form-hint" id="{{ field.id }}-help">{{ field.help_text }}</small>
{% include "fields/form/_error.html" %}

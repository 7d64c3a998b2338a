{% for number in company_numbers %}
<option value="{{ number.number }}">{{ number.label or number.number }} · {{ number.route_extension or "no route" }}</option>
{% endfor %}

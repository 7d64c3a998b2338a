<section>
  <h2>Get a call from outside</h2>
  <p>Leave the number empty to withhold it.</p>
  <form data-api="POST /dev/api/external-calls" data-done="Calling…">
    <label>Caller's number <input name="callerNumber" type="tel" value="+12025550143"></label>
    <label>Caller's name <input name="callerName" value="Harbor Dental"></label>
    <label>To
      <select name="dialedNumber">
        {% include "company_number_options.html" %}
      </select>
    </label>
    <button>Call</button>
  </form>
</section>

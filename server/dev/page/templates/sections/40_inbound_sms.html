<section>
  <h2>Get an SMS</h2>
  <p>To see an SMS fail, send one from the app to +1 202-555-0199.</p>
  <form data-api="POST /dev/api/inbound-sms" data-done="Delivered">
    <label>Sender's number <input name="fromNumber" type="tel" value="+12025550143" required></label>
    <label>To
      <select name="toNumber">
        {% for number in company_numbers %}
        <option value="{{ number.number }}">{{ number.label }} (extension {{ number.route_extension }})</option>
        {% endfor %}
      </select>
    </label>
    <label>Text <input name="text" value="Is our order still coming today?" required></label>
    <button>Send</button>
  </form>
</section>

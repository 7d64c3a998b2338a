<section>
  <h2>Get an SMS</h2>
  <p>To see an SMS fail, send one from the app to <code>{{ rejected_sms_number }}</code>.</p>
  <form data-api="POST /dev/api/inbound-sms" data-done="Delivered">
    <label>Sender's number <input name="fromNumber" type="tel" value="+12025550143" required></label>
    <label>To
      <select name="toNumber">
        {% include "company_number_options.html" %}
      </select>
    </label>
    <label>Text <input name="text" value="Is our order still coming today?" required></label>
    <button>Send</button>
  </form>
</section>

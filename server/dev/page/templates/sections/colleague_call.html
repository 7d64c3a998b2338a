<section>
  <h2>Get a call from a colleague</h2>
  <p>These colleagues are simulated. They also answer when you call them.</p>
  <form data-api="POST /dev/api/colleague-calls" data-done="Calling…">
    <label>From
      <select name="callerUserId">
        {% for user in simulated_users %}<option value="{{ user.id }}">{{ user.name }}</option>{% endfor %}
      </select>
    </label>
    <label>To
      <select name="target">
        {% for user in test_users %}<option value="{{ user.extension }}">{{ user.name }}</option>{% endfor %}
      </select>
    </label>
    <label><input type="checkbox" name="isVideo"> With video</label>
    <button>Call</button>
  </form>
  <form class="row" data-api="POST /dev/api/simulated-calls/hang-up" data-done="Hung up.">
    <p>Ends the calls of all simulated people. A caller in voicemail leaves a message.</p>
    <button class="secondary">Hang up</button>
  </form>
</section>

<section>
  <h2>Add callers to a queue</h2>
  <p>A supervisor sees them in the Queues tab. They stay until you hang up the simulated calls.</p>
  <form data-api="POST /dev/api/queue-callers" data-done="Calling…">
    <label>Queue
      <select name="queueNumber">
        {% for queue in queues %}<option value="{{ queue.number }}">{{ queue.name }}</option>{% endfor %}
      </select>
    </label>
    <label>Callers <input name="callerCount" type="number" min="1" max="10" value="3" required></label>
    <button>Add callers</button>
  </form>
</section>

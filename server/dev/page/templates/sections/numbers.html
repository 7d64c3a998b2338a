<section>
  <h2>Numbers to dial</h2>
  <p>With the simulated phone server, any other external number answers and speaks.</p>
  <dl>
    <dt><code>{{ simulated_numbers.BUSY_NUMBER }}</code></dt><dd>Is busy</dd>
    <dt><code>{{ simulated_numbers.REJECTED_NUMBER }}</code></dt><dd>Rejects the call</dd>
    <dt><code>{{ simulated_numbers.UNKNOWN_NUMBER }}</code></dt><dd>Does not exist</dd>
    <dt><code>{{ simulated_numbers.NO_ANSWER_NUMBER }}</code></dt><dd>Never answers</dd>
    <dt><code>{{ simulated_numbers.CONFERENCE_ROOM_NUMBER }}</code></dt><dd>Stands for a conference room</dd>
  </dl>
</section>

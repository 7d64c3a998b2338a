<section class="wide">
  <h2>Test logins</h2>
  <p>Each browser tab is its own phone. The password is <code>{{ people.TEST_PASSWORD }}</code>. The first tab stays blank while Metro builds the app.</p>
  {% for user in test_users %}
  <form class="row" method="post" action="/dev/users/{{ user.id }}/preview" target="_blank">
    <div>
      <strong>{{ user.name }}</strong>
      <p>{{ user.username }} · extension {{ user.extension }} · {{ user.role }}</p>
    </div>
    <button aria-label="Open the preview as {{ user.name }}">Open the preview</button>
    <button class="secondary" formaction="/dev/users/{{ user.id }}/qr-code" formtarget="_self">
      Show QR code
    </button>
  </form>
  {% endfor %}
</section>

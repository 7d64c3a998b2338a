<section class="wide">
  <h2>Administrator console</h2>
  <p>
    Sign in to the <a href="/admin/">console</a> as <code>admin</code>, with the test logins'
    password. Its mails are printed in the terminal.
  </p>
</section>

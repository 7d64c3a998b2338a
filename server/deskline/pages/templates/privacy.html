{% extends "page.html" %}
{% block title %}Privacy{% endblock %}
{% block main %}
<main>
  <h1>Privacy</h1>
  <p class="lead">
    {{ company.name }} runs this Deskline server and is responsible for the data on it. The app has
    no ads, no analytics and no tracking.
  </p>
  <div class="card">
    <h2>What the server stores</h2>
    <ul>
      <li>Your name, username, email address, extension and a hash of your password.</li>
      <li>Your status, forwarding settings and favorite colleagues.</li>
      <li>Your call history, voicemail, greetings and the recordings that you make.</li>
      <li>Your chat messages, SMS and the files that you share.</li>
      <li>For each signed-in phone: its name, when it was last active, and its push tokens.</li>
    </ul>
    <h2>What stays on your phone</h2>
    <p>
      Your phone's contacts are never uploaded. The app uses them on the phone to search and to name
      callers. Signing out erases the data that the app keeps for offline use.
    </p>
    <h2>Who can see what</h2>
    <ul>
      <li>Colleagues see your name, extension, status and whether you are on a call.</li>
      <li>Supervisors see live figures for queues and the status of their agents.</li>
      <li>
        The administrator's console shows your account and phones. It shows no calls, messages or
        voicemail, but people with access to the server itself can read them.
      </li>
    </ul>
    <h2>Recording and transcripts</h2>
    <p>
      {% if company.recording_allowed %}
      Calls can be recorded. Both parties hear a tone when a recording starts, and only the person
      who made it can play it in the app.
      {% else %}
      Recording calls in the app is turned off.
      {% endif %}
      {% if company.transcription_enabled %}
      Voicemail is transcribed automatically, by this server or a speech server that your company
      chose.
      {% else %}
      Voicemail transcription is turned off.
      {% endif %}
    </p>
    <h2>What leaves the company</h2>
    <p>
      Calls and data are encrypted between your phone and the company's servers. To ring and notify
      a closed app, the server sends notifications through Apple or Google; these can include a
      caller's name and number or the start of a message. Calls and SMS to outside numbers pass
      through your company's carrier.
    </p>
    <h2>Your data</h2>
    <p>To see, correct or delete your data, ask your administrator.</p>
  </div>
</main>
{% endblock %}

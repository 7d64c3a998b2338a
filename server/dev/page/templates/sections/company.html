<section>
  <h2>Company settings</h2>
  <p>Changes reach the running apps at once.</p>
  <form data-api="PATCH /dev/api/company" data-done="Saved.">
    {% for name, label, is_enabled in [
      ("smsEnabled", "SMS", company.sms_enabled),
      ("recordingAllowed", "Call recording", company.recording_allowed),
      ("transcriptionEnabled", "Voicemail transcripts", company.transcription_enabled),
      ("videoEnabled", "Video calls", company.video_enabled),
    ] %}
    <label><input type="checkbox" name="{{ name }}" {{ "checked" if is_enabled }}> {{ label }}</label>
    {% endfor %}
    <button>Save</button>
  </form>
</section>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Set up Deskline</title>
  </head>
  {# Mail programs ignore style sheets, so the styles are inline. #}
  <body style="margin: 0; padding: 24px 12px; background: #f8faff; color: #0d0f14; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, sans-serif">
    <div style="max-width: 440px; margin: auto; padding: 32px; background: #ffffff; border: 1px solid #e2e8f0; border-radius: 16px">
      <p style="margin: 0 0 20px; color: #0052f0; font-size: 18px; font-weight: 700">Deskline</p>
      <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 1.25">Your extension is ready</h1>
      <p>
        Hello {{ user.name }}. Deskline turns your phone into extension
        <strong>{{ user.extension }}</strong> at {{ company_name }}. Install the app that your
        company provides, then tap this button on your phone.
      </p>
      <a href="{{ link }}" style="display: block; margin: 24px 0; padding: 14px; background: #0057ff; border-radius: 12px; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">Set up Deskline</a>
      <p>Reading this on a computer? Open Deskline on your phone and scan this code.</p>
      <img src="cid:{{ qr_code_content_id }}" alt="Setup QR code" width="220" height="220" style="display: block; margin: auto" />
      <p>
        Your username is <strong>{{ user.username }}</strong>.
        {% if not user.password_hash %}You'll choose a password in the app.{% endif %}
      </p>
      <p style="margin-bottom: 0; color: #5f6673; font-size: 14px">
        The code works once and expires in 24 hours. Don't forward this mail: it gives access to
        your extension.
      </p>
    </div>
  </body>
</html>

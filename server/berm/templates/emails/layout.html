{# Tables and inline styles, because mail clients support little else. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ subject }}</title>
</head>
<body style="margin: 0; background: #F1F5F9;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding: 24px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; font-size: 16px; line-height: 1.5; color: #0F172A; overflow-wrap: anywhere;">
          <tr>
            <td style="padding: 18px 24px; background: #047857; border-radius: 12px 12px 0 0; font-size: 22px; font-weight: 800; color: #FFFFFF;">Berm</td>
          </tr>
          <tr>
            <td style="padding: 24px; background: #FFFFFF; border: 1px solid #E2E8F0; border-top: 0; border-radius: 0 0 12px 12px;">
              <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 1.25; font-weight: 800;">{% block heading %}{% endblock %}</h1>
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td style="padding: 16px 24px; font-size: 13px; color: #475569;">{% block footer %}{% endblock %}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>

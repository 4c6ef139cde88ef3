{% extends "emails/layout.html" %}
{% block heading %}{{ heading }}{% endblock %}
{% block content %}
<p style="margin: 0 0 16px; color: #475569;">{{ text.introduction }}</p>
<p style="margin: 0 0 20px; padding: 12px 16px; background: #F1F5F9; border-radius: 10px; color: #475569;">
  {{ text.inviter }}: <strong style="color: #0F172A;">{{ inviter_name }}</strong><br>
  {{ text.role }}: <strong style="color: #0F172A;">{{ role_label }}</strong>
</p>
<a href="{{ link }}" style="display: block; padding: 16px; background: #047857; border-radius: 8px; text-align: center; font-weight: 700; color: #FFFFFF; text-decoration: none;">{{ text.accept }}</a>
<p style="margin: 20px 0 0; color: #475569;">{{ text.validity }}</p>
{% endblock %}
{% block footer %}{{ text.footer }}{% endblock %}

{% extends "emails/layout.html" %}
{% block heading %}{{ text.heading }}{% endblock %}
{% block content %}
<p style="margin: 0 0 20px; color: #475569;">{{ text.instruction }}</p>
<p style="margin: 0 0 20px; padding: 16px 0 16px 8px; background: #D1FAE5; border-radius: 10px; text-align: center; font-size: 36px; font-weight: 800; letter-spacing: 8px; color: #065F46;">{{ code }}</p>
<p style="margin: 0; color: #475569;">{{ text.validity }}</p>
{% endblock %}
{% block footer %}{{ text.footer }}{% endblock %}

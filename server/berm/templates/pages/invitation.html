{% extends "pages/message.html" %}
{% block content %}
<p>{{ text.introduction }}</p>
<dl>
  {% if inviter_name %}
  <dt>{{ text.inviter }}</dt>
  <dd>{{ inviter_name }}</dd>
  {% endif %}
  <dt>{{ text.role }}</dt>
  <dd>{{ role_label }}</dd>
</dl>
<a href="{{ app_link }}">{{ text.open_app }}</a>
<p>{{ fallback }}</p>
{% endblock %}

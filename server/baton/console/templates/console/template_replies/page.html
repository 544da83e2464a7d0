{% extends "console/layouts/page.html" %}
{% block description %}WhatsApp allows only approved templates when a customer has not written in the last 24 hours.{% endblock %}
{% block content %}{% include "console/template_replies/content.html" %}{% endblock %}

{% extends "console/layouts/centered.html" %}
{% load console %}
{% block description %}To <strong>{{ view.recipient.name|default:"this customer" }}</strong>{% if view.recipient.phone %} ({{ view.recipient.phone|phone }}){% endif %}, from {{ view.organization.name }}.{% endblock %}
{% block content %}
{% if view.link.customer.web_visitor_id %}
<p class="notice warning">{% icon "alert-circle-outline" %}A website visitor typed this number, and nobody has confirmed it. The message goes to a separate WhatsApp conversation.</p>
{% endif %}
{% include "console/template_replies/content.html" %}
{% endblock %}

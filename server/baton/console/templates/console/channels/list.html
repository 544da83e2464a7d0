{% extends "console/layouts/page.html" %}
{% load console %}
{% block description %}Where customers write to you. All of them arrive in one inbox.{% endblock %}
{% block actions %}
<a class="button" href="{% console_url 'webchat-new' %}">{% icon "web" %}Add a web chat</a>
<a class="button primary" href="{% console_url 'whatsapp-connect' %}">{% icon "whatsapp" %}Connect WhatsApp</a>
{% endblock %}
{% block content %}
<div class="card">
  {% for number in numbers %}
  <a class="row" href="{% console_url 'whatsapp' number.channel_id %}">
    <span class="avatar success">{% icon "whatsapp" %}</span>
    <span class="grow">
      <strong>{{ number.channel.label }}</strong>
      {% include "console/channels/number_status.html" %}
      <small>{{ number.display_phone_number }} · Starts&nbsp;in&nbsp;{{ number.channel.get_default_mode_display }}</small>
    </span>
    {% icon "chevron-right" %}
  </a>
  {% endfor %}
  {% for channel, widget in widgets %}
  <a class="row" href="{% console_url 'webchat' channel.id %}">
    <span class="avatar">{% icon "web" %}</span>
    <span class="grow">
      <strong>{{ channel.label }}</strong>
      {% if widget.allowed_sites %}<span class="badge success">Ready</span>{% else %}<span class="badge warning">Finish set-up</span>{% endif %}
      <small>{{ widget.allowed_sites|length }} allowed site{{ widget.allowed_sites|pluralize }} · Starts&nbsp;in&nbsp;{{ channel.get_default_mode_display }}</small>
    </span>
    {% icon "chevron-right" %}
  </a>
  {% endfor %}
  {% if not numbers and not widgets %}
  {% include "console/parts/empty.html" with icon_name="forum-outline" heading="No channels yet" text="A web chat takes a minute to add. WhatsApp needs a Meta business account." %}
  {% endif %}
</div>
{% endblock %}

{% extends "console/layouts/page.html" %}
{% load console %}
{% block description %}Everyone who can open your inbox, and what they may do.{% endblock %}
{% block actions %}<a class="button primary" href="{% console_url 'member-invite' %}">{% icon "plus" %}Invite a member</a>{% endblock %}
{% block content %}
<div class="card">
  {% for target in page %}
  <a class="row" href="{% console_url 'member' target.id %}">
    <span class="avatar{% if not target.active %} neutral{% endif %}" aria-hidden="true">{{ target.display_name|initials }}</span>
    <span class="grow">
      <strong>{{ target.display_name }}</strong>
      {% if not target.active %}<span class="badge">Deactivated</span>
      {% elif target == member %}<span class="badge accent">You</span>
      {% elif target.invitation and not target.user.last_login %}<span class="badge warning">Invited</span>{% endif %}
      <small>{{ target.get_role_display }} · {{ target.user.email }}</small>
    </span>
    {% icon "chevron-right" %}
  </a>
  {% endfor %}
  {% include "console/parts/pagination.html" %}
</div>
{% endblock %}

{% load console %}
<section class="card">
  <header class="card-header"><h2>Devices</h2><small>Sign out a lost device. It loses access at once, and clears its conversations when it next connects. Unsent messages and typed text stay on it until the next sign-in.</small></header>
  {% for session in sessions %}
  <form class="row" method="post" action="{% console_url 'session-revoke' target.id session.id %}">
    {% csrf_token %}
    <span class="avatar neutral">{% icon session|device_icon %}</span>
    <span class="grow"><strong>{{ session.device_name|default:"Unnamed device" }}</strong>{% if session == view.session %} <span class="badge accent">This browser</span>{% endif %}<small>Signed in {{ session.created_at|day_and_time }}</small><small>Last used {{ session.last_used_at|day }}</small></span>
    {% if session != view.session %}<button class="button">Sign out device</button>{% endif %}
  </form>
  {% empty %}
  <p class="row muted">No signed-in device has opened this organization.</p>
  {% endfor %}
</section>

{% extends "console/layouts/centered.html" %}
{% block description %}Manage your team, channels and assistant.{% endblock %}
{% block content %}
<form class="stack" method="post">
  {% csrf_token %}
  {{ form }}
  <button class="button primary">E-mail me a code</button>
  <a class="button" href="{% url 'console:sign-in-password' %}{% querystring %}">Use a password</a>
</form>
{% endblock %}

{% extends "console/layouts/centered.html" %}
{% block description %}No password yet, or forgot it? Sign in with a code, then set one.{% endblock %}
{% block content %}
<form class="stack" method="post">
  {% csrf_token %}
  {{ form }}
  <button class="button primary">Sign in</button>
  <a class="button" href="{% url 'console:sign-in' %}{% querystring %}">Use a code</a>
</form>
{% endblock %}

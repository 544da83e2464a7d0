{% extends "console/layouts/centered.html" %}
{% block description %}If <strong>{{ email|default:"your address" }}</strong> has an account, a code is on its way. It works for 10 minutes.{% endblock %}
{% block content %}
<form class="stack" method="post">
  {% csrf_token %}
  {{ form }}
  <button class="button primary">Sign in</button>
</form>
<form class="cluster spread" method="post" action="{% url 'console:sign-in' %}{% querystring %}">
  {% csrf_token %}
  {% if email %}<button class="button quiet" name="email" value="{{ email }}">Send a new code</button>{% endif %}
  <a class="button quiet" href="{% url 'console:sign-in' %}{% querystring %}">Change e-mail</a>
</form>
{% endblock %}

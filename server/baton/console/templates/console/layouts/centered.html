{% extends "console/layouts/document.html" %}
{% block body %}
<main class="centered stack">
  {% include "console/parts/logo.html" %}
  <header>
    <h1>{{ title }}</h1>
    <p class="muted">{% block description %}{% endblock %}</p>
  </header>
  {% include "console/parts/messages.html" %}
  {% block content %}{% endblock %}
</main>
{% endblock %}

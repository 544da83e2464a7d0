{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ title }}{% if organization %} · {{ organization.name }}{% endif %} · Baton</title>
    <link rel="icon" href="{% static 'console/favicon.svg' %}" />
    <link rel="stylesheet" href="{% static 'baton/tokens.css' %}" />
    <link rel="stylesheet" href="{% static 'console/layout.css' %}" />
    <link rel="stylesheet" href="{% static 'console/components.css' %}" />
    <link rel="stylesheet" href="{% static 'console/forms.css' %}" />
    <script type="module" src="{% static 'console/forms.js' %}"></script>
    <script type="module" src="{% static 'console/controls.js' %}"></script>
    {% block head %}{% endblock %}
  </head>
  <body>{% block body %}{% endblock %}</body>
</html>

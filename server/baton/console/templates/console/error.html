{% extends "console/layouts/centered.html" %}
{% block description %}{{ description }}{% endblock %}
{% block content %}<a class="button" href="{% url 'console:index' %}">Go to the console</a>{% endblock %}

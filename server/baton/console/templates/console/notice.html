{% extends "console/layouts/centered.html" %}
{% block description %}{{ description }}{% endblock %}
{% block content %}{% if has_console_link %}<a class="button primary" href="{% url 'console:index' %}">Go to the console</a>{% endif %}{% endblock %}

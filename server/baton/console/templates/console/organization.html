{% extends "console/layouts/form.html" %}
{% block description %}These settings apply to everyone on the team.{% endblock %}

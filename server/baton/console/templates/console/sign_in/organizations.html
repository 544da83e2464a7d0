{% extends "console/layouts/centered.html" %}
{% load console %}
{% block description %}{% if memberships %}Signed in as {{ user.email }}.{% else %}Ask an admin of your team to invite {{ user.email }}.{% endif %}{% endblock %}
{% block content %}
{% if memberships %}
<div class="card">
  {% for membership in memberships %}
  <a class="row" href="{% url 'console:home' membership.org_id %}">
    <span class="avatar" aria-hidden="true">{{ membership.org.name|initials }}</span>
    <span class="grow"><strong>{{ membership.org.name }}</strong><small>{{ membership.get_role_display }}</small></span>
    {% icon "chevron-right" %}
  </a>
  {% endfor %}
</div>
{% else %}
<a class="button primary" href="{% url 'console:index' %}">Check again</a>
{% endif %}
<form class="stack" method="post" action="{% url 'console:sign-out' %}">
  {% csrf_token %}
  <button class="button quiet">Sign out</button>
</form>
{% endblock %}

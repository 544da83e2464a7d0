{% extends "console/layouts/page.html" %}
{% block content %}
{% block before_form %}{% endblock %}
<form class="card" method="post" data-warn-unsaved>
  {% csrf_token %}
  {% block form_header %}{% endblock %}
  <div class="card-body stack">{{ form }}</div>
  <footer class="card-footer">{% block buttons %}<button class="button primary">Save changes</button>{% endblock %}</footer>
</form>
{% block after_form %}{% endblock %}
{% endblock %}

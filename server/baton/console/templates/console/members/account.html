{% extends "console/layouts/page.html" %}
{% block description %}{{ user.email }}{% endblock %}
{% block content %}
<form class="card" method="post"{% if not can_set_password %} action="{% url 'console:sign-in' %}?next={{ view.request.path|urlencode }}"{% endif %}>
  {% csrf_token %}
  <input type="email" name="email" value="{{ user.email }}" autocomplete="username" hidden />
  <header class="card-header">
    <h2>Password</h2>
    <small>{% if user.has_usable_password %}You have a password. You can always sign in with a code too.{% else %}You sign in with e-mailed codes. A password is optional.{% endif %}</small>
  </header>
  {% if can_set_password %}
  <div class="card-body stack">{{ form }}</div>
  <footer class="card-footer"><button class="button primary">Save password</button></footer>
  {% else %}
  <div class="card-body stack">
    {% include "console/parts/form_errors.html" %}
    <p class="muted">To set a new password, first confirm that it’s you.</p>
  </div>
  <footer class="card-footer"><button class="button">E-mail me a code</button></footer>
  {% endif %}
</form>
{% include "console/members/devices.html" with target=member %}
{% endblock %}

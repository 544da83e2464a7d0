{% load console %}
<div class="empty">
  <span class="avatar">{% icon icon_name %}</span>
  <h2>{{ heading }}</h2>
  <p class="muted">{{ text }}</p>
</div>

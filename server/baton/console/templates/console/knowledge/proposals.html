{% extends "console/knowledge/layout.html" %}
{% load console %}
{% block content %}
<div class="card">
  {% for proposal in page %}
  <a class="row" href="{% console_url 'proposal' proposal.id %}">
    <span class="grow">
      <strong>{{ proposal.title }}</strong>
      <span class="muted excerpt">{{ proposal.answer|truncatechars:200 }}</span>
      <small>{{ proposal.proposed_by.display_name }} · {{ proposal.created_at|day }}</small>
    </span>
    {% icon "chevron-right" %}
  </a>
  {% empty %}
  {% include "console/parts/empty.html" with icon_name="lightbulb-outline" heading="Nothing to review" text="When someone taps “Remember this answer” in the app, it waits here until you accept it." %}
  {% endfor %}
  {% include "console/parts/pagination.html" %}
</div>
{% endblock %}

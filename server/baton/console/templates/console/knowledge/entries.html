{% extends "console/knowledge/layout.html" %}
{% load console %}
{% block content %}
{% if page or query %}{% include "console/parts/search.html" with label="Search entries" %}{% endif %}
<div class="card">
  {% for entry in page %}
  <a class="row" href="{% console_url 'entry' entry.id %}">
    <span class="grow"><strong>{{ entry.title }}</strong><small class="excerpt">{{ entry.answer|truncatechars:200 }}</small></span>
    <span class="badge wide-only">{{ entry.questions|length }} question{{ entry.questions|pluralize }}</span>
    {% icon "chevron-right" %}
  </a>
  {% empty %}
  {% if query %}{% include "console/parts/no_results.html" %}
  {% else %}{% include "console/parts/empty.html" with icon_name="book-open-outline" heading="No entries yet" text="Start with what customers ask most: opening hours, prices, delivery and returns." %}{% endif %}
  {% endfor %}
  {% include "console/parts/pagination.html" %}
</div>
{% endblock %}

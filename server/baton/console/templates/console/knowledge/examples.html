{% extends "console/knowledge/layout.html" %}
{% load console %}
{% block content %}
{% if page or query %}{% include "console/parts/search.html" with label="Search learned examples" %}{% endif %}
<div class="card">
  {% for example in page %}
  <div class="row">
    <span class="grow">
      “{{ example.text }}”
      <small>
        {% if example.entry_id %}{% if example.kind == "positive" %}Answered by{% else %}Not answered by{% endif %} <a href="{% console_url 'entry' example.entry_id %}">{{ example.entry_title }}</a>{% else %}No entry answered it{% endif %}
        · {{ example.created_at|day }}
      </small>
    </span>
    {% include "console/parts/confirm_button.html" with row_id=example.id label="Remove" button_class="quiet" %}
    {% include "console/parts/confirmation.html" with url_name="example-delete" row_id=example.id label="Remove" question="Remove this example?" consequence="The assistant forgets what it learned from this wording." %}
  </div>
  {% empty %}
  {% if query %}{% include "console/parts/no_results.html" %}
  {% else %}{% include "console/parts/empty.html" with icon_name="school-outline" heading="Nothing learned yet" text="Each draft that your team reviews teaches the assistant how customers word their questions." %}{% endif %}
  {% endfor %}
  {% include "console/parts/pagination.html" %}
</div>
{% endblock %}

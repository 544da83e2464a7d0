{% extends "console/assistant/layout.html" %}
{% load console %}
{% block before_form %}
<div class="card">
  <form class="row" method="post" action="{% console_url assistant.is_automation_paused|yesno:'automation-resume,automation-pause' %}">
    {% csrf_token %}
    <span class="grow"><strong id="pause-label">Pause all automation</strong>{% if assistant.is_automation_paused %} <span class="badge warning">Paused</span>{% endif %}<small>Every reply waits for review, in all conversations, until you switch this off.</small></span>
    <button id="pause-switch" class="switch" role="switch" aria-checked="{{ assistant.is_automation_paused|yesno:'true,false' }}" aria-labelledby="pause-label"></button>
  </form>
  <div class="row">
    {% if model_name %}
    <span class="grow"><strong>Language model</strong><small>{{ model_name }} writes drafts from your knowledge entries.</small></span>
    {% if assistant.model_failure %}<span class="badge danger">Failing</span>{% else %}<span class="badge success">No errors</span>{% endif %}
    {% else %}
    <span class="grow"><strong>Language model</strong><small>The built-in generator drafts the best matching entry, word for word. Whoever runs this server can add a model.</small></span>
    <span class="badge">None</span>
    {% endif %}
  </div>
</div>
{% endblock %}

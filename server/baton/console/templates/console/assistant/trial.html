{% extends "console/assistant/layout.html" %}
{% load console %}
{% block content %}
<form class="card" method="post">
  {% csrf_token %}
  <div class="card-body stack">{{ form }}</div>
  <footer class="card-footer"><small class="grow">Nothing is sent or learned.</small><button class="button primary">Draft a reply</button></footer>
</form>
{% if trial %}
<section class="card" role="status" tabindex="-1">
  <header class="card-header cluster">
    <h2 class="grow">Draft</h2>
    {% if trial.draft.is_fallback %}<span class="badge warning">No answer found</span>
    {% elif trial.draft.generator == "model" %}<span class="badge ai">Language model</span>
    {% else %}<span class="badge ai">Built-in generator</span>{% endif %}
  </header>
  <div class="card-body stack">
    <p class="bubble ai">{{ trial.draft.body }}</p>
    {% if trial.draft.sources %}
    <p class="muted">From {% for source in trial.draft.sources %}<a href="{% console_url 'entry' source.id %}">{{ source.title }}</a>{% if not forloop.last %}, {% endif %}{% endfor %}</p>
    {% endif %}
    {% if trial.draft.unsupported_facts %}
    <p class="notice danger">{% icon "alert-circle-outline" %}Not in its sources: {{ trial.draft.unsupported_facts|join:", " }}</p>
    {% endif %}
    {% if trial.handoff_reason %}
    <p class="notice warning">{% icon "account-circle-outline" %}Automation would hand this to a person. {{ explanation }}</p>
    {% else %}
    <p class="notice success">{% icon "check-circle-outline" %}Automation would send this without review{% if assistant.is_automation_paused %}, once it is resumed{% endif %}.</p>
    {% endif %}
  </div>
</section>
{% endif %}
{% endblock %}

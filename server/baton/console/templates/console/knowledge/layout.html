{% extends "console/layouts/page.html" %}
{% load console %}
{% block description %}The answers that the assistant drafts its replies from.{% endblock %}
{% block actions %}<a class="button primary" href="{% console_url 'entry-new' %}">{% icon "plus" %}New entry</a>{% endblock %}
{% block tabs %}
<nav class="tabs" aria-label="Knowledge">
  {% include "console/parts/tab.html" with url_name="knowledge" label="Entries" %}
  {% include "console/parts/tab.html" with url_name="proposals" label="Proposals" count=proposal_count %}
  {% include "console/parts/tab.html" with url_name="examples" label="Learned" %}
</nav>
{% endblock %}

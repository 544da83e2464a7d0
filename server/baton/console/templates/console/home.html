{% extends "console/layouts/page.html" %}
{% load console %}
{% block description %}Welcome, {{ member.display_name }}. Conversations are in the app, and everything behind them is here.{% endblock %}
{% block content %}
{% for number in failing_numbers %}
<a class="notice danger" href="{% console_url 'whatsapp' number.channel_id %}">{% icon "alert-circle-outline" %}<span class="grow"><strong>{{ number.channel.label }}</strong> needs attention. Its messages may not be sent.</span>{% icon "chevron-right" %}</a>
{% endfor %}
{% include "console/assistant/notices.html" %}
{% if proposal_count %}
<a class="notice ai" href="{% console_url 'proposals' %}">{% icon "lightbulb-outline" %}<strong class="grow">{{ proposal_count }} proposed answer{{ proposal_count|pluralize }} to review</strong>{% icon "chevron-right" %}</a>
{% endif %}
{% if steps %}
<section class="card">
  <header class="card-header cluster">
    <h2 class="grow">{% if done_count == steps|length %}You’re set up{% else %}Get started{% endif %}</h2>
    <small id="checklist-progress">{{ done_count }} of {{ steps|length }} done</small>
    <progress class="wide-only" value="{{ done_count }}" max="{{ steps|length }}" aria-labelledby="checklist-progress"></progress>
  </header>
  {% for step in steps %}
  <a class="row" href="{% console_url step.url_name %}">
    {% if step.is_done %}<span class="avatar success" role="img" aria-label="Done">{% icon "check" %}</span>{% else %}<span class="avatar">{{ forloop.counter }}</span>{% endif %}
    <span class="grow"><strong>{{ step.title }}</strong><small>{{ step.description }}</small></span>
    {% icon "chevron-right" %}
  </a>
  {% endfor %}
</section>
{% endif %}
<section class="card">
  <header class="card-header"><h2>Answer customers in the app</h2><small>Open Baton on your phone, enter this address, and sign in as {{ user.email }}.</small></header>
  <div class="card-body">{% include "console/parts/copy.html" with label="Server address" value=server_url %}</div>
</section>
{% endblock %}

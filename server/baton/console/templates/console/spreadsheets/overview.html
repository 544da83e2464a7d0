{% extends "console/layouts/page.html" %}
{% load console %}
{% block description %}Move data between Baton and your spreadsheets. You check each import before it is saved.{% endblock %}
{% block content %}
<section class="card">
  <div class="row">
    <span class="avatar">{% icon "account-multiple-outline" %}</span>
    <span class="grow"><strong>Leads</strong><small>Names, phones, e-mails, stages, values and owners.</small></span>
    <span class="cluster">
      <a class="button" href="{% console_url 'lead-export' %}" aria-label="Export leads">{% icon "tray-arrow-down" %}Export</a>
      <a class="button" href="{% console_url 'import' 'leads' %}" aria-label="Import leads">{% icon "tray-arrow-up" %}Import</a>
    </span>
  </div>
  <div class="row">
    <span class="avatar ai">{% icon "book-open-outline" %}</span>
    <span class="grow"><strong>Knowledge</strong><small>The questions and answers that the assistant drafts from.</small></span>
    <a class="button" href="{% console_url 'import' 'knowledge' %}" aria-label="Import knowledge">{% icon "tray-arrow-up" %}Import</a>
  </div>
</section>
{% endblock %}

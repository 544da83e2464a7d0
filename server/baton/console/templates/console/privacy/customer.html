{% extends "console/layouts/page.html" %}
{% load console %}
{% block back %}{% include "console/parts/back.html" with url_name="privacy" label="Customer privacy" %}{% endblock %}
{% block content %}
<section class="card">
  <div class="row card-header">{% include "console/privacy/identity.html" %}</div>
  <div class="card-body stack">
    <dl class="stats">
      <div><dt>Conversations</dt><dd>{{ counts.conversations|floatformat:"g" }}</dd></div>
      <div><dt>Messages</dt><dd>{{ counts.messages|floatformat:"g" }}</dd></div>
      <div><dt>Files</dt><dd>{{ counts.files|floatformat:"g" }}</dd></div>
      <div><dt>Notes</dt><dd>{{ counts.notes|floatformat:"g" }}</dd></div>
      <div><dt>Tasks</dt><dd>{{ counts.tasks|floatformat:"g" }}</dd></div>
      <div><dt>Leads</dt><dd>{{ counts.leads|floatformat:"g" }}</dd></div>
    </dl>
    <p class="muted">The export is a ZIP file with all of this, internal notes included. Read it before you pass it on.</p>
    {% if customer.web_visitor_id %}<p class="notice warning">{% icon "alert-circle-outline" %}A web visitor types their own details, so they prove nothing about who is asking. The same person may also be listed once for each browser.</p>{% endif %}
  </div>
  <div class="card-footer">
    <a class="button" href="{% console_url 'customer-export' customer.id %}">{% icon "tray-arrow-down" %}Export data</a>
  </div>
</section>
<form class="card" method="post">
  {% csrf_token %}
  <div class="card-body stack">
    <h2>Erase this customer</h2>
    <p class="muted">This deletes everything above, and what the assistant learned from their questions, from the server and from your team’s phones. If they write again, they start as a new customer.</p>
    {{ form }}
  </div>
  <div class="card-footer"><button class="button primary danger">Erase customer</button></div>
</form>
{% endblock %}

{% extends "console/layouts/form.html" %}
{% load console %}
{% block back %}{% include "console/parts/back.html" with url_name="members" label="Members" %}{% endblock %}
{% block description %}They lose access and notifications at once. Their name stays on past messages and notes, and you can reactivate them later.{% endblock %}
{% block form_header %}
<div class="card-header stack">
  <h2>Their open work</h2>
  <dl class="stats compact">
    <div><dt>Conversations</dt><dd>{{ work.conversations.count }}</dd></div>
    <div><dt>Tasks</dt><dd>{{ work.tasks.count }}</dd></div>
    <div><dt>Leads</dt><dd>{{ work.leads.count }}</dd></div>
  </dl>
</div>
{% endblock %}
{% block buttons %}
<a class="button" href="{% console_url 'member' view.target.id %}">Cancel</a>
<button class="button primary danger">Deactivate</button>
{% endblock %}

{% extends "console/layouts/form.html" %}
{% load console %}
{% block back %}{% include "console/parts/back.html" with url_name="members" label="Members" %}{% endblock %}
{% block description %}They lose access and notifications at once. Their name stays on past messages and notes, and you can reactivate them later.{% endblock %}
{% block form_header %}
<dl class="card-header stats">
  <div><dt>Open conversations</dt><dd>{{ work.conversations.count }}</dd></div>
  <div><dt>Open tasks</dt><dd>{{ work.tasks.count }}</dd></div>
  <div><dt>Open leads</dt><dd>{{ work.leads.count }}</dd></div>
</dl>
{% endblock %}
{% block buttons %}
<a class="button" href="{% console_url 'member' view.target.id %}">Cancel</a>
<button class="button primary danger">Deactivate</button>
{% endblock %}

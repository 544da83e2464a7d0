{% extends "console/layouts/page.html" %}
{% load console static %}
{% block head %}<script type="module" src="{% static 'console/widgetPreview.js' %}"></script>{% endblock %}
{% block back %}{% include "console/parts/back.html" with url_name="channels" label="Channels" %}{% endblock %}
{% block description %}A chat on your website.{% endblock %}
{% block content %}
{% if not form.initial.allowed_sites %}
<p class="notice warning">{% icon "alert-circle-outline" %}Visitors can’t open this chat until you add your website under Allowed sites.</p>
{% endif %}
<div class="columns">
  <form class="card" method="post" data-warn-unsaved>
    {% csrf_token %}
    <div class="card-body stack">
      {% include "console/parts/form_errors.html" %}
      {{ form.label.as_field_group }}
      {{ form.allowed_sites.as_field_group }}
      {{ form.greeting.as_field_group }}
      <div class="color-field">{{ form.color.as_field_group }}<input type="color" aria-label="Pick a colour" /></div>
      {{ form.default_mode.as_field_group }}
    </div>
    <footer class="card-footer"><button class="button primary">Save changes</button></footer>
  </form>
  <div class="stack">
    <section class="card">
      <header class="card-header"><h2>Live preview</h2><small>A message that you send here reaches your inbox.</small></header>
      <iframe class="widget-preview" src="{{ preview_path }}" title="Chat preview"></iframe>
    </section>
    <section class="card">
      <header class="card-header"><h2>Install</h2><small>Paste this before &lt;/body&gt; on each page of your site.</small></header>
      <div class="card-body">{% include "console/parts/copy.html" with label="Snippet" value=snippet %}</div>
    </section>
  </div>
</div>
{% endblock %}

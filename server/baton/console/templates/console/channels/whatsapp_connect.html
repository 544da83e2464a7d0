{% extends "console/layouts/form.html" %}
{% block back %}{% include "console/parts/back.html" with url_name="channels" label="Channels" %}{% endblock %}
{% block description %}{% if not view.kwargs.channel_id %}Step 1 of 2. {% endif %}Baton checks these values with Meta, and subscribes your Meta app to the account.{% endblock %}
{% block content %}
<div class="columns">
  {{ block.super }}
  <section class="card">
    <header class="card-header"><h2>Where to find them</h2></header>
    <ol class="card-body steps">
      <li>At <a href="https://developers.facebook.com/apps" target="_blank" rel="noreferrer">Meta for Developers</a>, open or create a business app with the WhatsApp product.</li>
      <li>Under <strong>WhatsApp › API Setup</strong>, copy the phone number ID and the account ID.</li>
      <li>In <strong>Business settings › System users</strong>, generate a token that never expires, with <code>whatsapp_business_messaging</code> and <code>whatsapp_business_management</code>.</li>
      <li>Under <strong>App settings › Basic</strong>, copy the app secret.</li>
    </ol>
  </section>
</div>
{% endblock %}
{% block buttons %}<button class="button primary">Check and connect</button>{% endblock %}

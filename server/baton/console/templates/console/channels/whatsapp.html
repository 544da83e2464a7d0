{% extends "console/layouts/form.html" %}
{% load console %}
{% block back %}{% include "console/parts/back.html" with url_name="channels" label="Channels" %}{% endblock %}
{% block description %}{{ number.display_phone_number }}{% if number.verified_name %} · {{ number.verified_name }}{% endif %} {% include "console/channels/number_status.html" %}{% endblock %}
{% block actions %}
<a class="button" href="{% console_url 'whatsapp-reconnect' number.channel_id %}">Reconnect</a>
{% include "console/parts/action.html" with url_name="whatsapp-check" row_id=number.channel_id label="Check again" %}
{% endblock %}
{% block before_form %}
{% if advice %}<p class="notice danger">{% icon "alert-circle-outline" %}{{ advice }}</p>{% endif %}
{% if not number.is_webhook_configured %}
{% include "console/channels/webhook.html" with heading="Step 2 of 2: tell Meta where to deliver messages" %}
{% endif %}
<section class="card">
  <header class="card-header"><h2>Health</h2></header>
  <div class="row">
    <span class="grow"><strong>Incoming messages</strong><small>{% if number.last_webhook_at %}Last heard from Meta on {{ number.last_webhook_at|day_and_time }}.{% else %}Nothing has arrived yet. Send a message to the number to test it.{% endif %}</small></span>
    {% if number.last_webhook_at %}<span class="badge success">Receiving</span>{% elif number.webhook_verified_at %}<span class="badge success">Verified</span>{% else %}<span class="badge warning">Waiting</span>{% endif %}
  </div>
  <div class="row">
    <span class="grow"><strong>Quality rating</strong><small>Meta’s rating at the last check. It falls when customers block or report the number.</small></span>
    {% if number.quality_rating == "GREEN" %}<span class="badge success">High</span>
    {% elif number.quality_rating == "YELLOW" %}<span class="badge warning">Medium</span>
    {% elif number.quality_rating == "RED" %}<span class="badge danger">Low</span>
    {% else %}<span class="badge">Not rated</span>{% endif %}
  </div>
  <div class="row">
    <span class="grow"><strong>Templates</strong><small>{% if number.templates_synced_at %}{{ template_count }} approved, as of {{ number.templates_synced_at|day_and_time }}.{% else %}Not loaded from Meta yet.{% endif %}</small></span>
    {% include "console/parts/action.html" with url_name="whatsapp-sync" row_id=number.channel_id label="Refresh templates" %}
  </div>
</section>
{% endblock %}
{% block form_header %}<header class="card-header"><h2>Settings</h2></header>{% endblock %}
{% block after_form %}
{% if number.is_webhook_configured %}{% include "console/channels/webhook.html" with heading="Webhook" %}{% endif %}
{% endblock %}

{% extends "console/layouts/form.html" %}
{% load console %}
{% block back %}{% include "console/parts/back.html" with url_name="members" label="Members" %}{% endblock %}
{% block description %}{{ target.user.email }}{% endblock %}
{% block before_form %}
{% if not target.active %}
<div class="card">
  <div class="row">
    <span class="grow"><strong>Deactivated</strong><small>Reactivating also restores access on devices that are still signed in.</small></span>
    {% include "console/parts/action.html" with url_name="member-reactivate" row_id=target.id label="Reactivate" %}
  </div>
</div>
{% endif %}
{% endblock %}
{% block after_form %}
{% if target.active %}
{% include "console/members/devices.html" %}
<section class="card">
  <header class="card-header"><h2>Access</h2></header>
  <div class="row">
    <span class="grow">
      <strong>Invitation</strong>
      <small>
        {% if not target.invitation %}An e-mail with the server address and how to sign in.
        {% elif target.invitation.sent_at %}Sent {{ target.invitation.sent_at|day_and_time }}.
        {% elif target.invitation.send_due_at %}Waiting to be sent.
        {% else %}It could not be sent. Check the address and the server’s e-mail settings.{% endif %}
      </small>
    </span>
    {% include "console/parts/action.html" with url_name="member-resend" row_id=target.id label="Resend invitation" %}
  </div>
  <div class="row">
    <span class="grow"><strong>Deactivate</strong><small>Ends their access, and gives their open work to someone else.</small></span>
    <a class="button danger" href="{% console_url 'member-deactivate' target.id %}">Deactivate…</a>
  </div>
</section>
{% endif %}
{% endblock %}

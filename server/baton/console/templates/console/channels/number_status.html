{% if number.problem %}<span class="badge danger">Needs attention</span>
{% elif number.webhook_verified_at or number.last_webhook_at %}<span class="badge success">Connected</span>
{% else %}<span class="badge warning">Finish set-up</span>{% endif %}

{% if number.problem %}<span class="badge danger">Needs attention</span>
{% elif number.is_webhook_configured %}<span class="badge success">Connected</span>
{% else %}<span class="badge warning">Finish set-up</span>{% endif %}

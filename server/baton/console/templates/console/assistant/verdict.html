{% if counts.verdict == "ready" %}<span class="badge success">Ready</span>
{% elif counts.verdict == "keep_training" %}<span class="badge warning">Keep training</span>
{% else %}<span class="badge">Too few reviews</span>{% endif %}

{% load console %}
{% if assistant.is_automation_paused and not has_pause_switch %}
<a class="notice warning" href="{% console_url 'assistant' %}">{% icon "pause" %}<span class="grow"><strong>Automation is paused.</strong> Every reply waits for review.</span>{% icon "chevron-right" %}</a>
{% endif %}
{% if model_name and assistant.model_failure %}
<p class="notice danger">
  {% icon "alert-circle-outline" %}
  Since {{ assistant.model_failing_since|day_and_time }}, the language model
  {% if assistant.model_failure == "unreachable" %}can’t be reached.{% elif assistant.model_failure == "refused" %}refuses requests. Its name or key may be wrong.{% else %}gives answers that can’t be used.{% endif %}
  The built-in generator drafts replies meanwhile.
</p>
{% endif %}

{% load console %}
{% if assistant.is_automation_paused %}
<p class="notice warning">{% icon "pause" %}Automation is paused. Every reply waits for review.</p>
{% endif %}
{% if model_name and assistant.model_failure %}
<p class="notice danger">
  {% icon "alert-circle-outline" %}
  Since {{ assistant.model_failing_since|date:"j M, H:i" }}, the language model
  {% if assistant.model_failure == "unreachable" %}can’t be reached.{% elif assistant.model_failure == "refused" %}refuses requests. Its name or key may be wrong.{% else %}gives answers that can’t be used.{% endif %}
  The built-in generator drafts replies meanwhile.
</p>
{% endif %}

{% extends "console/layouts/form.html" %}
{% block description %}How replies are drafted, and when they go out without review.{% endblock %}
{% block tabs %}
<nav class="tabs" aria-label="Assistant">
  {% include "console/parts/tab.html" with url_name="assistant" label="Settings" %}
  {% include "console/parts/tab.html" with url_name="assistant-trial" label="Try a question" %}
</nav>
{% include "console/assistant/notices.html" %}
{% endblock %}

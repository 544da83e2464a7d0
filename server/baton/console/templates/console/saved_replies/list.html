{% extends "console/layouts/page.html" %}
{% load console %}
{% block description %}Text that your team inserts by typing / in a conversation.{% endblock %}
{% block actions %}<a class="button primary" href="{% console_url 'saved-reply-new' %}">{% icon "plus" %}New saved reply</a>{% endblock %}
{% block content %}
{% if page or query %}{% include "console/parts/search.html" with label="Search saved replies" %}{% endif %}
<div class="card">
  {% for reply in page %}
  <a class="row" href="{% console_url 'saved-reply' reply.id %}">
    <span class="grow"><strong>/{{ reply.shortcut }}</strong><small class="excerpt">{{ reply.body|truncatechars:200 }}</small></span>
    {% icon "chevron-right" %}
  </a>
  {% empty %}
  {% if query %}{% include "console/parts/no_results.html" %}
  {% else %}{% include "console/parts/empty.html" with icon_name="lightning-bolt-outline" heading="No saved replies yet" text="Save what you type every day, such as a greeting or your payment details." %}{% endif %}
  {% endfor %}
  {% include "console/parts/pagination.html" %}
</div>
{% endblock %}

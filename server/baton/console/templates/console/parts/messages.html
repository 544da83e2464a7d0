{% load console %}
{% for message in messages %}
{% if message.level_tag == "error" %}
<p class="notice danger" role="alert" tabindex="-1">{% icon "alert-circle-outline" %}{{ message }}</p>
{% else %}
<p class="notice success" role="status" tabindex="-1">{% icon "check-circle-outline" %}{{ message }}</p>
{% endif %}
{% endfor %}

{% load console %}
{% for message in messages %}
{% if message.level_tag == "error" %}
<p class="notice danger" role="alert">{% icon "alert-circle-outline" %}{{ message }}</p>
{% else %}
<p class="notice success" role="status">{% icon "check-circle-outline" %}{{ message }}</p>
{% endif %}
{% endfor %}

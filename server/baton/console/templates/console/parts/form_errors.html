{% load console %}
{% for error in form.non_field_errors %}
<p class="notice danger" role="alert" tabindex="-1">{% icon "alert-circle-outline" %}{{ error }}</p>
{% endfor %}

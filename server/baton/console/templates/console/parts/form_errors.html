{% load console %}
{% for error in form.non_field_errors %}
<p class="notice danger" role="alert">{% icon "alert-circle-outline" %}{{ error }}</p>
{% endfor %}

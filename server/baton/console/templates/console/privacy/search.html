{% extends "console/layouts/page.html" %}
{% load console %}
{% block description %}Find a customer who asks for a copy of their data, or asks you to erase it.{% endblock %}
{% block content %}
{% if page or query %}{% include "console/parts/search.html" with label="Name, phone or e-mail" %}{% endif %}
<section class="card">
  {% for customer in page %}
  <a class="row" href="{% console_url 'customer-data' customer.id %}">{% include "console/privacy/identity.html" %}{% icon "chevron-right" %}</a>
  {% empty %}
  {% if query %}
  {% include "console/parts/empty.html" with icon_name="magnify" heading="No customer found" text="Try part of their name, or the last digits of their phone." %}
  {% else %}
  {% include "console/parts/empty.html" with icon_name="shield-account-outline" heading="No customers yet" text="Customers appear here once they write to you." %}
  {% endif %}
  {% endfor %}
  {% include "console/parts/pagination.html" %}
</section>
{% endblock %}

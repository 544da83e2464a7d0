{% load console %}
<span class="avatar" aria-hidden="true">{{ customer.name|initials }}</span>
<span class="grow">
  <strong>{{ customer.name|default:"No name" }}</strong>
  {% if customer.web_visitor_id %}<span class="badge">Web visitor</span>{% endif %}
  <small>{% if customer.phone %}{{ customer.phone|phone }} · {% endif %}{% if customer.email %}{{ customer.email }} · {% endif %}Since {{ customer.created_at|day }}</small>
</span>

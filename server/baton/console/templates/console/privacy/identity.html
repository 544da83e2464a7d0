{% load console %}
<span class="avatar" aria-hidden="true">{{ customer.name|initials }}</span>
<span class="grow">
  <strong class="truncate">{{ customer.name|default:"No name" }}</strong>
  <small>{% if customer.phone %}{{ customer.phone }} · {% endif %}{% if customer.email %}{{ customer.email }} · {% endif %}Since {{ customer.created_at|date:"j M Y" }}</small>
  {% if customer.web_visitor_id %}<span class="badge">Web visitor</span>{% endif %}
</span>

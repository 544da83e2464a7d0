{% if page.has_other_pages %}
<nav class="card-footer" aria-label="Pages">
  <small class="grow">{{ page.start_index }}–{{ page.end_index }} of {{ page.paginator.count }}</small>
  {% if page.has_previous %}<a class="button" href="{% querystring page=page.previous_page_number %}">Previous</a>{% endif %}
  {% if page.has_next %}<a class="button" href="{% querystring page=page.next_page_number %}">Next</a>{% endif %}
</nav>
{% endif %}

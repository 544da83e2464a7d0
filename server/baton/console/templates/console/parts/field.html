<div class="field">
  {% if field.use_fieldset %}
  <fieldset{% if field.aria_describedby %} aria-describedby="{{ field.aria_describedby }}"{% endif %}>
    <legend>{{ field.label }}</legend>
    {% for choice in field %}<label class="choice">{{ choice.tag }}<span>{{ choice.choice_label }}</span></label>{% endfor %}
  </fieldset>
  {% elif field.widget_type == "checkbox" %}
  <label class="choice">{{ field }}<span>{{ field.label }}</span></label>
  {% else %}
  <label for="{{ field.id_for_label }}">{{ field.label }}</label>
  {{ field }}
  {% endif %}
  {% if field.errors %}<p class="field-error" id="{{ field.auto_id }}_error" role="alert">{{ field.errors|join:" " }}</p>{% endif %}
  {% if field.help_text %}<small id="{{ field.auto_id }}_helptext">{{ field.help_text }}</small>{% endif %}
</div>

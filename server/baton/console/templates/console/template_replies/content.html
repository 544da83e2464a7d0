{% load console static %}
{% if form %}
<form class="columns" method="post" enctype="multipart/form-data" data-warn-unsaved>
  {% csrf_token %}
  <section class="card">
    <header class="card-header cluster">
      <div class="grow"><h2>{{ template.name|humanize_name }}</h2><small>{{ template.language|language }} · {{ template.channel.label }}</small></div>
      <a class="button" href="{{ view.request.path }}">Change</a>
    </header>
    <div class="card-body stack">{{ form }}</div>
  </section>
  <section class="card">
    <header class="card-header"><h2>Preview</h2><small>What the customer receives</small></header>
    <div class="card-body stack">
      <div class="template-preview">
        {% if "photo" in form.fields %}<span class="badge">Photo</span>{% endif %}
        {% if preview.header %}<strong data-section="header">{{ preview.header }}</strong>{% endif %}
        <p class="multiline" data-section="body">{{ preview.body }}</p>
        {% if preview.footer %}<small>{{ preview.footer }}</small>{% endif %}
        {% for label in preview.buttons %}<p class="template-button">{{ label }}</p>{% endfor %}
      </div>
      <button class="button primary">{% icon "send-outline" %}Send template</button>
    </div>
  </section>
</form>
<script type="module" src="{% static 'console/templatePreview.js' %}"></script>
{% else %}
<div class="card">
  {% for template, preview in previews %}
  <a class="row" href="?template={{ template.id }}">
    <span class="grow">
      <strong>{{ template.name|humanize_name }}</strong>
      <br /><span class="muted">{{ preview.body|truncatechars:120 }}</span>
      <small>{{ template.language|language }} · {{ template.category|humanize_name }} · {{ template.channel.label }}</small>
    </span>
    {% icon "chevron-right" %}
  </a>
  {% empty %}
  {% include "console/parts/empty.html" with icon_name="whatsapp" heading="No approved templates" text="An admin connects a WhatsApp number and writes templates in WhatsApp Manager. They appear here once Meta approves them." %}
  {% endfor %}
</div>
{% endif %}

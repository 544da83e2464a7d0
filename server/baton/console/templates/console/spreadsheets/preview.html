{% extends "console/layouts/page.html" %}
{% load console %}
{% block back %}{% include "console/parts/back.html" with url_name="import-export" label="Import and export" %}{% endblock %}
{% block description %}{{ preview.filename }}{% endblock %}
{% block content %}
<section class="card">
  <div class="card-body stack">
    <dl class="stats compact">
      <div><dt>Ready</dt><dd>{{ preview.new_rows|length|floatformat:"g" }}</dd></div>
      <div><dt>Duplicates</dt><dd>{{ preview.duplicates|length|floatformat:"g" }}</dd></div>
      <div><dt>With errors</dt><dd>{{ preview.invalid_row_count|floatformat:"g" }}</dd></div>
    </dl>
    {% if preview.errors %}<p class="notice warning">{% icon "alert-circle-outline" %}Rows with errors are left out. Correct them and import the file again: rows that are already in Baton are skipped.</p>{% endif %}
    {% if preview.ignored_headings %}<p class="notice">Columns that are not imported: {{ preview.ignored_headings|slice:":30"|join:", " }}</p>{% endif %}
  </div>
  <div class="card-footer">
    <form class="action" method="post">{% csrf_token %}<input type="hidden" name="discard" /><button class="button">Choose another file</button></form>
    {% if preview.new_rows %}<form class="action" method="post">{% csrf_token %}<button class="button primary">Import {{ preview.new_rows|length|floatformat:"g" }} row{{ preview.new_rows|length|pluralize }}</button></form>{% endif %}
  </div>
</section>
<nav class="tabs" aria-label="Rows">
  {% if preview.new_rows %}<a href="?tab=new"{% if tab == "new" %} aria-current="page"{% endif %}>Ready</a>{% endif %}
  {% if preview.duplicates %}<a href="?tab=duplicates"{% if tab == "duplicates" %} aria-current="page"{% endif %}>Duplicates</a>{% endif %}
  {% if preview.errors %}<a href="?tab=errors"{% if tab == "errors" %} aria-current="page"{% endif %}>Errors</a>{% endif %}
</nav>
<section class="card">
  {% for row in page %}
  <p class="row">
    <span class="grow">
      {% if tab != "new" %}
      <strong>{{ row.message }}</strong>
      <small>Row {{ row.row_number }}{% if row.field_name %} · {{ row.field_name|capfirst }}: {{ row.text|truncatechars:60|default:"empty" }}{% endif %}</small>
      {% elif view.importer.name == "leads" %}
      <strong>{{ row.name }}</strong> <span class="badge">{{ row.stage|default:"new"|capfirst }}</span>
      <small>Row {{ row.row_number }}{% if row.phone %} · {{ row.phone|phone }}{% endif %}{% if row.email %} · {{ row.email }}{% endif %}{% if row.amount %} · {{ organization.currency }}&nbsp;{{ row.amount }}{% endif %}</small>
      {% else %}
      <strong>{{ row.title }}</strong>
      <span class="muted excerpt">{{ row.answer|truncatechars:200 }}</span>
      <small>Row {{ row.row_number }} · {{ row.questions|length }} question{{ row.questions|pluralize }}</small>
      {% endif %}
    </span>
  </p>
  {% endfor %}
  {% include "console/parts/pagination.html" %}
</section>
{% endblock %}

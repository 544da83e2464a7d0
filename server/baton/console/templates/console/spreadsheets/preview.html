{% extends "console/layouts/page.html" %}
{% block back %}{% include "console/parts/back.html" with url_name="import-export" label="Import and export" %}{% endblock %}
{% block description %}{{ preview.filename }}{% endblock %}
{% block content %}
<section class="card">
  <div class="card-body stack">
    <dl class="stats">
      <div><dt>Ready to import</dt><dd>{{ preview.new_rows|length|floatformat:"g" }}</dd></div>
      <div><dt>Duplicates</dt><dd>{{ preview.duplicates|length|floatformat:"g" }}</dd></div>
      <div><dt>Rows with errors</dt><dd>{{ preview.invalid_row_count|floatformat:"g" }}</dd></div>
    </dl>
    {% if preview.errors %}<p class="notice warning">Rows with errors are left out. Correct them and import the file again: rows that are already in Baton are skipped.</p>{% endif %}
    {% if preview.ignored_headings %}<p class="notice">Columns that are not imported: {{ preview.ignored_headings|slice:":30"|join:", " }}</p>{% endif %}
  </div>
  <div class="card-footer">
    <form method="post">{% csrf_token %}<input type="hidden" name="discard" /><button class="button">Choose another file</button></form>
    {% if preview.new_rows %}<form method="post">{% csrf_token %}<button class="button primary">Import {{ preview.new_rows|length|floatformat:"g" }} row{{ preview.new_rows|length|pluralize }}</button></form>{% endif %}
  </div>
</section>
<nav class="tabs" aria-label="Rows">
  {% if preview.new_rows %}<a href="?tab=new"{% if tab == "new" %} aria-current="page"{% endif %}>Ready</a>{% endif %}
  {% if preview.duplicates %}<a href="?tab=duplicates"{% if tab == "duplicates" %} aria-current="page"{% endif %}>Duplicates</a>{% endif %}
  {% if preview.errors %}<a href="?tab=errors"{% if tab == "errors" %} aria-current="page"{% endif %}>Errors</a>{% endif %}
</nav>
<section class="card">
  <div class="table-scroll" tabindex="0" role="group" aria-label="Rows of the file">
    <table>
      {% if tab != "new" %}
      <thead><tr><th>Row</th><th>Cell</th><th>Why it is left out</th></tr></thead>
      <tbody>
        {% for row in page %}
        <tr><td>{{ row.row_number }}</td><td><small>{{ row.field_name|capfirst }}</small><div>{{ row.text|truncatechars:60|default:"—" }}</div></td><td>{{ row.message }}</td></tr>
        {% endfor %}
      </tbody>
      {% elif view.importer.name == "leads" %}
      <thead><tr><th>Row</th><th>Name</th><th>Phone</th><th>E-mail</th><th>Stage</th><th class="numeric">{{ organization.currency }}</th></tr></thead>
      <tbody>
        {% for row in page %}
        <tr><td>{{ row.row_number }}</td><td><strong>{{ row.name }}</strong></td><td>{{ row.phone|default:"—" }}</td><td>{{ row.email|default:"—" }}</td><td><span class="badge">{{ row.stage|default:"new"|capfirst }}</span></td><td class="numeric">{{ row.amount|default:"—" }}</td></tr>
        {% endfor %}
      </tbody>
      {% else %}
      <thead><tr><th>Row</th><th>Entry</th><th class="numeric">Questions</th></tr></thead>
      <tbody>
        {% for row in page %}
        <tr><td>{{ row.row_number }}</td><td><strong>{{ row.title }}</strong><p class="muted">{{ row.answer|truncatechars:160 }}</p></td><td class="numeric">{{ row.questions|length }}</td></tr>
        {% endfor %}
      </tbody>
      {% endif %}
    </table>
  </div>
  {% include "console/parts/pagination.html" %}
</section>
{% endblock %}

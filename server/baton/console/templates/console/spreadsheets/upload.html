{% extends "console/layouts/page.html" %}
{% block back %}{% include "console/parts/back.html" with url_name="import-export" label="Import and export" %}{% endblock %}
{% block description %}Nothing is imported until you have checked the preview.{% endblock %}
{% block content %}
<form class="card" method="post" enctype="multipart/form-data">
  {% csrf_token %}
  <div class="card-body stack">{{ form }}</div>
  <div class="card-footer"><button class="button primary">Preview</button></div>
</form>
<section class="card">
  <h2 class="card-header">Columns, in any order</h2>
  {% if view.importer.name == "leads" %}
  <p class="row"><span><strong>Name</strong><small>Required. First name and Last name also work.</small></span></p>
  <p class="row"><span><strong>Phone</strong><small>With the area code. For another country, start with + and its code.</small></span></p>
  <p class="row"><span><strong>Email</strong><small>A row is skipped if a lead has the same phone or e-mail.</small></span></p>
  <p class="row"><span><strong>Value</strong><small>An amount in {{ organization.currency }}, with a decimal point or comma.</small></span></p>
  <p class="row"><span><strong>Stage</strong><small>New, Contacted, Qualified, Won or Lost. New if empty.</small></span></p>
  <p class="row"><span><strong>Source</strong><small>WhatsApp, Web or Manual. Manual if empty.</small></span></p>
  <p class="row"><span><strong>Owner</strong><small>A member’s e-mail or name. You if empty.</small></span></p>
  {% else %}
  <p class="row"><span><strong>Answer</strong><small>Required. The reply, as the customer should read it.</small></span></p>
  <p class="row"><span><strong>Questions</strong><small>How customers ask: one on each line of the cell, or one in each column (Question 1, Question 2).</small></span></p>
  <p class="row"><span><strong>Title</strong><small>The first question if empty. A row is skipped if an entry has the same title.</small></span></p>
  {% endif %}
</section>
{% endblock %}

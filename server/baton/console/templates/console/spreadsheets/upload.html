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
  <table>
    <thead><tr><th>Heading</th><th>Contents</th></tr></thead>
    <tbody>
      {% if view.importer.name == "leads" %}
      <tr><td><strong>Name</strong></td><td>Required. First name and Last name also work.</td></tr>
      <tr><td><strong>Phone</strong></td><td>With the area code. For another country, start with + and its code.</td></tr>
      <tr><td><strong>Email</strong></td><td>A row is skipped if a lead has the same phone or e-mail.</td></tr>
      <tr><td><strong>Value</strong></td><td>An amount in {{ organization.currency }}, with a decimal point or comma.</td></tr>
      <tr><td><strong>Stage</strong></td><td>New, Contacted, Qualified, Won or Lost. New if empty.</td></tr>
      <tr><td><strong>Source</strong></td><td>WhatsApp, Web or Manual. Manual if empty.</td></tr>
      <tr><td><strong>Owner</strong></td><td>A member’s e-mail or name. You if empty.</td></tr>
      {% else %}
      <tr><td><strong>Answer</strong></td><td>Required. The reply, as the customer should read it.</td></tr>
      <tr><td><strong>Questions</strong></td><td>How customers ask: one on each line of the cell, or one in each column (Question 1, Question 2).</td></tr>
      <tr><td><strong>Title</strong></td><td>The first question if empty. A row is skipped if an entry has the same title.</td></tr>
      {% endif %}
    </tbody>
  </table>
</section>
{% endblock %}

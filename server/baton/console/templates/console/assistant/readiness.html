{% extends "console/layouts/page.html" %}
{% load console static %}
{% block head %}<link rel="stylesheet" href="{% static 'console/charts.css' %}" />{% endblock %}
{% block description %}Whether the assistant can be trusted to reply alone, judged by your team’s reviews.{% endblock %}
{% block content %}
<section class="card">
  <header class="card-header cluster">
    <h2 class="grow">{% if recent.total %}Last {{ recent.total }} review{{ recent.total|pluralize }}{% else %}No reviews yet{% endif %}</h2>
    {% include "console/assistant/verdict.html" with counts=recent %}
  </header>
  <div class="card-body stack">
    <p>
      {% if recent.verdict == "too_few_reviews" %}A verdict needs at least {{ min_review_count }} reviews. Keep reviewing drafts in the app.
      {% else %}You can count on at least <strong>{{ recent.approval_lower_bound|percent }}</strong> of drafts being right as written. Ready means {{ target_precision|percent }} or more.{% endif %}
    </p>
    {% include "console/assistant/bar.html" with segments=recent_segments %}
    <dl class="stats compact legend">
      <div><dt class="approved">Approved</dt><dd>{{ recent.approved }}</dd></div>
      <div><dt class="edited">Edited</dt><dd>{{ recent.edited }}</dd></div>
      <div><dt class="rejected">Rejected</dt><dd>{{ recent.rejected }}</dd></div>
    </dl>
    <p class="notice ai">
      {% icon "creation" %}
      {% if report.calibration.threshold is None %}For now, automation sends only answers to near-exact copies of known questions.
      {% else %}Automation sends only its most confident drafts. Your team approved {{ report.calibration.confident_approved_count }} of the {{ report.calibration.confident_count }} that were that confident.{% endif %}
    </p>
  </div>
</section>
<nav class="tabs" aria-label="Period">
  {% for count in day_counts %}<a href="?days={{ count }}"{% if count == day_count %} aria-current="true"{% endif %}>{{ count }} days</a>{% endfor %}
</nav>
<section class="card">
  <header class="card-header"><h2>Reviews per day</h2></header>
  {% if chart.columns %}{% include "console/assistant/chart.html" %}
  {% else %}{% include "console/parts/empty.html" with icon_name="chart-bar" heading="No reviews in this period" text="Drafts that your team approves, edits or rejects are counted here." %}{% endif %}
</section>
{% if entries %}
<section class="card">
  <header class="card-header"><h2>By entry</h2></header>
  {% for entry, segments in entries %}
  <a class="row chart-row" href="{% console_url 'entry' entry.entry_id %}">
    <span class="grow"><strong>{{ entry.title }}</strong><small>{{ entry.total }} review{{ entry.total|pluralize }}: {{ entry.approved }} approved, {{ entry.edited }} edited, {{ entry.rejected }} rejected</small></span>
    {% include "console/assistant/bar.html" %}
    {% include "console/assistant/verdict.html" with counts=entry %}
  </a>
  {% endfor %}
</section>
{% endif %}
<div class="columns">
  <section class="card">
    <header class="card-header"><h2>Unanswered questions</h2><small>By number of conversations. <a href="{% console_url 'entry-new' %}">Add an entry</a></small></header>
    {% for group in report.unanswered_questions %}
    <p class="row"><span class="grow">{{ group.question|truncatechars:160 }}</span><span class="badge">{{ group.conversation_count }}</span></p>
    {% empty %}<p class="row muted">None in this period.</p>{% endfor %}
  </section>
  <section class="card">
    <header class="card-header"><h2>Why drafts were rejected</h2><small>As reviewers reported it.</small></header>
    {% for item in report.rejection_reasons %}
    <p class="row"><span class="grow">{{ item.reason|default:"No reason given"|humanize_name }}</span><span class="badge">{{ item.count }}</span></p>
    {% empty %}<p class="row muted">None in this period.</p>{% endfor %}
  </section>
</div>
{% endblock %}

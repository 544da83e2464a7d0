<div class="card-body stack">
  <div class="cluster legend"><small class="approved">Approved</small><small class="edited">Edited</small><small class="rejected">Rejected</small></div>
  <div class="chart">
    <div class="chart-axis" aria-hidden="true">{% for value in chart.axis_values %}<small>{{ value }}</small>{% endfor %}</div>
    <svg class="chart-plot" role="img" aria-label="Reviews per day. The table below has the figures.">
      {% for value in chart.axis_values %}{% widthratio value chart.axis_values.0 100 as y %}<line x2="100%" y1="{{ y }}%" y2="{{ y }}%"/>{% endfor %}
      {% for column in chart.columns %}
      <g>
        <title>{{ column.day.date|date:"j M" }}: {{ column.day.approved }} approved, {{ column.day.edited }} edited, {{ column.day.rejected }} rejected</title>
        {% for segment in column.segments %}<rect class="{{ segment.state }}" x="{{ column.offset|floatformat:'2u' }}%" width="{{ chart.column_width|floatformat:'2u' }}%" y="{{ segment.offset|floatformat:'2u' }}%" height="{{ segment.length|floatformat:'2u' }}%" rx="2"/>{% endfor %}
      </g>
      {% endfor %}
    </svg>
    <div class="chart-dates cluster spread" aria-hidden="true"><small>{{ report.days.0.date|date:"j M" }}</small><small>Today</small></div>
  </div>
</div>
<details>
  <summary class="card-footer">Show as a table</summary>
  <div class="table-scroll" role="region" aria-label="Reviews per day" tabindex="0">
    <table>
      <thead><tr><th>Day</th><th class="numeric">Approved</th><th class="numeric">Edited</th><th class="numeric">Rejected</th></tr></thead>
      <tbody>
        {% for column in chart.columns reversed %}
        <tr><td>{{ column.day.date|date:"j M" }}</td><td class="numeric">{{ column.day.approved }}</td><td class="numeric">{{ column.day.edited }}</td><td class="numeric">{{ column.day.rejected }}</td></tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</details>

.approved {
  --series-color: var(--color-success);
}

.edited {
  --series-color: var(--color-accent);
}

.rejected {
  --series-color: var(--color-danger);
}

.legend {
  gap: var(--spacing-lg);
  :is(small, dt)::before {
    background: var(--series-color);
    border-radius: 2px;
    content: '';
    display: inline-block;
    height: 8px;
    margin-right: 6px;
    width: 8px;
  }
  dt {
    white-space: nowrap;
  }
}

.chart {
  display: grid;
  gap: var(--spacing-sm);
  grid-template-columns: auto minmax(0, 1fr);
}

.chart-axis {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  line-height: 0;
  text-align: right;
}

.chart-dates {
  grid-column: 2;
}

.chart-plot {
  height: 180px;
  overflow: visible;
  /* SVG measures from the top, and the columns stack from the baseline. */
  scale: 1 -1;
  width: 100%;
  line {
    stroke: var(--color-border);
  }
  g:hover {
    opacity: 0.75;
  }
}

.chart-bar {
  background: var(--color-surface-raised);
  border-radius: var(--radius-pill);
  height: 10px;
  width: 100%;
}

:is(.chart-plot, .chart-bar) rect {
  fill: var(--series-color);
  stroke: var(--color-surface);
  stroke-width: 0.75;
}

.chart-row {
  flex-wrap: wrap;
  .grow {
    flex: 3 1 17.5rem;
  }
  .chart-bar {
    flex: 1 1 120px;
    min-width: 0;
  }
  .badge {
    min-width: 6.75rem;
    text-align: center;
  }
}

summary.card-footer {
  color: var(--color-text-muted);
  cursor: pointer;
  display: list-item;
  font-size: var(--font-size-detail);
  outline-offset: -2px;
}

/* Generated from packages/design by `npm run generate`. */
:root {
  color-scheme: light dark;
  --color-background: #f5f8fa;
  --color-surface: #ffffff;
  --color-surface-raised: #e9eff3;
  --color-border: #dae2e8;
  --color-text: #101418;
  --color-text-muted: #44525d;
  --color-text-subtle: #5c6a75;
  --color-on-accent: #ffffff;
  --color-accent: #0369a1;
  --color-accent-fill: #dcf0fc;
  --color-ai: #6d28d9;
  --color-ai-fill: #efeafe;
  --color-warning: #92400e;
  --color-warning-fill: #fdf1d3;
  --color-success: #04704f;
  --color-success-fill: #d9f5e8;
  --color-danger: #b91c1c;
  --color-danger-fill: #fde5e5;
  --color-whatsapp: #15803d;
  --color-webchat: #0369a1;
  --color-on-channel: #ffffff;
  --color-scrim: #10141866;
  --color-shadow: #10141840;
  --spacing-xs: 4px;
  --spacing-sm: 8px;
  --spacing-md: 12px;
  --spacing-lg: 16px;
  --spacing-xl: 24px;
  --spacing-xxl: 32px;
  --radius-control: 12px;
  --radius-card: 14px;
  --radius-bubble: 16px;
  --radius-sheet: 24px;
  --radius-pill: 999px;
  --font-size-title: 1.75rem;
  --font-size-heading: 1.25rem;
  --font-size-row-title: 1rem;
  --font-size-body: 0.9375rem;
  --font-size-detail: 0.8125rem;
  --font-size-badge: 0.6875rem;
  --duration-fast: 120ms;
  --duration-normal: 200ms;
  --duration-slow: 320ms;
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-background: #101418;
    --color-surface: #151c22;
    --color-surface-raised: #1d2730;
    --color-border: #26313a;
    --color-text: #f7fafc;
    --color-text-muted: #b8c4cc;
    --color-text-subtle: #929fa9;
    --color-on-accent: #0a1117;
    --color-accent: #7dd3fc;
    --color-accent-fill: #16384a;
    --color-ai: #c4b5fd;
    --color-ai-fill: #272344;
    --color-warning: #fbbf24;
    --color-warning-fill: #33290f;
    --color-success: #34d399;
    --color-success-fill: #10302a;
    --color-danger: #f97575;
    --color-danger-fill: #381c20;
    --color-whatsapp: #15803d;
    --color-webchat: #0369a1;
    --color-on-channel: #ffffff;
    --color-scrim: #000000a6;
    --color-shadow: #00000059;
  }
}

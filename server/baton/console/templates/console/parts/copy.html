<div class="field">
  <span class="label">{{ label }}</span>
  <div class="copy-box" role="group" aria-label="{{ label }}"><code>{{ value }}</code><button class="button" type="button" data-copy="{{ value }}" aria-live="polite">Copy</button></div>
</div>

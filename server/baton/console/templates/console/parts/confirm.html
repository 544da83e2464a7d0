{% load console %}
<button class="button danger {{ button_class }}" type="button" popovertarget="confirm-{{ row_id }}">{{ label }}</button>
<div id="confirm-{{ row_id }}" class="card dialog" role="alertdialog" aria-label="{{ question }}" popover>
  <div class="card-body"><h2>{{ question }}</h2><p class="muted">{{ consequence }}</p></div>
  <div class="card-footer">
    <button class="button" type="button" popovertarget="confirm-{{ row_id }}" popovertargetaction="hide" autofocus>Cancel</button>
    {% include "console/parts/action.html" with tone="primary danger" %}
  </div>
</div>

<dialog id="confirm-{{ row_id }}" class="card dialog" role="alertdialog" aria-label="{{ question }}" aria-describedby="consequence-{{ row_id }}">
  <div class="card-body"><h2>{{ question }}</h2><p id="consequence-{{ row_id }}" class="muted">{{ consequence }}</p></div>
  <div class="card-footer">
    <form class="action" method="dialog"><button class="button" autofocus>Cancel</button></form>
    {% include "console/parts/action.html" with tone="primary danger" %}
  </div>
</dialog>

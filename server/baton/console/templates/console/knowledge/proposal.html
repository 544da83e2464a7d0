{% extends "console/layouts/form.html" %}
{% block back %}{% include "console/parts/back.html" with url_name="proposals" label="Proposals" %}{% endblock %}
{% block description %}From {{ view.proposal.proposed_by.display_name }}. Other customers will get this answer, so remove anything personal.{% endblock %}
{% block form_header %}
<div class="card-header field"><span class="label">The customer asked</span><p class="bubble">{{ view.proposal.draft.question }}</p></div>
{% endblock %}
{% block buttons %}
{% include "console/parts/confirm_button.html" with row_id=view.proposal.id label="Dismiss" %}
<button class="button primary">Accept</button>
{% endblock %}
{% block after_form %}{% include "console/parts/confirmation.html" with url_name="proposal-dismiss" row_id=view.proposal.id label="Dismiss" question="Dismiss this proposal?" consequence="The assistant will not learn this answer." %}{% endblock %}

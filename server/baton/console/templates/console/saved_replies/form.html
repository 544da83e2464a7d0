{% extends "console/layouts/form.html" %}
{% block back %}{% include "console/parts/back.html" with url_name="saved-replies" label="Saved replies" %}{% endblock %}
{% block description %}Everyone on the team can use it.{% endblock %}
{% block buttons %}
{% if view.reply %}{% include "console/parts/confirm_button.html" with row_id=view.reply.id label="Delete" %}{% endif %}
<button class="button primary">Save reply</button>
{% endblock %}
{% block after_form %}{% if view.reply %}{% include "console/parts/confirmation.html" with url_name="saved-reply-delete" row_id=view.reply.id label="Delete" question="Delete this saved reply?" consequence="It is removed for the whole team. This can’t be undone." %}{% endif %}{% endblock %}

{% extends "console/layouts/form.html" %}
{% block back %}{% include "console/parts/back.html" with url_name="knowledge" label="Knowledge" %}{% endblock %}
{% block description %}The assistant uses it from the next message on.{% endblock %}
{% block buttons %}
{% if view.entry %}{% include "console/parts/confirm_button.html" with row_id=view.entry.id label="Delete" %}{% endif %}
<button class="button primary">Save entry</button>
{% endblock %}
{% block after_form %}{% if view.entry %}{% include "console/parts/confirmation.html" with url_name="entry-delete" row_id=view.entry.id label="Delete" question="Delete this entry?" consequence="What the assistant learned for it is deleted too. This can’t be undone." %}{% endif %}{% endblock %}

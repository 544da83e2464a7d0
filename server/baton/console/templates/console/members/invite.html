{% extends "console/layouts/form.html" %}
{% block back %}{% include "console/parts/back.html" with url_name="members" label="Members" %}{% endblock %}
{% block description %}They get an e-mail with the server address for the app, and sign in with a code.{% endblock %}
{% block buttons %}<button class="button primary">Send invitation</button>{% endblock %}

{% extends "console/layouts/form.html" %}
{% block back %}{% include "console/parts/back.html" with url_name="channels" label="Channels" %}{% endblock %}
{% block description %}Next you choose its sites, greeting and colour, and get the line to paste into your website.{% endblock %}
{% block buttons %}<button class="button primary">Continue</button>{% endblock %}

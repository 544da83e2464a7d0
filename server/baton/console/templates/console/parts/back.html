{% load console %}<a class="back-link" href="{% console_url url_name %}">{% icon "chevron-left" %}{{ label }}</a>

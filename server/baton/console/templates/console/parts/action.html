{% load console %}<form class="action" method="post" action="{% console_url url_name row_id %}">{% csrf_token %}<button class="button {{ tone }}">{{ label }}</button></form>

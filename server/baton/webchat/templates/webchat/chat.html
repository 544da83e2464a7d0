{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ widget.organization_name }}</title>
    <link rel="stylesheet" href="{% static 'baton/tokens.css' %}" />
    <link rel="stylesheet" href="{% static 'widget/chat.css' %}" />
    {{ widget|json_script:"widget" }}
    <script defer src="{% static 'widget/chat.js' %}"></script>
  </head>
  <body></body>
</html>

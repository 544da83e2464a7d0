{% extends "console/layouts/document.html" %}
{% load console %}
{% block body %}
<a class="skip-link button primary" href="#main">Skip to content</a>
<header class="top-bar">
  <button class="button quiet" popovertarget="sidebar" aria-label="Menu">{% icon "menu" %}</button>
  <strong class="truncate">{{ organization.name }}</strong>
</header>
<nav id="sidebar" class="sidebar" aria-label="Console" popover>
  <a class="sidebar-identity" href="{% url 'console:organizations' %}" title="Switch organization">
    {% include "console/parts/logo.html" %}
    <span class="grow"><strong>{{ organization.name }}</strong><small>Baton console</small></span>
    {% icon "unfold-more-horizontal" %}
  </a>
  <div class="grow">
    {% regroup navigation_items by group as groups %}
    {% for group in groups %}
    {% if group.grouper %}<p class="sidebar-heading">{{ group.grouper }}</p>{% endif %}
    {% for item in group.list %}
    <a class="sidebar-link" href="{% console_url item.url_name %}"{% if item.url_name == view.section %} aria-current="page"{% endif %}>{% icon item.icon %}{{ item.label }}</a>
    {% endfor %}
    {% endfor %}
  </div>
  <form class="sidebar-identity" method="post" action="{% url 'console:sign-out' %}">
    {% csrf_token %}
    <span class="avatar" aria-hidden="true">{{ member.display_name|initials }}</span>
    <span class="grow"><strong class="excerpt">{{ member.display_name }}</strong><small>{{ member.get_role_display }}</small></span>
    <button class="button quiet" aria-label="Sign out" title="Sign out">{% icon "logout" %}</button>
  </form>
</nav>
<main id="main" class="page">
  <div class="page-content">
    <header class="page-header">
      <div>
        {% block back %}{% endblock %}
        <h1>{{ title }}</h1>
        <p class="muted">{% block description %}{% endblock %}</p>
      </div>
      <div class="cluster">{% block actions %}{% endblock %}</div>
    </header>
    {% block tabs %}{% endblock %}
    {% include "console/parts/messages.html" %}
    {% block content %}{% endblock %}
  </div>
</main>
{% endblock %}

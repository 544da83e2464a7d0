{% load console %}
<form class="search" role="search">
  {% icon "magnify" %}
  <input type="search" name="q" value="{{ query }}" maxlength="200" placeholder="{{ label }}" aria-label="{{ label }}" />
</form>

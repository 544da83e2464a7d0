<section aria-labelledby="visitor-title">
  <h2 id="visitor-title">Web visitor</h2>
  <p>
    Chat here, or through the widget on the site of
    {% for name, key in logins.WIDGET_KEYS.items() %}<a href="/shop/{{ key }}">{{ name }}</a>{{ "." if loop.last else ", " }}{% endfor %}
  </p>
  <form id="visitor-form">
    <div class="row">
      <label>Widget key <input name="widget_key" list="widget-keys" value="casa-verde" required /></label>
      <label>Visitor name <input name="name" value="Sofía Herrera" /></label>
    </div>
    <datalist id="widget-keys">
      {% for name, key in logins.WIDGET_KEYS.items() %}<option value="{{ key }}">{{ name }}</option>{% endfor %}
    </datalist>
    <ol id="visitor-messages" class="transcript" aria-label="Visitor's messages"></ol>
    <div class="row">
      <label>Visitor message <input name="body" placeholder="Can you deliver on Saturday?" autocomplete="off" required /></label>
      <button>Send as visitor</button>
    </div>
    <p id="visitor-error" class="error" role="alert"></p>
  </form>
  <script type="module" src="/static/visitor.js"></script>
</section>

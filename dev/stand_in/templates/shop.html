<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ shop_name }}</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/design/tokens.css" />
    <link rel="stylesheet" href="/static/page.css" />
    <script async src="{{ server_url }}/static/widget/loader.js" data-widget-key="{{ widget_key }}"></script>
  </head>
  <body>
    <header>
      <h1>{{ shop_name }}</h1>
      <p>A demo website. Its only script is the widget's snippet: ask us anything in the chat.</p>
    </header>
    <main>
      {% for name, price, color in [("Gift card", "From $200", "success"), ("Starter kit", "$890", "warning"), ("Monthly box", "$350 a month", "ai")] %}
      <section>
        <svg viewBox="0 0 48 28" aria-hidden="true" fill="none" stroke-linejoin="round">
          <rect width="48" height="28" rx="1.5" fill="var(--color-{{ color }}-fill)" />
          <path d="M17 11h14v3H17zM18 14v8h12v-8M24 22V11c-8-1-2-8 0 0 2-8 8-1 0 0" stroke="var(--color-{{ color }})" />
        </svg>
        <h2>{{ name }}</h2>
        <p>{{ price }}</p>
      </section>
      {% endfor %}
    </main>
  </body>
</html>

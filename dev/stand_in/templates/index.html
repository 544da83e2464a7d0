<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Baton stand-in</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/design/tokens.css" />
    <link rel="stylesheet" href="/static/page.css" />
  </head>
  <body>
    <header>
      <h1>Baton stand-in</h1>
      <p>Plays the world outside Baton. It forgets everything when it restarts.</p>
    </header>
    <main>
      {% include "whatsapp.html" %}
      {% include "visitor.html" %}
      {% include "mailbox.html" %}
      {% include "push_relay.html" %}
      {% include "member_query.html" %}
    </main>
  </body>
</html>

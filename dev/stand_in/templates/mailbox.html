<section aria-labelledby="mailbox-title">
  <h2 id="mailbox-title">Mailbox</h2>
  <p>Sign-in codes and every other e-mail that the server sends appear here.</p>
  <ol id="emails" class="records"></ol>
  <script type="module" src="/static/mailbox.js"></script>
</section>

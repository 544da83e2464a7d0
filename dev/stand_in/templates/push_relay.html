<section aria-labelledby="push-relay-title">
  <h2 id="push-relay-title">Push relay</h2>
  <p>What the server would send to Apple for each registered iPhone. It names no customer.</p>
  <ol id="push-items" class="records"></ol>
  <script type="module" src="/static/pushRelay.js"></script>
</section>

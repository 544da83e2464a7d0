<section class="card">
  <header class="card-header"><h2>{{ heading }}</h2><small>In your Meta app, open WhatsApp › Configuration and enter these two values.</small></header>
  <div class="card-body stack">
    {% include "console/parts/copy.html" with label="Callback URL" value=webhook_url %}
    {% include "console/parts/copy.html" with label="Verify token" value=verify_token %}
    <p class="muted">Then subscribe to <code>messages</code>, <code>message_template_status_update</code> and <code>account_update</code>. Add <code>smb_message_echoes</code> if the number is also used in the WhatsApp Business app.</p>
  </div>
</section>

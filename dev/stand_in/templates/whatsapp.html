<section aria-labelledby="whatsapp-title">
  <h2 id="whatsapp-title">WhatsApp customer</h2>
  <form id="whatsapp-form">
    <label>Business phone number id <input name="phone_number_id" list="phone-number-ids" value="{{ phone_number_ids.values() | first }}" required /></label>
    <datalist id="phone-number-ids">
      {% for name, number_id in phone_number_ids.items() %}<option value="{{ number_id }}">{{ name }}</option>{% endfor %}
    </datalist>
    <div class="row">
      <label>Phone digits or user id <input name="customer" value="5215555500188" required /></label>
      <label>Profile name <input name="name" value="Diego Marín" /></label>
    </div>
    <ol id="whatsapp-messages" class="transcript" aria-label="WhatsApp messages"></ol>
    <div class="row">
      <label>Type <select name="type">{% for name in whatsapp_item_names %}<option value="{{ name }}">{{ name | replace("_", " ") | capitalize }}</option>{% endfor %}</select></label>
      <label>Refers to <select name="target_id"><option value="">Nothing</option></select></label>
      <label>Hours ago <input name="hours_ago" type="number" min="0" step="any" value="0" required /></label>
    </div>
    <label>Text, caption, emoji or new number <input name="text" autocomplete="off" /></label>
    <div class="row">
      <button>Send as customer</button>
      <button id="whatsapp-read" type="button">Read replies</button>
    </div>
    <p id="whatsapp-error" class="error" role="alert"></p>
  </form>
  <form id="whatsapp-failure-form">
    <div class="row">
      <label>Graph API call <select name="call"><option value="messages">Send a message</option><option value="media">Fetch or upload media</option></select></label>
      <label>Times <input name="count" type="number" min="0" max="10000" value="1" required /></label>
    </div>
    <div class="row">
      <label>Failure
        <select name="failure">
          <option value="190">Expired token (190)</option>
          <option value="130429">Rate limit (130429)</option>
          <option value="131016">Outage (131016)</option>
          <option value="131042">Billing problem (131042)</option>
          <option value="http_503">HTTP 503 with no error code</option>
          <option value="lost_response">Message sent, response lost</option>
          <option value="undeliverable">Message accepted, then undeliverable</option>
        </select>
      </label>
      <button>Fail next calls</button>
    </div>
    <p id="whatsapp-failure-status" role="status"></p>
  </form>
  <script type="module" src="/static/whatsapp.js"></script>
</section>

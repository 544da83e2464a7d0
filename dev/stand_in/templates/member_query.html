<section aria-labelledby="query-title">
  <h2 id="query-title">Query as a member</h2>
  <form id="query-form">
    <label>Member's e-mail <input name="email" list="member-emails" value="dan@example.com" required /></label>
    <datalist id="member-emails">
      {% for email, description in logins.LOGINS.items() %}<option value="{{ email }}">{{ description }}</option>{% endfor %}
    </datalist>
    <label>Organization id <input name="org_id" placeholder="The member's first organization" /></label>
    <div class="row">
      <label>Path <input name="path" value="/customers" required /></label>
      <button>Run query</button>
    </div>
  </form>
  <pre id="query-result" role="status"></pre>
  <script type="module" src="/static/memberQuery.js"></script>
</section>

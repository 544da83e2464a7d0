from django.db import migrations

from baton.organizations.isolation import IsolateModel

UNPROCESSED_EVENTS_SQL = """
CREATE FUNCTION list_org_ids_with_unprocessed_events() RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT org_id FROM events_eventcounter AS counter
    LEFT JOIN notifications_notificationcursor USING (org_id)
    WHERE counter.latest_sequence > coalesce(event_sequence, 0)
$$;

REVOKE ALL ON FUNCTION list_org_ids_with_unprocessed_events FROM PUBLIC;
"""

# A device serves all of its user's organizations, so the organization policy does not fit. The
# policy of organizations_membership limits member_devices to the current organization.
POLICIES_SQL = """
ALTER TABLE notifications_devicetoken ENABLE ROW LEVEL SECURITY;

CREATE POLICY own_devices ON notifications_devicetoken USING (session_id IN (
    SELECT id FROM accounts_sessiontoken WHERE user_id = get_current_user_id()
));

CREATE POLICY member_devices ON notifications_devicetoken
    USING (current_setting('baton.actor', true) = 'system' AND session_id IN (
        SELECT session.id FROM accounts_sessiontoken AS session
        JOIN organizations_membership USING (user_id)
        WHERE active
    ));
"""

# Sessions are deleted outside any context, where Django's own cascade sees no device token.
CASCADE_SQL = """
ALTER TABLE notifications_devicetoken
    ADD FOREIGN KEY (session_id) REFERENCES accounts_sessiontoken ON DELETE CASCADE,
    ADD FOREIGN KEY (active_org_id) REFERENCES organizations_organization ON DELETE CASCADE;
"""

RELEASE_SQL = """
CREATE FUNCTION release_device_token(device_token text, new_session_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    DELETE FROM notifications_devicetoken
    WHERE token = device_token AND session_id <> new_session_id
$$;

REVOKE ALL ON FUNCTION release_device_token FROM PUBLIC;
"""


class Migration(migrations.Migration):
    dependencies = [
        ("conversations", "0002_isolation"),
        ("events", "0002_isolation"),
        ("notifications", "0001_initial"),
    ]

    operations = [
        IsolateModel("Notification"),
        IsolateModel("NotificationCursor"),
        IsolateModel("ThreadPresence"),
        migrations.RunSQL([UNPROCESSED_EVENTS_SQL, POLICIES_SQL, CASCADE_SQL, RELEASE_SQL]),
    ]

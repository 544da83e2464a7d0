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
        migrations.RunSQL([UNPROCESSED_EVENTS_SQL]),
    ]

from django.db import migrations

from baton.organizations.isolation import IsolateModel

# One round trip, because all of an organization's writers wait on the counter's lock until commit.
# Deferred foreign keys are checked first: checking them under that lock can deadlock.
APPEND_EVENTS_SQL = """
CREATE FUNCTION append_events(
    event_org_id uuid, event_types text[], row_ids uuid[], recorded_at timestamptz
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    event_count integer := cardinality(row_ids);
BEGIN
    SET CONSTRAINTS ALL IMMEDIATE;
    SET CONSTRAINTS ALL DEFERRED;
    WITH counter AS (
        INSERT INTO events_eventcounter AS existing (org_id, latest_sequence)
        VALUES (event_org_id, event_count)
        ON CONFLICT (org_id) DO UPDATE SET latest_sequence = existing.latest_sequence + event_count
        RETURNING latest_sequence - event_count AS previous_sequence
    )
    INSERT INTO events_event (org_id, sequence, type, row_id, created_at)
    SELECT event_org_id, previous_sequence + ordinality, type, row_id, recorded_at
    FROM counter, unnest(event_types, row_ids) WITH ORDINALITY AS event (type, row_id);
END
$$;
"""


class Migration(migrations.Migration):
    dependencies = [("events", "0001_initial"), ("organizations", "0002_isolation")]

    operations = [
        IsolateModel("Event"),
        IsolateModel("EventCounter"),
        migrations.RunSQL([APPEND_EVENTS_SQL]),
    ]

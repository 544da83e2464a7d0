from django.db import migrations

from baton.organizations.isolation import IsolateModel

FIND_CHANNEL_SQL = """
CREATE FUNCTION find_channel_org_id(channel_kind text, channel_external_id text) RETURNS uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT org_id FROM conversations_channel
    WHERE kind = channel_kind AND external_id = channel_external_id
$$;

REVOKE ALL ON FUNCTION find_channel_org_id FROM PUBLIC;
"""

# These columns are correlated. Assuming that they are not, the planner expects too few rows for
# some Inbox filters, and sorts every match instead of reading one page from an index.
FILTER_STATISTICS_SQL = """
CREATE STATISTICS conversation_filters (mcv)
    ON status, mode, has_pending_draft, (assignee_id IS NULL) FROM conversations_conversation
"""


class Migration(migrations.Migration):
    dependencies = [("conversations", "0001_initial"), ("organizations", "0002_isolation")]

    operations = [
        IsolateModel("Channel"),
        IsolateModel("Conversation"),
        IsolateModel("AiDraft"),
        IsolateModel("Message"),
        IsolateModel("ModeChange"),
        migrations.RunSQL([FIND_CHANNEL_SQL, FILTER_STATISTICS_SQL]),
    ]

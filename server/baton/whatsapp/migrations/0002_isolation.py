from django.db import migrations

from baton.organizations.isolation import IsolateModel

# A webhook names a number or an account, and no organization. PL/pgSQL caches the query's plan.
FIND_CHANNELS_SQL = """
CREATE FUNCTION find_whatsapp_channels(phone_number_id text, account_id text)
RETURNS TABLE (found_org_id uuid, found_channel_id uuid, fingerprint bigint)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY
    SELECT number.org_id, channel.id, hashtextextended(number::text || channel::text, 0)
    FROM whatsapp_businessnumber number
    JOIN conversations_channel channel ON channel.id = number.channel_id
    WHERE number.waba_id = account_id OR number.channel_id = (
        SELECT id FROM conversations_channel WHERE kind = 'whatsapp' AND external_id = phone_number_id
    );
END
$$;

REVOKE ALL ON FUNCTION find_whatsapp_channels FROM PUBLIC;
"""


class Migration(migrations.Migration):
    dependencies = [("whatsapp", "0001_initial"), ("organizations", "0002_isolation")]

    operations = [
        IsolateModel("BusinessNumber"),
        IsolateModel("CustomerAlias"),
        IsolateModel("MediaDownload"),
        IsolateModel("MessageTemplate"),
        IsolateModel("PendingUpdate"),
        IsolateModel("ReadReceipt"),
        migrations.RunSQL([FIND_CHANNELS_SQL]),
    ]

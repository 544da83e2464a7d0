from django.db import migrations

from baton.organizations.isolation import IsolateModel

# SECURITY DEFINER functions run as the tables' owner, whom no policy binds. Each returns only ids.
FUNCTIONS_SQL = """
CREATE FUNCTION get_current_user_id() RETURNS uuid
LANGUAGE sql STABLE AS $$
    SELECT nullif(nullif(current_setting('baton.actor', true), ''), 'system')::uuid
$$;

CREATE FUNCTION get_current_org_id() RETURNS uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    requested_org_id uuid := nullif(current_setting('baton.org_id', true), '')::uuid;
BEGIN
    IF current_setting('baton.actor', true) = 'system' THEN
        RETURN requested_org_id;
    END IF;
    RETURN (
        SELECT org_id FROM organizations_membership
        WHERE org_id = requested_org_id AND user_id = get_current_user_id() AND active
    );
END
$$;

CREATE FUNCTION list_organization_ids() RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT id FROM organizations_organization
$$;

CREATE FUNCTION list_overdue_work(
    work_table regclass, id_column name, due_column name, due_before timestamptz
) RETURNS TABLE (work_org_id uuid, work_id uuid)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY EXECUTE format(
        'SELECT org_id, %2$I FROM %1$s WHERE %3$I < $1 GROUP BY 1, 2 ORDER BY min(%3$I) LIMIT 500',
        work_table, id_column, due_column
    ) USING due_before;
END
$$;

REVOKE ALL ON FUNCTION get_current_org_id, list_organization_ids, list_overdue_work FROM PUBLIC;
"""

# The own_* policies serve the organization picker, and apply only while no organization is set.
POLICIES_SQL = """
ALTER TABLE organizations_organization ENABLE ROW LEVEL SECURITY;

CREATE POLICY organization_isolation ON organizations_organization
    USING (coalesce(id = (SELECT get_current_org_id()), false));

CREATE POLICY own_memberships ON organizations_membership FOR SELECT
    USING (current_setting('baton.org_id', true) = '' AND user_id = get_current_user_id() AND active);

CREATE POLICY own_organizations ON organizations_organization FOR SELECT
    USING (current_setting('baton.org_id', true) = '' AND id IN (SELECT org_id FROM organizations_membership));
"""


class Migration(migrations.Migration):
    dependencies = [("organizations", "0001_initial")]

    operations = [
        migrations.RunSQL([FUNCTIONS_SQL]),
        IsolateModel("Membership"),
        migrations.RunSQL([POLICIES_SQL]),
    ]

import pytest
from django.apps import apps
from django.core.exceptions import ImproperlyConfigured
from django.db import IntegrityError, ProgrammingError, connection, transaction

from baton.common.database.roles import assume_login_role
from baton.organizations.context import open_context, open_system_context, open_user_context
from baton.organizations.isolation import list_organization_references, verify_row_level_security
from tests.factories import CustomerFactory, MembershipFactory


@pytest.fixture
def own_customer(organization):
    return CustomerFactory()


@pytest.fixture
def foreign_customer(other_organization):
    return CustomerFactory(org=other_organization)


def execute_sql(sql, *params):
    """Return the first column of the result."""
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(sql, params)
        values = [row[0] for row in cursor.fetchall()]
        connection.check_constraints()
    return values


def select_customer_ids():
    return execute_sql("SELECT id FROM customers_customer")


def test_raw_select_returns_only_current_organization(agent, own_customer, foreign_customer):
    with open_user_context(agent.user_id, agent.org_id):
        assert select_customer_ids() == [own_customer.id]


@pytest.mark.parametrize(
    "statement", ["UPDATE customers_customer SET name = ''", "DELETE FROM customers_customer"]
)
def test_raw_write_skips_other_organization(agent, own_customer, foreign_customer, statement):
    with open_user_context(agent.user_id, agent.org_id):
        assert execute_sql(f"{statement} RETURNING id") == [own_customer.id]


def test_raw_insert_into_other_organization_is_rejected(organization, other_organization):
    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_sql(
            "INSERT INTO events_eventcounter (org_id, latest_sequence) VALUES (%s, 0) RETURNING 1",
            other_organization.id,
        )


def test_row_cannot_move_to_other_organization(own_customer, other_organization):
    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_sql("UPDATE customers_customer SET org_id = %s RETURNING 1", other_organization.id)


def test_foreign_key_cannot_cross_organizations(conversation, foreign_customer):
    with pytest.raises(IntegrityError, match="org_fk"):
        execute_sql(
            "UPDATE conversations_conversation SET customer_id = %s RETURNING 1",
            foreign_customer.id,
        )


def test_query_without_context_sees_nothing(own_customer):
    with open_context(org_id=None, actor=""):
        assert select_customer_ids() == []


def test_non_member_sees_nothing(agent, foreign_customer):
    with open_user_context(agent.user_id, foreign_customer.org_id):
        assert select_customer_ids() == []


def test_inactive_member_sees_nothing(own_customer):
    member = MembershipFactory(active=False)

    with open_user_context(member.user_id, member.org_id):
        assert select_customer_ids() == []


def test_member_of_two_organizations_sees_only_the_active_one(agent, other_organization):
    MembershipFactory(org=other_organization, user=agent.user)

    with open_user_context(agent.user_id, agent.org_id):
        assert execute_sql("SELECT id FROM organizations_membership") == [agent.id]


def test_nested_context_restores_outer_context(own_customer, foreign_customer):
    with open_system_context(foreign_customer.org_id):
        pass

    assert select_customer_ids() == [own_customer.id]


def test_every_table_with_org_id_has_policy(db):
    unprotected_tables = execute_sql("""
        SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
        WHERE relkind = 'r' AND attname = 'org_id' AND NOT (relrowsecurity AND EXISTS (
            SELECT FROM pg_policy
            WHERE polrelid = pg_class.oid AND polname = 'organization_isolation'
        ))
    """)

    assert unprotected_tables == []


def test_every_reference_between_organization_tables_has_composite_key(db):
    expected_keys = {
        f"{model._meta.db_table}.{column}"
        for model in apps.get_models()
        for column, _ in list_organization_references(model)
    }

    composite_keys = execute_sql("""
        SELECT conrelid::regclass || '.' || attname FROM pg_constraint
        JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
        WHERE contype = 'f' AND cardinality(conkey) = 2
    """)

    assert set(composite_keys) == expected_keys


def test_every_definer_function_is_private_with_fixed_search_path(db):
    unsafe_functions = execute_sql("""
        SELECT proname FROM pg_proc WHERE prosecdef AND (
            has_function_privilege('public', oid, 'execute')
            OR strpos(coalesce(proconfig::text, ''), 'search_path') = 0
        )
    """)

    assert unsafe_functions == []


@pytest.mark.django_db(transaction=True)
def test_startup_check_rejects_role_that_bypasses_policies():
    with assume_login_role(), pytest.raises(ImproperlyConfigured):
        verify_row_level_security()


def test_prepared_statement_follows_current_organization(own_customer, foreign_customer):
    # PostgreSQL caches a generic plan after five executions.
    sql = "SELECT id FROM customers_customer WHERE revision = %s"
    for _ in range(10):
        execute_sql(sql, 1)

    with open_system_context(foreign_customer.org_id):
        assert execute_sql(sql, 1) == [foreign_customer.id]

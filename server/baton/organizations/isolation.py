"""Row-level security: the migration operation that installs it, and the start-up check."""

from django.core.exceptions import ImproperlyConfigured
from django.db import connection, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.backends.utils import truncate_name
from django.db.migrations.operations.base import Operation
from django.db.migrations.state import ProjectState

MAX_IDENTIFIER_LENGTH = 63


class IsolateModel(Operation):
    """Restrict a table to the current organization, and its foreign keys to the same one.

    Repeat the operation after adding a foreign key to the model.
    """

    reversible = False

    def __init__(self, model_name: str) -> None:
        self.model_name = model_name

    def describe(self) -> str:
        return f"Isolate {self.model_name} by organization"

    def state_forwards(self, app_label: str, state: ProjectState) -> None:
        """Policies and composite keys are not part of Django's model state."""

    def database_forwards(
        self,
        app_label: str,
        schema_editor: BaseDatabaseSchemaEditor,
        from_state: ProjectState,
        to_state: ProjectState,
    ) -> None:
        model = to_state.apps.get_model(app_label, self.model_name)
        table = model._meta.db_table
        schema_editor.execute(_build_policy_sql(table))
        for column, parent_table in list_organization_references(model):
            schema_editor.execute(_build_composite_key_sql(table, column, parent_table))


def list_organization_references(model: type[models.Model]) -> list[tuple[str, str]]:
    """Return (column, parent table) for each foreign key to a table that has `org_id`."""
    return [
        (field.attname, field.related_model._meta.db_table)
        for field in model._meta.fields
        if isinstance(field, models.ForeignKey) and hasattr(field.related_model, "org_id")
    ]


def verify_row_level_security() -> None:
    """Raise ImproperlyConfigured if policies do not bind this process's connections."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT row_security_active('organizations_membership'), current_user")
        is_active, role = cursor.fetchone()
    if not is_active:
        raise ImproperlyConfigured(
            f"Row-level security does not apply to database role {role!r}. DATABASE_URL must "
            "connect directly to PostgreSQL: a pooler that drops connection options disables it."
        )


def _build_policy_sql(table: str) -> str:
    # Without coalesce, the planner multiplies this condition's selectivity with that of the
    # query's own org_id filter, underestimates row counts, and chooses slow joins.
    return f"""
        ALTER TABLE {table} ENABLE ROW LEVEL SECURITY;
        DROP POLICY IF EXISTS organization_isolation ON {table};
        CREATE POLICY organization_isolation ON {table}
            USING (coalesce(org_id = (SELECT get_current_org_id()), false));
    """


def _build_composite_key_sql(table: str, column: str, parent_table: str) -> str:
    # Foreign key checks ignore policies, so a plain key would accept another organization's id.
    index = truncate_name(f"{parent_table}_id_org", MAX_IDENTIFIER_LENGTH)
    constraint = truncate_name(f"{table}_{column}_org_fk", MAX_IDENTIFIER_LENGTH)
    return f"""
        CREATE UNIQUE INDEX IF NOT EXISTS {index} ON {parent_table} (id, org_id);
        ALTER TABLE {table} DROP CONSTRAINT IF EXISTS {constraint};
        ALTER TABLE {table} ADD CONSTRAINT {constraint} FOREIGN KEY ({column}, org_id)
            REFERENCES {parent_table} (id, org_id) DEFERRABLE INITIALLY DEFERRED;
    """

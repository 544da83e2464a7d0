"""Replaces the command that Django runs after each transactional test."""

from django.core.management.commands import flush
from django.db import connection, transaction

from baton.common.database.roles import assume_login_role


class Command(flush.Command):
    help = "Delete every row. TRUNCATE would recreate the file of each table and index."

    def handle(self, **options):
        tables = connection.introspection.django_table_names(only_existing=True)
        with assume_login_role(), transaction.atomic(), connection.cursor() as cursor:
            for table in sorted(tables):
                cursor.execute(f"DELETE FROM {connection.ops.quote_name(table)}")

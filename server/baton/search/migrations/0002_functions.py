from pathlib import Path

from django.db import migrations

from baton.organizations.isolation import IsolateModel

SQL_DIRECTORY = Path(__file__).parent / "sql"


class Migration(migrations.Migration):
    dependencies = [
        ("search", "0001_initial"),
        ("common", "0002_text_matching"),
        ("organizations", "0002_isolation"),
    ]

    operations = [
        IsolateModel("CustomerDocument"),
        IsolateModel("MessageDocument"),
        migrations.RunSQL([(SQL_DIRECTORY / "0002_documents.sql").read_text("utf-8")]),
        migrations.RunSQL([(SQL_DIRECTORY / "0002_queries.sql").read_text("utf-8")]),
    ]

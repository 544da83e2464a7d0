from pathlib import Path

from django.db import migrations

SQL_PATH = Path(__file__).parent / "sql" / "0002_text_matching.sql"


class Migration(migrations.Migration):
    dependencies = [("common", "0001_initial")]

    operations = [migrations.RunSQL([SQL_PATH.read_text("utf-8")])]

from django.db import migrations

from baton.organizations.isolation import IsolateModel


class Migration(migrations.Migration):
    dependencies = [("notes", "0001_initial"), ("organizations", "0002_isolation")]

    operations = [IsolateModel("Note")]

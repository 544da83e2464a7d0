from django.db import migrations

from baton.organizations.isolation import IsolateModel


class Migration(migrations.Migration):
    dependencies = [("webchat", "0001_initial"), ("organizations", "0002_isolation")]

    operations = [
        IsolateModel("Visitor"),
        IsolateModel("WidgetSettings"),
    ]

from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("customers", "0003_search_text"),
        ("leads", "0002_isolation"),
        ("organizations", "0002_isolation"),
    ]

    operations = [
        migrations.AddField(
            model_name="lead",
            name="client_id",
            field=models.UUIDField(help_text="The idempotency key of its creation", null=True),
        ),
        migrations.AddConstraint(
            model_name="lead",
            constraint=models.UniqueConstraint(
                fields=("org", "client_id"), name="lead_unique_client_id"
            ),
        ),
    ]

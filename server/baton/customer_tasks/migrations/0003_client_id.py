from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("customer_tasks", "0002_isolation"),
        ("customers", "0003_search_text"),
        ("organizations", "0002_isolation"),
    ]

    operations = [
        migrations.AddField(
            model_name="task",
            name="client_id",
            field=models.UUIDField(help_text="The idempotency key of its creation", null=True),
        ),
        migrations.AddConstraint(
            model_name="task",
            constraint=models.UniqueConstraint(
                fields=("org", "client_id"), name="task_unique_client_id"
            ),
        ),
    ]

from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("conversations", "0004_message_content"),
        ("customers", "0003_search_text"),
        ("notes", "0002_isolation"),
        ("organizations", "0002_isolation"),
    ]

    operations = [
        migrations.AddField(
            model_name="note",
            name="client_id",
            field=models.UUIDField(help_text="The idempotency key of its creation", null=True),
        ),
        migrations.AddConstraint(
            model_name="note",
            constraint=models.UniqueConstraint(
                fields=("org", "client_id"), name="note_unique_client_id"
            ),
        ),
    ]

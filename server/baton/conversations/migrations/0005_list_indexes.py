from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("conversations", "0004_message_content"),
        ("customers", "0003_search_text"),
        ("organizations", "0002_isolation"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="conversation",
            name="conversation_open",
        ),
        migrations.RemoveIndex(
            model_name="conversation",
            name="conversation_by_assignee",
        ),
        migrations.RemoveIndex(
            model_name="conversation",
            name="conversation_pending_draft",
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(
                fields=["org", "status", "last_message_at", "id", "mode"],
                name="conversation_by_status",
            ),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(
                condition=models.Q(("assignee__isnull", False)),
                fields=["assignee", "status", "last_message_at", "id", "mode"],
                name="conversation_assigned",
            ),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(
                condition=models.Q(("assignee__isnull", True)),
                fields=["org", "status", "mode", "last_message_at", "id"],
                name="conversation_unassigned",
            ),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(
                condition=models.Q(("has_pending_draft", True)),
                fields=["org", "status", "last_message_at", "id", "mode"],
                name="conversation_pending_draft",
            ),
        ),
    ]

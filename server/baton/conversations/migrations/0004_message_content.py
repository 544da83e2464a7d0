import django.db.models.deletion
from django.db import migrations, models

from baton.organizations.isolation import IsolateModel


class Migration(migrations.Migration):
    dependencies = [
        ("attachments", "0003_media_and_cleanup"),
        ("conversations", "0003_draft_review_details"),
        ("organizations", "0002_isolation"),
    ]

    operations = [
        migrations.AddField(
            model_name="conversation",
            name="last_message_duration_ms",
            field=models.PositiveIntegerField(null=True),
        ),
        migrations.AddField(
            model_name="conversation",
            name="last_message_failed",
            field=models.BooleanField(db_default=False, default=False),
        ),
        migrations.AddField(
            model_name="message",
            name="content",
            field=models.JSONField(
                db_default={}, default=dict, help_text="MessageContentSerializer"
            ),
        ),
        migrations.AddField(
            model_name="message",
            name="edited_at",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="message",
            name="failure_detail",
            field=models.TextField(help_text="The provider's own explanation", null=True),
        ),
        migrations.AddField(
            model_name="message",
            name="media_state",
            field=models.CharField(help_text="A MediaState", max_length=16, null=True),
        ),
        migrations.AddField(
            model_name="message",
            name="quoted_message",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="+",
                to="conversations.message",
            ),
        ),
        migrations.AddField(
            model_name="message",
            name="reactions",
            field=models.JSONField(
                db_default={}, default=dict, help_text="{direction: {emoji, at}}"
            ),
        ),
        migrations.AddIndex(
            model_name="message",
            index=models.Index(
                condition=models.Q(("quoted_message__isnull", False)),
                fields=["quoted_message"],
                name="message_by_quotation",
            ),
        ),
        IsolateModel("Message"),
    ]

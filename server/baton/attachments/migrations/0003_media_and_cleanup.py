import django.db.models.deletion
from django.db import migrations, models

from baton.organizations.isolation import IsolateModel


class Migration(migrations.Migration):
    dependencies = [
        ("attachments", "0002_isolation"),
        ("organizations", "0002_isolation"),
    ]

    operations = [
        migrations.AddField(
            model_name="attachment",
            name="cleanup_due_at",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="attachment",
            name="duration_ms",
            field=models.PositiveIntegerField(null=True),
        ),
        migrations.AddField(
            model_name="attachment",
            name="filename",
            field=models.CharField(max_length=255, null=True),
        ),
        migrations.AddField(
            model_name="attachment",
            name="uploader",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.RESTRICT,
                related_name="+",
                to="organizations.membership",
            ),
        ),
        migrations.AddIndex(
            model_name="attachment",
            index=models.Index(
                condition=models.Q(("cleanup_due_at__isnull", False)),
                fields=["cleanup_due_at"],
                name="attachment_cleanup_due",
            ),
        ),
        IsolateModel("Attachment"),
    ]

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import baton.common.identifiers


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("customers", "0001_initial"),
        ("leads", "0001_initial"),
        ("organizations", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Task",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=baton.common.identifiers.generate_id,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("revision", models.PositiveIntegerField(default=1)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("title", models.CharField(max_length=140)),
                ("due_at", models.DateTimeField(null=True)),
                ("done", models.BooleanField(default=False)),
                ("notification_due_at", models.DateTimeField(null=True)),
                (
                    "client_id",
                    models.UUIDField(help_text="The idempotency key of its creation", null=True),
                ),
                (
                    "assignee",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="organizations.membership",
                    ),
                ),
                (
                    "created_by",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="organizations.membership",
                    ),
                ),
                (
                    "customer",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="customers.customer",
                    ),
                ),
                (
                    "lead",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="leads.lead",
                    ),
                ),
                (
                    "org",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="organizations.organization",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["org", "created_at", "id"], name="task_by_creation"),
                    models.Index(
                        fields=["assignee", "done", "created_at", "id"], name="task_by_assignee"
                    ),
                    models.Index(
                        condition=models.Q(("notification_due_at__isnull", False)),
                        fields=["notification_due_at"],
                        name="task_notification_due",
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("org", "client_id"), name="task_unique_client_id"
                    )
                ],
            },
        ),
    ]

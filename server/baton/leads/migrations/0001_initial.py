import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.db import migrations, models

import baton.common.identifiers


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("common", "0002_text_matching"),
        ("customers", "0001_initial"),
        ("organizations", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Lead",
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
                ("name", models.CharField(max_length=200)),
                ("phone", models.CharField(help_text="E.164", max_length=20, null=True)),
                ("email", models.EmailField(max_length=254, null=True)),
                (
                    "source",
                    models.CharField(
                        choices=[("whatsapp", "Whatsapp"), ("web", "Web"), ("manual", "Manual")],
                        default="manual",
                        max_length=16,
                    ),
                ),
                (
                    "stage",
                    models.CharField(
                        choices=[
                            ("new", "New"),
                            ("contacted", "Contacted"),
                            ("qualified", "Qualified"),
                            ("won", "Won"),
                            ("lost", "Lost"),
                        ],
                        default="new",
                        max_length=16,
                    ),
                ),
                ("value_cents", models.PositiveBigIntegerField(null=True)),
                ("closed_at", models.DateTimeField(null=True)),
                (
                    "stage_before_closing",
                    models.CharField(
                        choices=[
                            ("new", "New"),
                            ("contacted", "Contacted"),
                            ("qualified", "Qualified"),
                            ("won", "Won"),
                            ("lost", "Lost"),
                        ],
                        default="new",
                        max_length=16,
                    ),
                ),
                (
                    "search_text",
                    models.GeneratedField(
                        db_persist=True,
                        expression=models.Func(
                            django.db.models.functions.text.Concat(
                                "name",
                                models.Value(" | "),
                                "phone",
                                models.Value(" | "),
                                "email",
                                output_field=models.TextField(),
                            ),
                            function="normalize_search_text",
                        ),
                        output_field=models.TextField(),
                    ),
                ),
                (
                    "client_id",
                    models.UUIDField(help_text="The idempotency key of its creation", null=True),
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
                    "org",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="organizations.organization",
                    ),
                ),
                (
                    "owner",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="organizations.membership",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["org", "created_at", "id"], name="lead_by_creation"),
                    models.Index(fields=["org", "stage", "created_at", "id"], name="lead_by_stage"),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("org", "client_id"), name="lead_unique_client_id"
                    )
                ],
            },
        ),
    ]

import django.contrib.postgres.fields
import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.db import migrations, models

import baton.common.identifiers


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("common", "0002_text_matching"),
        ("organizations", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Customer",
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
                ("name", models.CharField(blank=True, max_length=200)),
                ("phone", models.CharField(help_text="E.164", max_length=20, null=True)),
                ("email", models.EmailField(max_length=254, null=True)),
                ("wa_id", models.CharField(max_length=32, null=True)),
                ("wa_user_id", models.CharField(max_length=135, null=True)),
                ("web_visitor_id", models.CharField(max_length=36, null=True)),
                (
                    "tags",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=40), default=list, size=None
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
                                models.Value(" | "),
                                "wa_id",
                                output_field=models.TextField(),
                            ),
                            function="normalize_search_text",
                        ),
                        output_field=models.TextField(),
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
                    models.Index(fields=["org", "created_at", "id"], name="customer_by_creation"),
                    models.Index(fields=["org", "phone"], name="customer_by_phone"),
                    models.Index(
                        condition=models.Q(("tags", []), _negated=True),
                        fields=["org"],
                        name="customer_tagged",
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(fields=("org", "wa_id"), name="customer_unique_wa_id"),
                    models.UniqueConstraint(
                        fields=("org", "wa_user_id"), name="customer_unique_wa_user_id"
                    ),
                ],
            },
        ),
    ]

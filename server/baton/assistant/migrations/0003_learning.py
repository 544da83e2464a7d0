import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import baton.common.identifiers
from baton.organizations.isolation import IsolateModel


class Migration(migrations.Migration):
    dependencies = [
        ("assistant", "0002_isolation"),
        ("conversations", "0003_draft_review_details"),
        ("organizations", "0002_isolation"),
    ]

    operations = [
        migrations.AddField(
            model_name="assistantsettings",
            name="instructions",
            field=models.TextField(blank=True),
        ),
        migrations.AddField(
            model_name="assistantsettings",
            name="is_automation_paused",
            field=models.BooleanField(default=False),
        ),
        migrations.AddField(
            model_name="assistantsettings",
            name="model_failing_since",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="assistantsettings",
            name="model_failure",
            field=models.CharField(
                choices=[
                    ("unreachable", "Unreachable"),
                    ("refused", "Refused"),
                    ("invalid_output", "Invalid Output"),
                ],
                help_text="Of the latest model call",
                max_length=16,
                null=True,
            ),
        ),
        migrations.AddField(
            model_name="assistantsettings",
            name="reply_limit",
            field=models.PositiveIntegerField(
                default=10, help_text="Automatic replies per conversation in 24 hours"
            ),
        ),
        migrations.AddField(
            model_name="knowledgeentry",
            name="updated_at",
            field=models.DateTimeField(default=django.utils.timezone.now),
        ),
        migrations.CreateModel(
            name="KnowledgeProposal",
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
                ("answer", models.TextField()),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("accepted", "Accepted"),
                            ("dismissed", "Dismissed"),
                        ],
                        default="pending",
                        max_length=16,
                    ),
                ),
                (
                    "decided_by",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="organizations.membership",
                    ),
                ),
                (
                    "draft",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="proposal",
                        to="conversations.aidraft",
                    ),
                ),
                (
                    "entry",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="assistant.knowledgeentry",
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
                    "proposed_by",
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
                    models.Index(
                        fields=["org", "state", "created_at", "id"], name="proposal_by_state"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="LearnedExample",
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
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("positive", "Positive"),
                            ("negative", "Negative"),
                            ("unanswerable", "Unanswerable"),
                        ],
                        max_length=16,
                    ),
                ),
                ("text", models.TextField()),
                (
                    "draft",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="learned_examples",
                        to="conversations.aidraft",
                    ),
                ),
                (
                    "entry",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="learned_examples",
                        to="assistant.knowledgeentry",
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
                    models.Index(fields=["org", "created_at", "id"], name="example_by_creation")
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            ("kind", "unanswerable"), ("entry__isnull", False), _connector="XOR"
                        ),
                        name="example_entry_matches_kind",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="UnansweredQuestion",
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
                ("text", models.TextField()),
                ("normalized_text", models.TextField()),
                (
                    "conversation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="conversations.conversation",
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
                    models.Index(fields=["org", "created_at"], name="unanswered_by_creation")
                ],
            },
        ),
        IsolateModel("KnowledgeProposal"),
        IsolateModel("LearnedExample"),
        IsolateModel("UnansweredQuestion"),
    ]

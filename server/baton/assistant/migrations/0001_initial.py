import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import baton.common.identifiers

# A generated column needs an immutable function, and array_to_string is not declared as one.
ENTRY_SEARCH_TEXT_SQL = """
CREATE FUNCTION build_entry_search_text(title text, answer text, questions text[]) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN normalize_search_text(array_to_string(ARRAY[title, answer] || questions, ' | '))
"""


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("common", "0002_text_matching"),
        ("conversations", "0001_initial"),
        ("organizations", "0001_initial"),
    ]

    operations = [
        migrations.RunSQL(ENTRY_SEARCH_TEXT_SQL),
        migrations.CreateModel(
            name="KnowledgeEntry",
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
                    "questions",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), default=list, size=None
                    ),
                ),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "search_text",
                    models.GeneratedField(
                        db_persist=True,
                        expression=models.Func(
                            "title",
                            "answer",
                            "questions",
                            function="build_entry_search_text",
                            output_field=models.TextField(),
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
        ),
        migrations.CreateModel(
            name="AssistantSettings",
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
                ("instructions", models.TextField(blank=True)),
                (
                    "fallback_reply",
                    models.TextField(
                        default="Thanks for your message. Someone from our team will reply shortly."
                    ),
                ),
                (
                    "reply_limit",
                    models.PositiveIntegerField(
                        default=10, help_text="Automatic replies per conversation in 24 hours"
                    ),
                ),
                ("is_automation_paused", models.BooleanField(default=False)),
                (
                    "model_failure",
                    models.CharField(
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
                ("model_failing_since", models.DateTimeField(null=True)),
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
                "constraints": [
                    models.UniqueConstraint(fields=("org",), name="assistant_unique_org")
                ],
            },
        ),
        migrations.AddIndex(
            model_name="knowledgeentry",
            index=models.Index(fields=["org", "created_at", "id"], name="entry_by_creation"),
        ),
        migrations.AddIndex(
            model_name="knowledgeproposal",
            index=models.Index(
                fields=["org", "state", "created_at", "id"], name="proposal_by_state"
            ),
        ),
        migrations.AddIndex(
            model_name="learnedexample",
            index=models.Index(fields=["org", "created_at", "id"], name="example_by_creation"),
        ),
        migrations.AddConstraint(
            model_name="learnedexample",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("kind", "unanswerable"), ("entry__isnull", False), _connector="XOR"
                ),
                name="example_entry_matches_kind",
            ),
        ),
        migrations.AddIndex(
            model_name="unansweredquestion",
            index=models.Index(fields=["org", "created_at"], name="unanswered_by_creation"),
        ),
    ]

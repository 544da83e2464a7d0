import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import baton.common.identifiers


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("attachments", "0001_initial"),
        ("customers", "0001_initial"),
        ("organizations", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Channel",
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
                        choices=[("whatsapp", "Whatsapp"), ("web", "Web")], max_length=16
                    ),
                ),
                (
                    "external_id",
                    models.CharField(help_text="phone_number_id, or the widget key", max_length=64),
                ),
                ("label", models.CharField(max_length=100)),
                (
                    "default_mode",
                    models.CharField(
                        choices=[
                            ("training", "Training"),
                            ("automation", "Automation"),
                            ("human", "Human"),
                        ],
                        default="training",
                        max_length=16,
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
            name="Conversation",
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
                    "mode",
                    models.CharField(
                        choices=[
                            ("training", "Training"),
                            ("automation", "Automation"),
                            ("human", "Human"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[("open", "Open"), ("closed", "Closed")],
                        default="open",
                        max_length=16,
                    ),
                ),
                ("unread_count", models.PositiveIntegerField(default=0)),
                ("has_pending_draft", models.BooleanField(default=False)),
                ("handoff_reason", models.CharField(max_length=32, null=True)),
                ("last_message_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("last_customer_message_at", models.DateTimeField(null=True)),
                ("waiting_since", models.DateTimeField(null=True)),
                ("last_message_id", models.UUIDField(null=True)),
                ("last_message_preview", models.CharField(blank=True, max_length=160)),
                ("last_message_kind", models.CharField(default="text", max_length=16)),
                (
                    "last_message_author_kind",
                    models.CharField(
                        choices=[("customer", "Customer"), ("member", "Member"), ("ai", "Ai")],
                        default="customer",
                        max_length=16,
                    ),
                ),
                ("last_message_author_id", models.UUIDField(null=True)),
                ("last_message_duration_ms", models.PositiveIntegerField(null=True)),
                ("last_message_failed", models.BooleanField(db_default=False, default=False)),
                ("draft_due_at", models.DateTimeField(null=True)),
                ("draft_deadline_at", models.DateTimeField(null=True)),
                (
                    "assignee",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="organizations.membership",
                    ),
                ),
                (
                    "channel",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="conversations.channel",
                    ),
                ),
                (
                    "customer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="conversations",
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
            ],
        ),
        migrations.CreateModel(
            name="AiDraft",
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
                ("body", models.TextField()),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("approved", "Approved"),
                            ("edited", "Edited"),
                            ("rejected", "Rejected"),
                            ("expired", "Expired"),
                        ],
                        default="pending",
                        max_length=16,
                    ),
                ),
                (
                    "question",
                    models.TextField(help_text="The customer text that the draft answers"),
                ),
                (
                    "sources",
                    models.JSONField(default=list, help_text="[{id, title}] of knowledge entries"),
                ),
                ("confidence", models.FloatField(default=0)),
                ("is_fallback", models.BooleanField(default=False)),
                (
                    "generator",
                    models.CharField(
                        choices=[("built_in", "Built In"), ("model", "Model")],
                        default="built_in",
                        max_length=16,
                    ),
                ),
                (
                    "unsupported_facts",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(),
                        default=list,
                        help_text="Numbers and links that no source contains",
                        size=None,
                    ),
                ),
                (
                    "rejection_reason",
                    models.CharField(
                        choices=[
                            ("wrong_answer", "Wrong Answer"),
                            ("outdated", "Outdated"),
                            ("wrong_tone", "Wrong Tone"),
                            ("no_reply_needed", "No Reply Needed"),
                        ],
                        max_length=16,
                        null=True,
                    ),
                ),
                ("reviewed_at", models.DateTimeField(null=True)),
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
                    "reviewed_by",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="organizations.membership",
                    ),
                ),
                (
                    "conversation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="drafts",
                        to="conversations.conversation",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Message",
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
                    "direction",
                    models.CharField(
                        choices=[("inbound", "Inbound"), ("outbound", "Outbound")], max_length=16
                    ),
                ),
                (
                    "author_kind",
                    models.CharField(
                        choices=[("customer", "Customer"), ("member", "Member"), ("ai", "Ai")],
                        max_length=16,
                    ),
                ),
                (
                    "kind",
                    models.CharField(default="text", help_text="A MessageKind", max_length=16),
                ),
                ("body", models.TextField(blank=True)),
                (
                    "content",
                    models.JSONField(
                        db_default={}, default=dict, help_text="MessageContentSerializer"
                    ),
                ),
                (
                    "reactions",
                    models.JSONField(
                        db_default={}, default=dict, help_text="{direction: {emoji, at}}"
                    ),
                ),
                ("edited_at", models.DateTimeField(null=True)),
                (
                    "media_state",
                    models.CharField(help_text="A MediaState", max_length=16, null=True),
                ),
                ("client_id", models.CharField(max_length=64, null=True)),
                ("external_id", models.CharField(max_length=512, null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("queued", "Queued"),
                            ("sent", "Sent"),
                            ("delivered", "Delivered"),
                            ("read", "Read"),
                            ("failed", "Failed"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "failure_reason",
                    models.CharField(help_text="A FailureReason", max_length=32, null=True),
                ),
                (
                    "failure_detail",
                    models.TextField(help_text="The provider's own explanation", null=True),
                ),
                ("send_due_at", models.DateTimeField(null=True)),
                ("send_started_at", models.DateTimeField(null=True)),
                ("send_attempt_count", models.PositiveIntegerField(default=0)),
                (
                    "attachment",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="messages",
                        to="attachments.attachment",
                    ),
                ),
                (
                    "author",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="organizations.membership",
                    ),
                ),
                (
                    "channel",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="conversations.channel",
                    ),
                ),
                (
                    "conversation",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="messages",
                        to="conversations.conversation",
                    ),
                ),
                (
                    "draft",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="message",
                        to="conversations.aidraft",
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
                    "quoted_message",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="conversations.message",
                    ),
                ),
                (
                    "reviewed_by",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="organizations.membership",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ModeChange",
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
                    "from_mode",
                    models.CharField(
                        choices=[
                            ("training", "Training"),
                            ("automation", "Automation"),
                            ("human", "Human"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "to_mode",
                    models.CharField(
                        choices=[
                            ("training", "Training"),
                            ("automation", "Automation"),
                            ("human", "Human"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "reason",
                    models.CharField(
                        help_text="A ModeChangeReason or a HandoffReason", max_length=32
                    ),
                ),
                (
                    "by_member",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="organizations.membership",
                    ),
                ),
                (
                    "conversation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="mode_changes",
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
                "abstract": False,
            },
        ),
        migrations.AddConstraint(
            model_name="channel",
            constraint=models.UniqueConstraint(
                fields=("kind", "external_id"), name="channel_unique_address"
            ),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(
                fields=["org", "last_message_at", "id"], name="conversation_by_activity"
            ),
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
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(
                condition=models.Q(("status", "open"), ("waiting_since__isnull", False)),
                fields=["org", "waiting_since", "id"],
                name="conversation_waiting",
            ),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(
                condition=models.Q(("draft_due_at__isnull", False)),
                fields=["draft_due_at"],
                name="conversation_draft_due",
            ),
        ),
        migrations.AddConstraint(
            model_name="conversation",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "open")),
                fields=("customer", "channel"),
                name="conversation_unique_open",
            ),
        ),
        migrations.AddIndex(
            model_name="aidraft",
            index=models.Index(fields=["org", "state", "created_at", "id"], name="draft_by_state"),
        ),
        migrations.AddIndex(
            model_name="aidraft",
            index=models.Index(fields=["org", "reviewed_at"], name="draft_by_review"),
        ),
        migrations.AddConstraint(
            model_name="aidraft",
            constraint=models.UniqueConstraint(
                condition=models.Q(("state", "pending")),
                fields=("conversation",),
                name="draft_unique_pending",
            ),
        ),
        migrations.AddIndex(
            model_name="message",
            index=models.Index(
                fields=["conversation", "created_at", "id"], name="message_by_thread"
            ),
        ),
        migrations.AddIndex(
            model_name="message",
            index=models.Index(fields=["conversation", "id"], name="message_by_arrival"),
        ),
        migrations.AddIndex(
            model_name="message",
            index=models.Index(
                condition=models.Q(("send_due_at__isnull", False)),
                fields=["conversation", "send_due_at"],
                name="message_send_due",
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
        migrations.AddConstraint(
            model_name="message",
            constraint=models.UniqueConstraint(
                condition=models.Q(("author__isnull", False)),
                fields=("author", "client_id"),
                name="message_unique_client_id",
            ),
        ),
        migrations.AddConstraint(
            model_name="message",
            constraint=models.UniqueConstraint(
                fields=("channel", "external_id"), name="message_unique_external_id"
            ),
        ),
    ]

"""Customers' words are kept only in rows that cascade from their conversation, never in entries."""

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Func, Q
from django.utils import timezone
from django.utils.translation import gettext_noop

from baton.assistant.choices import ExampleKind, ModelFailure, ProposalState
from baton.conversations.models import AiDraft, Conversation
from baton.organizations.models import Membership, Record

DEFAULT_FALLBACK_REPLY = gettext_noop(
    "Thanks for your message. Someone from our team will reply shortly."
)
MAX_TITLE_LENGTH = 140
MAX_QUESTION_COUNT = 500
MAX_INSTRUCTIONS_LENGTH = 2000
MAX_REPLY_LIMIT = 100


class KnowledgeEntry(Record):
    """An answer, with examples of the questions that it answers."""

    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    answer = models.TextField()
    questions = ArrayField(models.TextField(), default=list)
    updated_at = models.DateTimeField(default=timezone.now)
    search_text = models.GeneratedField(
        expression=Func(
            "title",
            "answer",
            "questions",
            function="build_entry_search_text",
            output_field=models.TextField(),
        ),
        output_field=models.TextField(),
        db_persist=True,
    )

    class Meta:
        indexes = [models.Index(fields=["org", "created_at", "id"], name="entry_by_creation")]


class LearnedExample(Record):
    """A customer's wording, labelled by the review of the draft that answered it."""

    draft = models.ForeignKey(AiDraft, models.CASCADE, related_name="learned_examples")
    entry = models.ForeignKey(
        KnowledgeEntry, models.CASCADE, null=True, related_name="learned_examples"
    )
    kind = models.CharField(max_length=16, choices=ExampleKind)
    text = models.TextField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(kind=ExampleKind.UNANSWERABLE) ^ Q(entry__isnull=False),
                name="example_entry_matches_kind",
            )
        ]
        indexes = [models.Index(fields=["org", "created_at", "id"], name="example_by_creation")]


class KnowledgeProposal(Record):
    """An answer that a member suggests. The assistant uses it only after it is accepted."""

    draft = models.OneToOneField(AiDraft, models.CASCADE, related_name="proposal")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    answer = models.TextField()
    state = models.CharField(max_length=16, choices=ProposalState, default=ProposalState.PENDING)
    proposed_by = models.ForeignKey(Membership, models.RESTRICT, related_name="+", db_index=False)
    decided_by = models.ForeignKey(
        Membership, models.RESTRICT, null=True, related_name="+", db_index=False
    )
    entry = models.ForeignKey(KnowledgeEntry, models.SET_NULL, null=True, related_name="+")

    class Meta:
        indexes = [
            models.Index(fields=["org", "state", "created_at", "id"], name="proposal_by_state")
        ]


class UnansweredQuestion(Record):
    """A question for which the assistant found no answer."""

    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="+")
    text = models.TextField()
    normalized_text = models.TextField()

    class Meta:
        indexes = [models.Index(fields=["org", "created_at"], name="unanswered_by_creation")]


class AssistantSettings(Record):
    """One row per organization. It has the organization's id, also before it is first saved."""

    instructions = models.TextField(blank=True)
    fallback_reply = models.TextField(default=DEFAULT_FALLBACK_REPLY)
    reply_limit = models.PositiveIntegerField(
        default=10, help_text="Automatic replies per conversation in 24 hours"
    )
    is_automation_paused = models.BooleanField(default=False)
    model_failure = models.CharField(
        max_length=16, choices=ModelFailure, null=True, help_text="Of the latest model call"
    )
    model_failing_since = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["org"], name="assistant_unique_org")]

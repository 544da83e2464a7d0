from rest_framework import serializers

from baton.assistant.choices import ExampleKind, ProposalState
from baton.assistant.models import MAX_TITLE_LENGTH
from baton.common.serializers import Serializer
from baton.conversations.models import MAX_BODY_LENGTH
from baton.organizations.serializers import RecordSerializer


class LearnedExampleSerializer(RecordSerializer):
    draft_id = serializers.UUIDField()
    customer_id = serializers.UUIDField()
    entry_id = serializers.UUIDField(allow_null=True)
    entry_title = serializers.CharField(allow_null=True)
    kind = serializers.ChoiceField(ExampleKind.values)
    text = serializers.CharField()


class LearnedExampleQuerySerializer(Serializer):
    entry_id = serializers.UUIDField(required=False)
    kind = serializers.ChoiceField(ExampleKind.values, required=False)


class CorrectDraftSourceSerializer(Serializer):
    draft_id = serializers.UUIDField()
    entry_id = serializers.UUIDField()


class KnowledgeProposalSerializer(RecordSerializer):
    draft_id = serializers.UUIDField()
    question = serializers.CharField(source="draft.question")
    title = serializers.CharField()
    answer = serializers.CharField()
    state = serializers.ChoiceField(ProposalState.values)
    proposed_by = serializers.UUIDField(source="proposed_by_id")
    decided_by = serializers.UUIDField(source="decided_by_id", allow_null=True)
    entry_id = serializers.UUIDField(allow_null=True)


class ProposalQuerySerializer(Serializer):
    state = serializers.ChoiceField(ProposalState.values, required=False)


class ProposalTextSerializer(Serializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH, required=False)
    answer = serializers.CharField(max_length=MAX_BODY_LENGTH, required=False)


class ProposeAnswerSerializer(ProposalTextSerializer):
    draft_id = serializers.UUIDField()

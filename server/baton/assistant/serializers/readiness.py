from rest_framework import serializers

from baton.assistant.choices import Verdict
from baton.assistant.selectors.readiness import DEFAULT_DAY_COUNT, MAX_DAY_COUNT
from baton.common.serializers import Serializer
from baton.conversations.choices import RejectionReason


class ReadinessQuerySerializer(Serializer):
    day_count = serializers.IntegerField(
        min_value=1, max_value=MAX_DAY_COUNT, default=DEFAULT_DAY_COUNT
    )


class ReviewCountsSerializer(Serializer):
    approved = serializers.IntegerField()
    edited = serializers.IntegerField()
    rejected = serializers.IntegerField()
    total = serializers.IntegerField()


class ReadinessSummarySerializer(ReviewCountsSerializer):
    approval_lower_bound = serializers.FloatField(
        help_text="With 95% confidence, at least this share is approved as written. From 0 to 1."
    )
    verdict = serializers.ChoiceField(Verdict.values)


class DayCountsSerializer(ReviewCountsSerializer):
    date = serializers.DateField()


class EntryCountsSerializer(ReadinessSummarySerializer):
    entry_id = serializers.UUIDField()
    title = serializers.CharField()


class RejectionCountSerializer(Serializer):
    reason = serializers.ChoiceField(RejectionReason.values, allow_null=True)
    count = serializers.IntegerField()


class UnansweredQuestionSerializer(Serializer):
    question = serializers.CharField()
    conversation_count = serializers.IntegerField()
    last_asked_at = serializers.DateTimeField()


class CalibrationSerializer(Serializer):
    threshold = serializers.FloatField(
        allow_null=True, help_text="Null while only near-exact matches are sent without review."
    )
    review_count = serializers.IntegerField()
    confident_count = serializers.IntegerField(help_text="Reviewed drafts at or over `threshold`.")
    confident_approved_count = serializers.IntegerField()


class ReadinessSerializer(Serializer):
    recent = ReadinessSummarySerializer()
    days = DayCountsSerializer(many=True, help_text="Every day of the period, oldest first.")
    entries = EntryCountsSerializer(many=True, help_text="Most reviewed first.")
    rejection_reasons = RejectionCountSerializer(many=True)
    unanswered_questions = UnansweredQuestionSerializer(many=True)
    calibration = CalibrationSerializer()

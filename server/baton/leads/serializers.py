from rest_framework import serializers

from baton.common.serializers import Serializer
from baton.customers.serializers import ContactFieldsSerializer, ContactQuerySerializer
from baton.leads.amounts import MAX_TYPED_AMOUNT_LENGTH
from baton.leads.models import MAX_VALUE_CENTS, LeadSource, LeadStage
from baton.organizations.serializers import IdempotentRequestSerializer, RecordSerializer


class LeadSerializer(RecordSerializer):
    name = serializers.CharField()
    phone = serializers.CharField(allow_null=True, help_text="E.164")
    email = serializers.CharField(allow_null=True)
    value_cents = serializers.IntegerField(allow_null=True)
    stage = serializers.ChoiceField(LeadStage.values)
    # `source` is also an attribute of Field, but the metaclass removes declared fields.
    source = serializers.ChoiceField(LeadSource.values)  # type: ignore[assignment]
    owner_id = serializers.UUIDField()
    customer_id = serializers.UUIDField(allow_null=True)
    customer_name = serializers.CharField(allow_null=True)
    closed_at = serializers.DateTimeField(allow_null=True, help_text="When it was won or lost.")


class LeadFieldsSerializer(ContactFieldsSerializer):
    # See LeadSerializer.source.
    source = serializers.ChoiceField(LeadSource.values, required=False)  # type: ignore[assignment]
    stage = serializers.ChoiceField(LeadStage.values, required=False)
    value_cents = serializers.IntegerField(
        min_value=0, max_value=MAX_VALUE_CENTS, required=False, allow_null=True
    )
    value = serializers.CharField(
        max_length=MAX_TYPED_AMOUNT_LENGTH,
        required=False,
        allow_blank=True,
        help_text="An amount as typed in the organization's country, in place of `value_cents`.",
    )
    owner_id = serializers.UUIDField(required=False, help_text="Defaults to the caller.")
    customer_id = serializers.UUIDField(required=False, allow_null=True)


class NewLeadSerializer(LeadFieldsSerializer, IdempotentRequestSerializer):
    pass


class LeadQuerySerializer(ContactQuerySerializer):
    stage = serializers.ChoiceField(LeadStage.values, required=False)
    customer_id = serializers.UUIDField(required=False)


class LeadSummarySerializer(Serializer):
    new = serializers.IntegerField()
    contacted = serializers.IntegerField()
    qualified = serializers.IntegerField()
    won = serializers.IntegerField()
    lost = serializers.IntegerField()
    open_value_cents = serializers.IntegerField()
    won_this_month_cents = serializers.IntegerField(help_text="In the organization's time zone.")

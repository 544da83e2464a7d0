"""The structured parts of a message."""

from typing import Any

from rest_framework import serializers

from baton.common.serializers import Serializer
from baton.conversations.choices import AuthorKind, Direction, MessageKind


class LocationSerializer(Serializer):
    latitude = serializers.FloatField()
    longitude = serializers.FloatField()
    name = serializers.CharField()
    address = serializers.CharField()


class ContactCardSerializer(Serializer):
    name = serializers.CharField()
    company = serializers.CharField()
    phones = serializers.ListField(child=serializers.CharField())
    emails = serializers.ListField(child=serializers.CharField())


class ChosenOptionSerializer(Serializer):
    """The option's title, or the form's answers, are in the message's `body`."""

    type = serializers.ChoiceField(["button", "list", "form"])
    description = serializers.CharField()


class OrderItemSerializer(Serializer):
    product_id = serializers.CharField(help_text="WhatsApp sends no product name.")
    quantity = serializers.IntegerField()
    unit_price = serializers.FloatField(help_text="In major units of `currency`.")
    currency = serializers.CharField()


class OrderSerializer(Serializer):
    note = serializers.CharField()
    items = OrderItemSerializer(many=True)


class SentTemplateSerializer(Serializer):
    name = serializers.CharField()
    language = serializers.CharField()
    buttons = serializers.ListField(child=serializers.CharField())


class NumberChangeSerializer(Serializer):
    previous_phone = serializers.CharField(allow_null=True)
    phone = serializers.CharField(allow_null=True)


class UnsupportedContentSerializer(Serializer):
    type = serializers.CharField(help_text="The channel's name for it, such as `poll_creation`.")


class ReferralSerializer(Serializer):
    type = serializers.ChoiceField(["ad", "post"])
    headline = serializers.CharField()
    body = serializers.CharField()
    url = serializers.CharField(allow_null=True, help_text="Always http or https.")


class MessageContentSerializer(Serializer):
    """A message has the key that its `kind` names, if there is one. Absent text is empty."""

    location = LocationSerializer(required=False)
    contacts = ContactCardSerializer(many=True, required=False)
    choice = ChosenOptionSerializer(required=False)
    order = OrderSerializer(required=False)
    template = SentTemplateSerializer(required=False)
    number_change = NumberChangeSerializer(required=False)
    unsupported = UnsupportedContentSerializer(required=False)
    filename = serializers.CharField(required=False, help_text="Known before the download ends.")
    referral = ReferralSerializer(required=False, help_text="The ad that the chat came from.")
    product_id = serializers.CharField(required=False, help_text="The product asked about.")
    is_forwarded = serializers.BooleanField(required=False)
    is_from_business_app = serializers.BooleanField(
        required=False, help_text="Sent from the WhatsApp Business app, so `author_id` is null."
    )

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        # Most messages have no content, and DRF raises two exceptions for each absent key.
        return super().to_representation(instance) if instance else {}


class QuotedMessageSerializer(Serializer):
    id = serializers.UUIDField()
    author_kind = serializers.ChoiceField(AuthorKind.values)
    author_id = serializers.UUIDField(allow_null=True)
    kind = serializers.ChoiceField(MessageKind.values)
    preview = serializers.CharField()


class ReactionSerializer(Serializer):
    direction = serializers.ChoiceField(Direction.values, help_text="`inbound` is the customer's.")
    emoji = serializers.CharField()

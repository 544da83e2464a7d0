from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

from baton.common.serializers import Serializer
from baton.customers.models import MAX_NAME_LENGTH, MAX_TAG_COUNT, MAX_TAG_LENGTH
from baton.customers.phones import MAX_TYPED_PHONE_LENGTH
from baton.customers.tags import deduplicate_tags
from baton.organizations.serializers import RecordSerializer


class CustomerSerializer(RecordSerializer):
    name = serializers.CharField()
    phone = serializers.CharField(allow_null=True)
    email = serializers.CharField(allow_null=True)
    wa_id = serializers.CharField(allow_null=True)
    wa_user_id = serializers.CharField(allow_null=True)
    web_visitor_id = serializers.CharField(allow_null=True)
    tags = serializers.ListField(child=serializers.CharField())


class OptionalEmailField(serializers.EmailField):
    """Converts blank text to None."""

    def __init__(self) -> None:
        super().__init__(max_length=254, required=False, allow_null=True, allow_blank=True)

    def run_validation(self, data: Any = empty) -> str | None:
        return super().run_validation(data) or None


class TagsField(serializers.ListField):
    child = serializers.CharField(max_length=MAX_TAG_LENGTH)

    def __init__(self, help_text: str | None = None) -> None:
        super().__init__(max_length=MAX_TAG_COUNT, required=False, help_text=help_text)

    def to_internal_value(self, data: Any) -> list[str]:
        return deduplicate_tags(super().to_internal_value(data))


class ContactFieldsSerializer(Serializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    phone = serializers.CharField(
        max_length=MAX_TYPED_PHONE_LENGTH,
        required=False,
        allow_null=True,
        allow_blank=True,
        help_text="As typed in the organization's country, or with + and a country code.",
    )
    email = OptionalEmailField()


class CustomerFieldsSerializer(ContactFieldsSerializer):
    tags = TagsField()


class CustomerChangesSerializer(Serializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True)
    email = OptionalEmailField()
    tags = TagsField(help_text="Replaces every tag, including any that a colleague just added.")
    added_tags = TagsField(help_text="Appended after `removed_tags` are removed.")
    removed_tags = TagsField(help_text="Matched in any case.")


class ContactQuerySerializer(Serializer):
    q = serializers.CharField(
        max_length=200, required=False, source="query", help_text="Part of a name, phone or e-mail."
    )


class TagListSerializer(Serializer):
    tags = serializers.ListField(child=serializers.CharField())

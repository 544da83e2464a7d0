from datetime import UTC, tzinfo
from functools import cache
from typing import Any

from rest_framework import serializers


class Serializer(serializers.Serializer[Any]):
    @classmethod
    def parse_input(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Return the validated `data`. Raises ValidationError."""
        serializer = cls(data=data, partial=partial)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    @classmethod
    def serialize_row(cls, row: object) -> dict[str, Any]:
        """Return `cls(row).data`, without constructing every field again."""
        return _get_shared_serializer(cls).to_representation(row)


class UtcDateTimeField(serializers.DateTimeField):
    """Skips the look-up of the current time zone, which is slower than formatting the value."""

    def default_timezone(self) -> tzinfo:
        return UTC


class ErrorSerializer(Serializer):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # Declared here because `fields` is also an attribute of every serializer.
        return {
            "code": serializers.CharField(),
            "message": serializers.CharField(),
            "fields": _build_field_map("Messages for each invalid field."),
            "field_codes": _build_field_map("The code of each message in `fields`."),
            "member_name": serializers.CharField(
                required=False, help_text="In a 409, the member who acted first."
            ),
        }


class HealthSerializer(Serializer):
    database = serializers.BooleanField()
    redis = serializers.BooleanField()


@cache
def _get_shared_serializer(serializer_class: type[Serializer]) -> Serializer:
    """Threads can share the instance, because it has no row, input or context."""
    return serializer_class()


def _build_field_map(help_text: str) -> serializers.DictField:
    strings = serializers.ListField(child=serializers.CharField())
    return serializers.DictField(child=strings, required=False, help_text=help_text)

from datetime import UTC, datetime, tzinfo
from functools import cache
from typing import Any

from rest_framework import serializers


class Serializer(serializers.Serializer[Any]):
    @classmethod
    def parse_input(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Return the validated `data`. Raises ValidationError."""
        return dict(_get_shared_serializer(cls, partial=partial).run_validation(data))

    @classmethod
    def serialize_row(cls, row: object) -> dict[str, Any]:
        """Return `cls(row).data`, without constructing every field again."""
        return _get_shared_serializer(cls).to_representation(row)


class UtcDateTimeField(serializers.DateTimeField):
    """Skips DRF's look-ups of the time zone and format, which cost more than the formatting."""

    def default_timezone(self) -> tzinfo:
        return UTC

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat().replace("+00:00", "Z")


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
def _get_shared_serializer(
    serializer_class: type[Serializer], *, partial: bool = False
) -> Serializer:
    """Threads can share the instance, because it has no row, input or context."""
    return serializer_class(partial=partial)


def _build_field_map(help_text: str) -> serializers.DictField:
    strings = serializers.ListField(child=serializers.CharField())
    return serializers.DictField(child=strings, required=False, help_text=help_text)

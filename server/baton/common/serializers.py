from typing import Any

from rest_framework import serializers


class Serializer(serializers.Serializer[Any]):
    @classmethod
    def parse_input(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Return the validated `data`. Raises ValidationError."""
        serializer = cls(data=data, partial=partial)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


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


def _build_field_map(help_text: str) -> serializers.DictField:
    strings = serializers.ListField(child=serializers.CharField())
    return serializers.DictField(child=strings, required=False, help_text=help_text)

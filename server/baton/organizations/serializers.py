from collections.abc import Callable
from functools import cached_property
from typing import Any

from drf_spectacular.utils import extend_schema_field, extend_schema_serializer
from rest_framework import serializers

from baton.common.serializers import Serializer, UtcDateTimeField
from baton.organizations.models import Membership, Record, Role
from baton.organizations.permissions import ROLE_PERMISSIONS, Permission

Converter = Callable[[Any], Any]

# Each equals the field's `to_representation` for a column's value, without a Python call.
BUILT_IN_CONVERTERS: dict[type, Converter] = {
    serializers.BooleanField: bool,
    serializers.CharField: str,
    serializers.ChoiceField: str,
    serializers.IntegerField: int,
    serializers.UUIDField: str,
}


class RecordSerializer(Serializer):
    id = serializers.UUIDField()
    org_id = serializers.UUIDField()
    revision = serializers.IntegerField()
    created_at = UtcDateTimeField()

    def to_representation(self, instance: Record) -> dict[str, Any]:
        """Read columns directly: DRF's attribute look-up is half the time to serialize a page."""
        columns = vars(instance)
        row = {}
        for name, field, convert_value in self._converters:
            source = field.source
            value = columns[source] if source in columns else field.get_attribute(instance)
            row[name] = None if value is None else convert_value(value)
        return row

    @cached_property
    def _converters(self) -> list[tuple[str, Any, Converter]]:
        return [
            (name, field, BUILT_IN_CONVERTERS.get(type(field), field.to_representation))
            for name, field in self.fields.items()
        ]


class IdempotentRequestSerializer(Serializer):
    client_id = serializers.UUIDField(
        required=False, help_text="A request that repeats it returns the row of the first."
    )


class MemberSerializer(RecordSerializer):
    user_id = serializers.UUIDField()
    role = serializers.ChoiceField(Role.choices)
    permissions = serializers.SerializerMethodField()
    display_name = serializers.CharField()
    active = serializers.BooleanField()

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField([str(item) for item in Permission]))
    )
    def get_permissions(self, member: Membership) -> list[str]:
        return sorted(ROLE_PERMISSIONS[member.role])


class MembershipSerializer(MemberSerializer):
    org_name = serializers.CharField(source="org.name")
    org_country = serializers.CharField(source="org.country")
    org_time_zone = serializers.CharField(source="org.time_zone")
    org_currency = serializers.CharField(source="org.currency")


@extend_schema_serializer(many=False)
class MembershipListSerializer(Serializer):
    results = MembershipSerializer(many=True)
    next = serializers.CharField(allow_null=True)

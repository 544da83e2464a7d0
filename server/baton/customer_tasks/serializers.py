from rest_framework import serializers
from rest_framework.fields import empty

from baton.common.serializers import Serializer
from baton.customer_tasks.models import MAX_TITLE_LENGTH
from baton.organizations.serializers import IdempotentRequestSerializer, RecordSerializer


class TaskSerializer(RecordSerializer):
    customer_id = serializers.UUIDField(allow_null=True)
    customer_name = serializers.CharField(allow_null=True)
    title = serializers.CharField()
    due_at = serializers.DateTimeField(allow_null=True)
    assignee_id = serializers.UUIDField()
    done = serializers.BooleanField()
    created_by = serializers.UUIDField(source="created_by_id")


class TaskFieldsSerializer(Serializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    due_at = serializers.DateTimeField(required=False, allow_null=True)
    assignee_id = serializers.UUIDField(required=False, help_text="Defaults to the caller.")
    customer_id = serializers.UUIDField(required=False, allow_null=True)
    done = serializers.BooleanField(required=False)


class NewTaskSerializer(TaskFieldsSerializer, IdempotentRequestSerializer):
    lead_id = serializers.UUIDField(
        required=False, help_text="The lead that the task concerns. Ignored if it no longer exists."
    )


class OptionalBooleanField(serializers.BooleanField):
    # DRF reads a query string as an HTML form, in which an absent boolean is false.
    default_empty_html = empty


class TaskQuerySerializer(Serializer):
    assignee_id = serializers.UUIDField(required=False)
    customer_id = serializers.UUIDField(required=False)
    done = OptionalBooleanField(required=False)

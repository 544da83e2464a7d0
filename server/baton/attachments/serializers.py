from rest_framework import serializers

from baton.common.serializers import Serializer


class AttachmentSerializer(Serializer):
    id = serializers.UUIDField()
    mime = serializers.CharField()
    size_bytes = serializers.IntegerField()
    width = serializers.IntegerField(allow_null=True)
    height = serializers.IntegerField(allow_null=True)
    filename = serializers.CharField(allow_null=True)
    duration_ms = serializers.IntegerField(allow_null=True)


class PhotoUploadSerializer(Serializer):
    file = serializers.FileField(help_text="A JPEG of at most 5 MB.")

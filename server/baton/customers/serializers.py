from rest_framework import serializers

from baton.organizations.serializers import RecordSerializer


class CustomerSerializer(RecordSerializer):
    name = serializers.CharField()
    phone = serializers.CharField(allow_null=True)
    email = serializers.CharField(allow_null=True)
    wa_id = serializers.CharField(allow_null=True)
    wa_user_id = serializers.CharField(allow_null=True)
    web_visitor_id = serializers.CharField(allow_null=True)
    tags = serializers.ListField(child=serializers.CharField())

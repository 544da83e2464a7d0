from rest_framework import serializers

from baton.common.serializers import Serializer


class SignInCodeSerializer(Serializer):
    email = serializers.EmailField(max_length=254)


class SignInSerializer(SignInCodeSerializer):
    device_name = serializers.CharField(max_length=100, required=False, allow_blank=True)


class CodeSignInSerializer(SignInSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


class PasswordSerializer(Serializer):
    password = serializers.CharField(max_length=1024, trim_whitespace=False)


class PasswordSignInSerializer(SignInSerializer, PasswordSerializer):
    pass


class SessionSerializer(Serializer):
    token = serializers.CharField()
    user_id = serializers.UUIDField()
    email = serializers.CharField()

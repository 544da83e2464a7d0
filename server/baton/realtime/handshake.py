from typing import Any

from rest_framework.exceptions import ValidationError
from socketio.exceptions import ConnectionRefusedError as HandshakeError

from baton.common.serializers import Serializer

# A refused client reads one of the HTTP API's error codes as its error's message.
AUTHENTICATION_FAILED = "authentication_failed"


def parse_handshake(serializer_class: type[Serializer], auth: object) -> dict[str, Any]:
    try:
        return serializer_class.parse_input(auth)
    except ValidationError:
        raise HandshakeError(AUTHENTICATION_FAILED) from None

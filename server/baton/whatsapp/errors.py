from http import HTTPStatus

from baton.common.errors import ConflictError, ForbiddenError, ServiceError


class InvalidSignatureError(ForbiddenError):
    code = "invalid_signature"


class InvalidVerifyTokenError(ForbiddenError):
    code = "invalid_verify_token"


class MalformedWebhookError(ServiceError):
    code = "malformed_webhook"


class IncompleteWebhookError(ServiceError):
    """Makes Meta deliver the webhook again."""

    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "incomplete_webhook"


class NumberInUseError(ConflictError):
    code = "number_in_use"


class CredentialsRefusedError(ServiceError):
    code = "credentials_refused"


class WhatsAppUnavailableError(ServiceError):
    status = HTTPStatus.BAD_GATEWAY
    code = "whatsapp_unavailable"


class TemplateUnsupportedError(ServiceError):
    code = "template_unsupported"

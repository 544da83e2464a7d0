"""What Meta's error codes mean. Its HTTP statuses and error types do not identify a cause."""

from baton.conversations.choices import FailureReason

CODES_BY_REASON = {
    FailureReason.RATE_LIMITED: [4, 80007, 130429, 131056],
    FailureReason.CHANNEL_UNAVAILABLE: [1, 2, 131000, 131016, 131057, 133004, 2494100],
    FailureReason.WINDOW_CLOSED: [131047],
    FailureReason.CREDENTIALS_INVALID: [0, 3, 10, 190, *range(200, 300), 131005],
    FailureReason.ACCOUNT_RESTRICTED: [368, 130497, 131031, 131048, 131064],
    FailureReason.BILLING_REQUIRED: [131042],
    FailureReason.NUMBER_NOT_REGISTERED: [33, 131037, 131045, 133010],
    FailureReason.RECIPIENT_UNREACHABLE: [131026],
    FailureReason.RECIPIENT_BLOCKED: [130403],
    FailureReason.RECIPIENT_NOT_ALLOWED: [131021, 131030],
    FailureReason.PHONE_REQUIRED: [131062],
    FailureReason.MARKETING_WITHHELD: [130472, 131049],
    FailureReason.MARKETING_OPTED_OUT: [131050],
    FailureReason.MEDIA_REFUSED: [131052, 131053],
    FailureReason.TEMPLATE_VALUES_INVALID: [132000, 132005, 132012, 132018],
    FailureReason.TEMPLATE_UNAVAILABLE: [131063, 132001, 132007, 132015, 132016],
    FailureReason.MESSAGE_REFUSED: [100, 131008, 131009, 131051, 135000],
}
REASON_BY_CODE = {code: reason for reason, codes in CODES_BY_REASON.items() for code in codes}

TRANSIENT_REASONS = {FailureReason.RATE_LIMITED, FailureReason.CHANNEL_UNAVAILABLE}


def classify_error_code(code: int, *, is_transient: bool = False) -> FailureReason:
    default = FailureReason.CHANNEL_UNAVAILABLE if is_transient else FailureReason.MESSAGE_REFUSED
    return REASON_BY_CODE.get(code, default)

from django.db import models


class ChannelKind(models.TextChoices):
    WHATSAPP = "whatsapp"
    WEB = "web"


class Mode(models.TextChoices):
    TRAINING = "training"
    AUTOMATION = "automation"
    HUMAN = "human"


class ConversationStatus(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"


class InboxFilter(models.TextChoices):
    MINE = "mine"
    UNASSIGNED = "unassigned"
    ALL = "all"
    PENDING_DRAFTS = "pending_drafts"
    NEEDS_REPLY = "needs_reply"


class Direction(models.TextChoices):
    INBOUND = "inbound"
    OUTBOUND = "outbound"


class AuthorKind(models.TextChoices):
    CUSTOMER = "customer"
    MEMBER = "member"
    AI = "ai"


class MessageKind(models.TextChoices):
    TEXT = "text"
    IMAGE = "image"
    VOICE = "voice"
    AUDIO = "audio"
    VIDEO = "video"
    DOCUMENT = "document"
    STICKER = "sticker"
    LOCATION = "location"
    CONTACTS = "contacts"
    CHOICE = "choice"
    ORDER = "order"
    TEMPLATE = "template"
    NUMBER_CHANGE = "number_change"
    DELETED = "deleted"
    UNSUPPORTED = "unsupported"


class MediaState(models.TextChoices):
    """The progress of a file that a worker downloads from the channel's provider."""

    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class MessageStatus(models.TextChoices):
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    READ = "read"
    FAILED = "failed"


class FailureReason(models.TextChoices):
    OUTCOME_UNKNOWN = "outcome_unknown"
    CHANNEL_UNAVAILABLE = "channel_unavailable"
    RATE_LIMITED = "rate_limited"
    WINDOW_CLOSED = "window_closed"
    CREDENTIALS_INVALID = "credentials_invalid"
    ACCOUNT_RESTRICTED = "account_restricted"
    BILLING_REQUIRED = "billing_required"
    NUMBER_NOT_REGISTERED = "number_not_registered"
    RECIPIENT_UNREACHABLE = "recipient_unreachable"
    RECIPIENT_BLOCKED = "recipient_blocked"
    RECIPIENT_NOT_ALLOWED = "recipient_not_allowed"
    PHONE_REQUIRED = "phone_required"
    MARKETING_WITHHELD = "marketing_withheld"
    MARKETING_OPTED_OUT = "marketing_opted_out"
    MEDIA_REFUSED = "media_refused"
    TEMPLATE_VALUES_INVALID = "template_values_invalid"
    TEMPLATE_UNAVAILABLE = "template_unavailable"
    MESSAGE_REFUSED = "message_refused"


class DraftState(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    EDITED = "edited"
    REJECTED = "rejected"
    EXPIRED = "expired"


class GeneratorKind(models.TextChoices):
    BUILT_IN = "built_in"
    MODEL = "model"


class RejectionReason(models.TextChoices):
    WRONG_ANSWER = "wrong_answer"
    OUTDATED = "outdated"
    WRONG_TONE = "wrong_tone"
    NO_REPLY_NEEDED = "no_reply_needed"


class ModeChangeReason(models.TextChoices):
    """Why a member changed the mode."""

    TAKE_CONTROL = "take_control"
    MANUAL = "manual"


class HandoffReason(models.TextChoices):
    """Why the assistant changed the mode to human."""

    NO_ANSWER = "no_answer"
    PERSON_REQUESTED = "person_requested"
    COMPLAINT = "complaint"
    UNREADABLE_MEDIA = "unreadable_media"
    REPEATED_ANSWER = "repeated_answer"
    UNSUPPORTED_FACT = "unsupported_fact"
    MODEL_FAILED = "model_failed"
    REPLY_LIMIT = "reply_limit"
    CHANNEL_REFUSED = "channel_refused"

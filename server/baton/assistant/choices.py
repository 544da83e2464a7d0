from django.db import models


class ExampleKind(models.TextChoices):
    """What a review showed about a customer's question."""

    POSITIVE = "positive"
    """The example's entry answers it."""
    NEGATIVE = "negative"
    """The example's entry does not answer it."""
    UNANSWERABLE = "unanswerable"
    """No entry answered it at the time."""


class ProposalState(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DISMISSED = "dismissed"


class Verdict(models.TextChoices):
    TOO_FEW_REVIEWS = "too_few_reviews"
    KEEP_TRAINING = "keep_training"
    READY = "ready"


class ModelFailure(models.TextChoices):
    UNREACHABLE = "unreachable"
    """A connection error, a timeout, or status 429 or 5xx."""
    REFUSED = "refused"
    """Any other error status, as for a wrong key or model name."""
    INVALID_OUTPUT = "invalid_output"

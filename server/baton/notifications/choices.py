from django.db import models
from django.utils.translation import gettext_lazy


class NotificationKind(models.TextChoices):
    """A label is the whole text of a notification that goes through the relay."""

    MESSAGE = "message", gettext_lazy("New message")
    DRAFT = "draft", gettext_lazy("Draft ready for review")
    HANDOFF = "handoff", gettext_lazy("A conversation needs a person")
    ASSIGNMENT = "assignment", gettext_lazy("A conversation was assigned to you")
    TASK_DUE = "task_due", gettext_lazy("A task is due")


class Platform(models.TextChoices):
    ANDROID = "android"
    IOS = "ios"

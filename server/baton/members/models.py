from django.db import models

from baton.organizations.models import Membership, Record


class Invitation(Record):
    """The latest invitation e-mail for a member. It holds no secret: sign-in is by code."""

    member = models.OneToOneField(Membership, models.CASCADE, related_name="invitation")
    inviter_name = models.CharField(max_length=100, blank=True)
    send_due_at = models.DateTimeField(null=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    sent_at = models.DateTimeField(null=True)

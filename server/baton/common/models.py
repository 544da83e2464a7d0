from django.db import models


class RateCounter(models.Model):
    """Requests counted in one window. Kept in PostgreSQL, so limits hold while Redis is down."""

    key_hash = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key_hash

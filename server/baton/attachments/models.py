from django.db import models

from baton.organizations.models import Record


class Attachment(Record):
    storage_path = models.CharField(max_length=255)
    mime = models.CharField(max_length=255)
    size_bytes = models.PositiveIntegerField()
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)

from celery import shared_task
from django.utils import timezone

from baton.common.models import RateCounter


@shared_task
def delete_expired_rate_counters() -> None:
    RateCounter.objects.filter(expires_at__lt=timezone.now()).delete()

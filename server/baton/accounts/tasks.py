from uuid import UUID

from celery import shared_task
from django.utils import timezone

from baton.accounts.models import SessionToken, SignInCode
from baton.accounts.selectors import get_idle_cutoff
from baton.accounts.services import sign_in_codes


@shared_task
def send_sign_in_code(sign_in_code_id: UUID) -> None:
    sign_in_codes.send_sign_in_code(sign_in_code_id=sign_in_code_id)


@shared_task
def enqueue_overdue_sign_in_codes() -> None:
    for sign_in_code in SignInCode.objects.filter(send_due_at__lt=timezone.now()):
        send_sign_in_code.delay(sign_in_code.id)


@shared_task
def delete_expired_credentials() -> None:
    SignInCode.objects.filter(expires_at__lt=timezone.now()).delete()
    SessionToken.objects.filter(last_used_at__lt=get_idle_cutoff()).delete()

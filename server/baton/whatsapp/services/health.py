"""Records what Meta reports about a number, and tells the admins when they must act."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.core.mail import EmailMessage, get_connection
from django.template.loader import render_to_string
from django.utils import timezone, translation
from django.utils.translation import gettext, gettext_lazy

from baton.common.after_commit import enqueue_task
from baton.conversations.choices import FailureReason
from baton.organizations.context import open_system_context
from baton.organizations.models import Role
from baton.organizations.selectors import get_current_organization, list_members
from baton.whatsapp.models import BusinessNumber
from baton.whatsapp.selectors import lock_number

ALERT_RETRY_DELAY = timedelta(minutes=5)
# Limits writes to a row that all of a number's webhooks share.
WEBHOOK_TIME_RESOLUTION = timedelta(minutes=1)

# The failures that concern the whole number, with what an admin does about each.
ADVICE_BY_PROBLEM = {
    FailureReason.CREDENTIALS_INVALID: gettext_lazy(
        "The access token has expired or lacks a permission. Reconnect WhatsApp with a new token."
    ),
    FailureReason.ACCOUNT_RESTRICTED: gettext_lazy(
        "Meta has restricted this account. Open WhatsApp Manager to see why, and to appeal."
    ),
    FailureReason.BILLING_REQUIRED: gettext_lazy(
        "Meta cannot bill this account. Add or update its payment method in WhatsApp Manager."
    ),
    FailureReason.NUMBER_NOT_REGISTERED: gettext_lazy(
        "This number is not registered. Finish setting it up in WhatsApp Manager."
    ),
}


def record_failure(*, channel_id: UUID, reason: FailureReason) -> None:
    """Flag the number if `reason` concerns all of its messages. Admins get one e-mail for it."""
    if reason == FailureReason.TEMPLATE_UNAVAILABLE:
        schedule_template_sync(channel_id=channel_id)
    if reason not in ADVICE_BY_PROBLEM:
        return
    number = lock_number(channel_id=channel_id)
    if number.problem != reason:
        number.save_changes(problem=reason, alert_due_at=timezone.now())
        enqueue_task("baton.whatsapp.tasks.send_problem_alert", number.org_id, channel_id)


def clear_problem(*, channel_id: UUID, problem: FailureReason) -> None:
    number = lock_number(channel_id=channel_id)
    if number.problem == problem:
        number.save_changes(problem=None, alert_due_at=None)


def schedule_template_sync(*, channel_id: UUID) -> None:
    number = lock_number(channel_id=channel_id)
    number.save_changes(template_sync_due_at=timezone.now())
    enqueue_task("baton.whatsapp.tasks.sync_due_templates", number.org_id, channel_id)


def is_webhook_time_stale(number: BusinessNumber) -> bool:
    recorded_at = number.last_webhook_at
    return recorded_at is None or timezone.now() - recorded_at > WEBHOOK_TIME_RESOLUTION


def record_webhook_time(number: BusinessNumber) -> None:
    number.last_webhook_at = timezone.now()
    number.save(update_fields=["last_webhook_at"])


def send_problem_alert(*, org_id: UUID, channel_id: UUID) -> None:
    """E-mail a due alert. If SMTP fails, it is due again after ALERT_RETRY_DELAY."""
    now = timezone.now()
    with open_system_context(org_id):
        number = lock_number(channel_id=channel_id)
        if number.problem is None or number.alert_due_at is None or number.alert_due_at > now:
            return
        number.save_changes(alert_due_at=now + ALERT_RETRY_DELAY)
        emails = _build_alert_emails(number, FailureReason(number.problem))
    get_connection().send_messages(emails)
    with open_system_context(org_id):
        claimed = BusinessNumber.objects.filter(id=number.id, alert_due_at=number.alert_due_at)
        claimed.update(alert_due_at=None)


def _build_alert_emails(number: BusinessNumber, problem: FailureReason) -> list[EmailMessage]:
    """Return one e-mail for each language among the active admins."""
    organization = get_current_organization()
    recipients_by_language = defaultdict(list)
    admins = list_members().filter(role=Role.ADMIN, active=True)
    for address, language in admins.values_list("user__email", "user__language"):
        recipients_by_language[language or organization.language].append(address)
    context = {
        "organization": organization.name,
        "phone": number.display_phone_number,
        "advice": ADVICE_BY_PROBLEM[problem],
        "console_url": f"{settings.PUBLIC_URL}/console/",
    }
    emails = []
    for language, recipients in recipients_by_language.items():
        with translation.override(language):
            subject = gettext("Your WhatsApp number needs attention")
            body = render_to_string("whatsapp/problem_alert.txt", context)
        emails.append(EmailMessage(subject=subject, body=body, to=recipients))
    return emails

from typing import Any, TypedDict, Unpack

from django.db import transaction
from django.utils import timezone

from baton.assistant.choices import ModelFailure
from baton.assistant.events import AssistantEvent
from baton.assistant.models import AssistantSettings
from baton.assistant.selectors.settings import get_assistant_settings
from baton.events.services import record_event
from baton.organizations.context import get_current_org_id
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission


class SettingsFields(TypedDict, total=False):
    instructions: str
    fallback_reply: str
    reply_limit: int


def update_assistant_settings(
    *, member: Membership, **changes: Unpack[SettingsFields]
) -> AssistantSettings:
    require_permission(member, Permission.MANAGE_KNOWLEDGE)
    return _save_settings(**changes)


def set_automation_paused(*, member: Membership, is_paused: bool) -> AssistantSettings:
    """While paused, a conversation in automation mode gets drafts as in training mode."""
    require_permission(member, Permission.PAUSE_AUTOMATION)
    return _save_settings(is_automation_paused=is_paused)


def record_model_result(*, failure: ModelFailure | None) -> None:
    """Store the result of the latest model call, for the console. None means success."""
    if get_assistant_settings().model_failure != failure:
        failing_since = timezone.now() if failure else None
        _save_settings(model_failure=failure, model_failing_since=failing_since)


@transaction.atomic
def _save_settings(**changes: Any) -> AssistantSettings:
    org_id = get_current_org_id()
    row, _ = AssistantSettings.objects.lock_rows().get_or_create(id=org_id, org_id=org_id)
    row.save_changes(**changes)
    record_event(AssistantEvent.UPDATED, row.id)
    return row

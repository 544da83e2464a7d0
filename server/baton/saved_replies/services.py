from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypedDict, Unpack
from uuid import UUID

from django.db import IntegrityError, transaction

from baton.events.services import record_event
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission
from baton.saved_replies.errors import ShortcutExistsError
from baton.saved_replies.events import SavedReplyEvent
from baton.saved_replies.models import SavedReply


class SavedReplyFields(TypedDict, total=False):
    shortcut: str
    body: str


@transaction.atomic
def create_saved_reply(*, member: Membership, shortcut: str, body: str) -> SavedReply:
    require_permission(member, Permission.MANAGE_SAVED_REPLIES)
    with _reject_duplicate_shortcut():
        reply = SavedReply.objects.create(
            org_id=member.org_id, shortcut=shortcut.lower(), body=body
        )
    record_event(SavedReplyEvent.NEW, reply.id)
    return reply


@transaction.atomic
def update_saved_reply(
    *, reply_id: UUID, member: Membership, **changes: Unpack[SavedReplyFields]
) -> SavedReply:
    reply = _lock_reply(reply_id, member)
    if "shortcut" in changes:
        changes["shortcut"] = changes["shortcut"].lower()
    with _reject_duplicate_shortcut():
        reply.save_changes(**changes)
    record_event(SavedReplyEvent.UPDATED, reply.id)
    return reply


@transaction.atomic
def delete_saved_reply(*, reply_id: UUID, member: Membership) -> None:
    _lock_reply(reply_id, member).delete()
    record_event(SavedReplyEvent.DELETED, reply_id)


def _lock_reply(reply_id: UUID, member: Membership) -> SavedReply:
    reply = SavedReply.objects.lock_rows().get(id=reply_id)
    require_permission(member, Permission.MANAGE_SAVED_REPLIES)
    return reply


@contextmanager
def _reject_duplicate_shortcut() -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        raise ShortcutExistsError("Another saved reply has this shortcut.") from error

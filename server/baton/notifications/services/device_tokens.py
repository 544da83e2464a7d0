from uuid import UUID

from django.db import IntegrityError, connection, transaction

from baton.accounts.models import SessionToken
from baton.common.errors import ConflictError
from baton.notifications.choices import Platform
from baton.notifications.models import DeviceToken


@transaction.atomic
def register_device_token(
    *, session: SessionToken, org_id: UUID, token: str, platform: Platform, language: str
) -> DeviceToken:
    """Create or replace the device token of `session`."""
    # A device that signed out offline is still registered to its previous session. That row may
    # belong to another user, whose rows the policy hides.
    with connection.cursor() as cursor:
        cursor.execute("SELECT release_device_token(%s, %s)", [token, session.id])
    fields = {"active_org_id": org_id, "token": token, "platform": platform, "language": language}
    try:
        device, _ = DeviceToken.objects.update_or_create(session=session, defaults=fields)
    except IntegrityError as error:
        raise ConflictError("Another session registered `token` at the same time.") from error
    return device


def delete_device_token(*, device_token_id: UUID, user_id: UUID) -> None:
    DeviceToken.objects.get(id=device_token_id, session__user_id=user_id).delete()

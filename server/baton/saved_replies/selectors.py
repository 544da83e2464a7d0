from uuid import UUID

from django.db.models import QuerySet

from baton.saved_replies.models import SavedReply


def list_saved_replies() -> QuerySet[SavedReply]:
    return SavedReply.objects.all()


def get_saved_reply(*, reply_id: UUID) -> SavedReply:
    return SavedReply.objects.get(id=reply_id)

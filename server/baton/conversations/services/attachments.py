from uuid import UUID

from django.db import transaction

from baton.attachments.errors import AttachmentNotFoundError
from baton.attachments.models import Attachment
from baton.attachments.services import delete_attachments
from baton.organizations.models import Membership


def lock_unsent_upload(*, attachment_id: UUID, uploader: Membership) -> Attachment:
    """Lock an upload for sending, so that no clean-up or other message takes it meanwhile."""
    photos = Attachment.objects.lock_rows().filter(uploader=uploader, mime="image/jpeg")
    attachment = photos.filter(id=attachment_id).first()
    if attachment is None or attachment.messages.exists():
        raise AttachmentNotFoundError(
            f"attachment_id {attachment_id} is not an unsent upload of the sender."
        )
    return attachment


@transaction.atomic
def delete_attachment_if_unsent(*, attachment_id: UUID) -> None:
    attachment = Attachment.objects.lock_rows().filter(id=attachment_id).first()
    if attachment is None:
        return
    if attachment.messages.exists():
        attachment.save_changes(cleanup_due_at=None)
    else:
        delete_attachments(attachment_ids=[attachment.id])

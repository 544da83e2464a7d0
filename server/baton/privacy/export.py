import json
import mimetypes
import shutil
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.files.storage import default_storage
from rest_framework import serializers
from rest_framework.utils.encoders import JSONEncoder

from baton.assistant.serializers.learning import (
    KnowledgeProposalSerializer,
    LearnedExampleSerializer,
)
from baton.attachments.models import Attachment
from baton.attachments.serializers import AttachmentSerializer
from baton.common.serializers import Serializer
from baton.conversations.serializers import (
    ConversationSerializer,
    DraftSerializer,
    MessageSerializer,
)
from baton.customer_tasks.serializers import TaskSerializer
from baton.customers.selectors import get_customer
from baton.customers.serializers import CustomerSerializer
from baton.leads.serializers import LeadSerializer
from baton.notes.serializers import NoteSerializer
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission
from baton.organizations.serializers import RecordSerializer
from baton.privacy.selectors import list_customer_records


class AliasExportSerializer(RecordSerializer):
    identifier = serializers.CharField()
    retired_at = serializers.DateTimeField(allow_null=True)


class QuestionExportSerializer(RecordSerializer):
    conversation_id = serializers.UUIDField()
    text = serializers.CharField()


SERIALIZER_BY_RESOURCE: dict[str, type[Serializer]] = {
    "whatsapp_aliases": AliasExportSerializer,
    "conversations": ConversationSerializer,
    "messages": MessageSerializer,
    "files": AttachmentSerializer,
    "drafts": DraftSerializer,
    "notes": NoteSerializer,
    "tasks": TaskSerializer,
    "leads": LeadSerializer,
    "learned_examples": LearnedExampleSerializer,
    "proposals": KnowledgeProposalSerializer,
    "unanswered_questions": QuestionExportSerializer,
}


def export_customer(*, member: Membership, customer_id: UUID, output: IO[bytes]) -> None:
    """Write a ZIP archive to `output`: `customer.json`, and the messages' files under `files/`."""
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    customer = get_customer(customer_id=customer_id)
    records = list_customer_records(customer)
    document = {"customer": CustomerSerializer(customer).data} | {
        name: SERIALIZER_BY_RESOURCE[name](rows.order_by("created_at", "id"), many=True).data
        for name, rows in records.items()
    }
    text = json.dumps(document, cls=JSONEncoder, ensure_ascii=False, indent=2)
    with ZipFile(output, "w") as archive:
        archive.writestr("customer.json", text, compress_type=ZIP_DEFLATED)
        for attachment in records["files"]:
            _copy_attachment(attachment, archive)


def _copy_attachment(attachment: Attachment, archive: ZipFile) -> None:
    # The sender chose `filename`, so it is not used as a path.
    path = f"files/{attachment.id}{mimetypes.guess_extension(attachment.mime) or ''}"
    with default_storage.open(attachment.storage_path) as source, archive.open(path, "w") as target:
        shutil.copyfileobj(source, target)

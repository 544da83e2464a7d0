"""Writes backdated WhatsApp conversations through the webhook's services, without the stand-in."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

import time_machine
from django.utils import timezone

from baton.conversations.choices import Direction, FailureReason, MessageStatus, Mode
from baton.conversations.models import Conversation, Message
from baton.conversations.services.inbound import lock_or_create_open_conversation
from baton.conversations.services.statuses import advance_message_status
from baton.whatsapp.media_files import prepare_media_file
from baton.whatsapp.models import MediaDownload, ReadReceipt
from baton.whatsapp.services.identities import Identity, resolve_customer
from baton.whatsapp.services.media import finish_download
from baton.whatsapp.webhooks.messages import ingest_message
from dev.sample_data.organizations import SampleOrganization
from dev.sample_data.thread_builder import ThreadBuilder
from dev.sample_data.whatsapp.items import build_item, generate_message_id
from dev.sample_data.whatsapp.media import FILE_BY_MEDIA_ID


class WhatsAppThreadBuilder(ThreadBuilder):
    def receive_item(
        self, name: str, text: str = "", *, targets_last_message: bool = False
    ) -> None:
        conversation = self.begin_step()
        replies = conversation.messages.filter(direction=Direction.OUTBOUND)
        replies.filter(status=MessageStatus.DELIVERED).update(status=MessageStatus.READ)
        target_id = (
            conversation.messages.latest("created_at").external_id if targets_last_message else ""
        )
        item = build_item(
            name, timestamp=timezone.now().timestamp(), text=text, target_id=target_id or ""
        )
        is_echo = name == "echo"
        item["to" if is_echo else "from"] = conversation.customer.wa_id
        direction = Direction.OUTBOUND if is_echo else Direction.INBOUND
        ingest_message(conversation.channel, item, contacts=[], direction=direction)

    def fail_last_reply(self, reason: FailureReason) -> None:
        reply = Message.objects.get(status=MessageStatus.QUEUED)
        advance_message_status(reply, status=MessageStatus.FAILED, failure_reason=reason)

    def begin_step(self) -> Conversation:
        _complete_worker_jobs()
        return super().begin_step()


@contextmanager
def build_whatsapp_thread(
    shop: SampleOrganization, age: timedelta, name: str, wa_id: str, mode: Mode = Mode.TRAINING
) -> Iterator[WhatsAppThreadBuilder]:
    with time_machine.travel(timezone.now() - age, tick=False) as clock:
        customer = resolve_customer(Identity(wa_id, None, name), at=timezone.now())
        conversation = lock_or_create_open_conversation(
            channel=shop.whatsapp_channel, customer_id=customer.id
        )
        conversation.save_changes(mode=mode)
        yield WhatsAppThreadBuilder(conversation, clock)
        _complete_worker_jobs()


def _complete_worker_jobs() -> None:
    ReadReceipt.objects.all().delete()
    for reply in Message.objects.filter(status=MessageStatus.QUEUED):
        advance_message_status(
            reply, status=MessageStatus.DELIVERED, external_id=generate_message_id()
        )
    for download in MediaDownload.objects.all():
        sample = FILE_BY_MEDIA_ID[download.media_id]
        with TemporaryDirectory() as directory:
            path = Path(directory, download.media_id)
            path.write_bytes(sample.content)
            media_file = prepare_media_file(path, mime=sample.mime, kind=download.message.kind)
            finish_download(download, media_file)

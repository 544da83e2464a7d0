"""The interface between conversations and a channel kind. See `settings.CHANNEL_BACKENDS`."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.utils.module_loading import import_string

from baton.conversations.choices import FailureReason
from baton.conversations.models import Conversation, Message


@dataclass(frozen=True)
class SendAccepted:
    external_id: str


@dataclass(frozen=True)
class SendRefused:
    reason: FailureReason
    detail: str | None = None


@dataclass(frozen=True)
class SendDeferred:
    """The provider certainly did not accept the message, and may after `delay`."""

    delay: timedelta


@dataclass(frozen=True)
class SendUnconfirmed:
    """The provider may have accepted the message, so it is never sent again automatically."""


SendOutcome = SendAccepted | SendRefused | SendDeferred | SendUnconfirmed


class ChannelBackend:
    """A channel whose customers read from Baton's database: a message is sent once it commits."""

    def validate_message(self, message: Message) -> None:
        """Raise ServiceError or ValidationError if the channel cannot send `message` now."""

    def mark_messages_read(self, conversation: Conversation) -> None:
        """Tell the customer that a member read their messages. The caller holds the row lock."""


class RemoteChannelBackend(ChannelBackend, ABC):
    """A channel whose messages a worker passes to a provider."""

    @abstractmethod
    def send_message(self, message: Message) -> SendOutcome:
        """Make one attempt. Called with no transaction and no organization context open."""

    def handle_acceptance(self, message: Message, external_id: str) -> None:
        """Called in a new transaction, once the message's `external_id` is committed."""


def get_channel_backend(kind: str) -> ChannelBackend:
    backend_class: type[ChannelBackend] = import_string(settings.CHANNEL_BACKENDS[kind])
    return backend_class()

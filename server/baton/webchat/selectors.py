from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from baton.attachments.models import Attachment
from baton.common.identifiers import hash_token
from baton.conversations.choices import ChannelKind
from baton.conversations.models import Channel, Message
from baton.conversations.selectors import find_channel_org_id, list_messages
from baton.organizations.context import open_system_context
from baton.webchat.models import Visitor, WidgetSettings


@dataclass(frozen=True)
class Widget:
    channel: Channel
    settings: WidgetSettings


def get_widget(*, widget_key: str) -> Widget:
    """Raises Channel.DoesNotExist for an unknown `widget_key`. Needs no context."""
    org_id = find_channel_org_id(kind=ChannelKind.WEB, external_id=widget_key)
    if org_id is None:
        raise Channel.DoesNotExist
    with open_system_context(org_id):
        channels = Channel.objects.select_related("org")
        channel = channels.get(kind=ChannelKind.WEB, external_id=widget_key)
        return Widget(channel, get_widget_settings(channel=channel))


def get_widget_settings(*, channel: Channel) -> WidgetSettings:
    """Return the stored settings, or unsaved defaults that allow no site."""
    stored = WidgetSettings.objects.filter(channel=channel).first()
    return stored or WidgetSettings(org_id=channel.org_id, channel=channel)


def find_visitor(*, token: str) -> Visitor | None:
    """Return the visitor for `token`, which has the form `<org_id>.<secret>`. Needs no context."""
    try:
        org_id = UUID(token.partition(".")[0])
    except ValueError:
        return None
    with open_system_context(org_id):
        visitors = Visitor.objects.select_related("channel")
        return visitors.filter(token_hash=hash_token(token)).first()


def list_visitor_messages(*, visitor: Visitor) -> QuerySet[Message]:
    """Include closed conversations: a visitor sees one continuous history."""
    return list_messages().filter(
        conversation__customer_id=visitor.customer_id, conversation__channel_id=visitor.channel_id
    )


def get_visitor_attachment(*, visitor: Visitor, attachment_id: UUID) -> Attachment:
    if not list_visitor_messages(visitor=visitor).filter(attachment_id=attachment_id).exists():
        raise Attachment.DoesNotExist
    return Attachment.objects.get(id=attachment_id)

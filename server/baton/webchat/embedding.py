from django.conf import settings
from django.urls import reverse
from django.utils.html import escape

from baton.conversations.models import Channel


def build_widget_snippet(channel: Channel) -> str:
    """Return the script tag as plain text, which a template escapes for display."""
    # Not `static()`: its hashed file name changes with each release, and sites keep the snippet.
    loader_url = f"{settings.PUBLIC_URL}{settings.STATIC_URL}widget/loader.js"
    widget_key = escape(channel.external_id)
    return f'<script async src="{loader_url}" data-widget-key="{widget_key}"></script>'


def build_chat_page_path(channel: Channel) -> str:
    """Return the chat page's path, which a page of this server can show in an iframe."""
    return reverse("webchat-chat-page", args=[channel.external_id])

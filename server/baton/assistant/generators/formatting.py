"""Converts a model's Markdown to what a channel displays.

A CommonMark parser would also read "5*6 or 6*3" as emphasis, so markers here need word boundaries.
"""

import re

from baton.conversations.choices import ChannelKind

WHATSAPP_MARKERS = {"***": "*_", "**": "*", "__": "*", "*": "_", "_": "_", "~~": "~", "`": "`"}

HEADING_PATTERN = re.compile(r"^#{1,6} +\**(.+?)\**$", re.MULTILINE)
BULLET_PATTERN = re.compile(r"^( *)[*+] +", re.MULTILINE)
LINK_PATTERN = re.compile(r"!?\[([^\[\]\n]*)\]\(([^\s)]+)\)")
SPAN_PATTERN = re.compile(
    r"https?://\S+"
    r"|(?<![\w*])(?P<marker>\*{1,3}|_{1,2}|~~|`)"
    r"(?=\S)(?P<text>.{1,300}?)(?<=\S)"  # The limit bounds the depth of nested spans.
    r"(?P=marker)(?![\w*])"
)


def convert_markdown(markdown: str, channel_kind: str) -> str:
    """Return WhatsApp formatting for that channel, and plain text for any other."""
    text = HEADING_PATTERN.sub(r"**\1**", markdown)
    text = BULLET_PATTERN.sub(r"\1- ", text)
    text = LINK_PATTERN.sub(_convert_link, text)
    return _convert_spans(text, WHATSAPP_MARKERS if channel_kind == ChannelKind.WHATSAPP else {})


def _convert_link(match: re.Match[str]) -> str:
    label, url = match.groups()
    return url if label in url else f"{label} ({url})"


def _convert_spans(text: str, markers: dict[str, str]) -> str:
    def convert_span(match: re.Match[str]) -> str:
        if match["marker"] is None:
            return match[0]
        marker = markers.get(match["marker"], "")
        return f"{marker}{_convert_spans(match['text'], markers)}{marker[::-1]}"

    return SPAN_PATTERN.sub(convert_span, text)

import math
from datetime import datetime

import phonenumbers
from babel import Locale, UnknownLocaleError
from django import template
from django.templatetags.static import static
from django.urls import reverse
from django.utils import dateformat
from django.utils.html import format_html

from baton.accounts.models import SessionToken
from baton.console.sessions import DEVICE_NAME

register = template.Library()


@register.simple_tag(name="console_url", takes_context=True)
def build_console_url(context: template.Context, url_name: str, *args: object) -> str:
    """Return the URL of a page of the current organization."""
    return reverse(f"console:{url_name}", args=[context["organization"].id, *args])


@register.simple_tag(name="icon")
def render_icon(name: str) -> str:
    """Render the symbol `name` of icons.svg."""
    return format_html(
        '<svg class="icon" aria-hidden="true"><use href="{}#{}"/></svg>',
        static("console/icons.svg"),
        name,
    )


@register.filter(name="device_icon")
def get_device_icon(session: SessionToken) -> str:
    return "monitor" if session.device_name == DEVICE_NAME else "cellphone"


@register.filter(name="initials")
def get_initials(name: str) -> str:
    return "".join(word[0] for word in name.split() if word[0].isalnum())[:2].upper() or "#"


@register.filter
def humanize_name(identifier: str) -> str:
    return identifier.replace("_", " ").capitalize()


@register.filter(name="language")
def get_language_name(locale_code: str) -> str:
    try:
        return Locale.parse(locale_code).english_name or locale_code
    except (UnknownLocaleError, ValueError):
        return locale_code


@register.filter(name="phone")
def format_phone(phone: str) -> str:
    """Format an E.164 `phone` for reading. A WhatsApp id can have an unknown country code."""
    try:
        number = phonenumbers.parse(phone)
    except phonenumbers.NumberParseException:
        return phone
    return _prevent_wrapping(
        phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
    )


@register.filter(name="day", expects_localtime=True)
def format_day(value: datetime) -> str:
    return _prevent_wrapping(dateformat.format(value, "j M Y"))


@register.filter(name="day_and_time", expects_localtime=True)
def format_day_and_time(value: datetime) -> str:
    return _prevent_wrapping(dateformat.format(value, "j M Y, H:i"))


@register.filter(name="percent")
def format_percentage(ratio: float) -> str:
    """Round down, so that a ratio just under a target never reads as the target."""
    return f"{math.floor(round(ratio * 100, 6))}%"


def _prevent_wrapping(text: str) -> str:
    return text.replace(" ", "\N{NO-BREAK SPACE}")

"""Allowed sites. Each is stored as a Content-Security-Policy source: `scheme://host[:port]`."""

import re
from fnmatch import fnmatchcase

from django.conf import settings
from django.core.exceptions import ValidationError
from django.utils.encoding import punycode
from django.utils.translation import gettext

from baton.webchat.errors import SiteNotAllowedError

ADDRESS_PATTERN = re.compile(
    r"(?:(?P<scheme>https?)://)?(?P<host>[^:/?#]{1,253})(?::(?P<port>[0-9]{1,5}|\*))?(?:[/?#].*)?"
)
# A wildcard needs two labels after it, which excludes "*" and "*.com".
HOST_PATTERN = re.compile(r"(?:\*\.[a-z0-9-]+\.)?[a-z0-9-]+(?:\.[a-z0-9-]+)*")
DEFAULT_PORTS = {"http": "80", "https": "443"}


def normalize_site(address: str) -> str:
    """Reduce a host name or a page's URL to its origin. Raises ValidationError."""
    match = ADDRESS_PATTERN.fullmatch(address.strip().lower())
    if match is None:
        raise _build_address_error(address)
    try:
        host = punycode(match["host"])
    except UnicodeError:
        raise _build_address_error(address) from None
    if not HOST_PATTERN.fullmatch(host):
        raise _build_address_error(address)

    scheme = match["scheme"] or "https"
    has_default_port = match["port"] in (None, DEFAULT_PORTS[scheme])
    return f"{scheme}://{host}" if has_default_port else f"{scheme}://{host}:{match['port']}"


def list_origin_patterns(allowed_sites: list[str]) -> list[str]:
    """Return `allowed_sites`, their `www.` subdomains, and the server's own origin."""
    www_sites = [
        site.replace("://", "://www.")
        for site in allowed_sites
        if "://*." not in site and "://www." not in site
    ]
    return [settings.PUBLIC_URL, *allowed_sites, *www_sites]


def require_allowed_origin(origin: str | None, allowed_sites: list[str]) -> None:
    """`origin` is None for a request that no other site's page made."""
    patterns = list_origin_patterns(allowed_sites)
    if origin is not None and not any(fnmatchcase(origin, pattern) for pattern in patterns):
        raise SiteNotAllowedError(f"Origin {origin!r} is not among the channel's allowed sites.")


def _build_address_error(address: str) -> ValidationError:
    error = ValidationError(
        gettext("“%(address)s” is not a site address. Enter one such as shop.example.com."),
        code="invalid",
        params={"address": address},
    )
    return ValidationError({"allowed_sites": error})

"""The relay's HTTP API, which is that of gorush. Items hold no customer name or text."""

from typing import Any

import httpx
from django.conf import settings
from django.utils import translation

from baton.notifications.choices import NotificationKind
from baton.notifications.models import DeviceToken, Notification

IOS_PLATFORM = 1
MAX_ITEMS_PER_REQUEST = 100
TIMEOUT_SECONDS = 10
# BadDeviceToken is not listed: a wrong bundle id or APNs environment also causes it.
EXPIRED_TOKEN_ERRORS = {"Unregistered", "ExpiredToken"}

RelayItem = dict[str, Any]

_client = httpx.Client(timeout=TIMEOUT_SECONDS)


class RelayError(Exception):
    """The message omits PUSH_RELAY_URL, which may contain credentials."""


def build_relay_item(notification: Notification, device: DeviceToken) -> RelayItem:
    with translation.override(device.language):
        message = str(NotificationKind(notification.kind).label)
    data = {"org_id": str(notification.org_id)}
    if notification.conversation_id is not None:
        data["conversation_id"] = str(notification.conversation_id)
    item = {
        "notif_id": str(device.id),
        "tokens": [device.token],
        "platform": IOS_PLATFORM,
        "topic": settings.PUSH_IOS_BUNDLE_ID,
        "push_type": "alert",
        "priority": "high",
        "collapse_id": str(notification.subject_id),
        "message": message,
        "data": data,
    }
    return item if notification.is_silent else item | {"sound": "default"}


def post_relay_items(items: list[RelayItem]) -> set[str]:
    """Post `items`, and return the device tokens that APNs has retired. Raises RelayError."""
    # gorush masks the token in its logs, so a failure is matched by notif_id.
    expired_ids = {
        log.get("notif_id")
        for start in range(0, len(items), MAX_ITEMS_PER_REQUEST)
        for log in _post_request(items[start : start + MAX_ITEMS_PER_REQUEST])
        if log.get("error") in EXPIRED_TOKEN_ERRORS
    }
    return {item["tokens"][0] for item in items if item["notif_id"] in expired_ids}


def _post_request(items: list[RelayItem]) -> list[dict[str, str]]:
    token = settings.PUSH_RELAY_TOKEN
    try:
        response = _client.post(
            f"{settings.PUSH_RELAY_URL}/api/push",
            json={"notifications": items},
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )
        if not response.is_success:
            raise RelayError(f"The relay answered with status {response.status_code}.")
        return response.json().get("logs") or []
    except (httpx.HTTPError, ValueError) as error:
        raise RelayError(f"The request raised {type(error).__name__}.") from error

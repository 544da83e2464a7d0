"""A push relay with gorush's HTTP API, which records notifications instead of sending them."""

from collections import deque
from http import HTTPStatus
from typing import Any

from flask import Blueprint, Response, abort, jsonify, request

MAX_NOTIFICATION_COUNT = 100

blueprint = Blueprint("push_relay", __name__, url_prefix="/push")

notifications: deque[dict[str, Any]] = deque(maxlen=1000)


@blueprint.post("/api/push")
def record_notifications() -> Response:
    new_notifications = request.get_json().get("notifications", [])
    if not 0 < len(new_notifications) <= MAX_NOTIFICATION_COUNT:
        abort(HTTPStatus.BAD_REQUEST, f"Expected 1 to {MAX_NOTIFICATION_COUNT} notifications.")
    notifications.extendleft(new_notifications)
    return jsonify(success="ok", counts=len(new_notifications), logs=[])


@blueprint.get("/sent")
def list_notifications() -> Response:
    """Return the notifications newest first, optionally only those for the `token` parameter."""
    token = request.args.get("token")
    return jsonify(
        [
            notification
            for notification in list(notifications)
            if not token or token in notification["tokens"]
        ]
    )

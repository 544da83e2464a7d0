"""A push relay with gorush's HTTP API, which records notifications instead of sending them."""

from collections import deque
from http import HTTPStatus
from typing import Any

from flask import Blueprint, Response, abort, jsonify, request

MAX_ITEMS_PER_REQUEST = 100

blueprint = Blueprint("push_relay", __name__, url_prefix="/push")

items: deque[dict[str, Any]] = deque(maxlen=1000)


@blueprint.post("/api/push")
def record_items() -> Response:
    new_items = request.get_json().get("notifications", [])
    if not 0 < len(new_items) <= MAX_ITEMS_PER_REQUEST:
        abort(HTTPStatus.BAD_REQUEST, f"Expected 1 to {MAX_ITEMS_PER_REQUEST} notifications.")
    items.extendleft(new_items)
    return jsonify(success="ok", counts=len(new_items), logs=[])


@blueprint.get("/sent")
def list_items() -> Response:
    """Return the items newest first, optionally only those for the `token` parameter."""
    token = request.args.get("token")
    return jsonify([item for item in list(items) if not token or token in item["tokens"]])

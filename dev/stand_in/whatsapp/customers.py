"""Simulates WhatsApp customers, and lets a developer or a test inspect and script the Graph API."""

import time
from collections import deque
from http import HTTPStatus
from typing import Literal

from flask import Blueprint, Response, jsonify, make_response, request
from pydantic import BaseModel, Field, ValidationError

from dev.sample_data.whatsapp.accounts import PHONE_NUMBER_IDS, Account
from dev.sample_data.whatsapp.items import MESSAGE_BUILDERS, UPDATE_BUILDERS, build_item
from dev.stand_in.baton_client import forward_response
from dev.stand_in.whatsapp.refusals import format_validation_error
from dev.stand_in.whatsapp.state import ChatLine, state_by_number
from dev.stand_in.whatsapp.webhooks import post_status, post_webhook

ITEM_NAMES = [*MESSAGE_BUILDERS, *UPDATE_BUILDERS]

blueprint = Blueprint("whatsapp_customers", __name__, url_prefix="/whatsapp")


class Chat(BaseModel):
    phone_number_id: str
    customer: str = Field(min_length=1, description="A wa_id, or a user id such as BR.4021")

    @property
    def lines(self) -> list[ChatLine]:
        return state_by_number[self.phone_number_id].lines_by_customer[self.customer]


class CustomerMessage(Chat):
    name: str = ""
    type: str = Field("text", pattern=f"^({'|'.join(ITEM_NAMES)})$")
    text: str = ""
    hours_ago: float = 0
    target_id: str = ""


class FailureScript(BaseModel, coerce_numbers_to_str=True):
    phone_number_id: str
    call: Literal["messages", "media"] = "messages"
    failure: str = Field(pattern=r"^([0-9]+|http_503|lost_response|timeout|undeliverable)$")
    count: int = Field(1, ge=0, le=10_000)


@blueprint.app_context_processor
def get_template_variables() -> dict[str, object]:
    return {"whatsapp_item_names": ITEM_NAMES, "phone_number_ids": PHONE_NUMBER_IDS}


@blueprint.errorhandler(ValidationError)
def render_validation_error(error: ValidationError) -> Response:
    return _refuse_input(format_validation_error(error))


@blueprint.post("/messages")
def send_message() -> Response:
    """Send a signed webhook, and return the `id` of its item."""
    message = CustomerMessage.model_validate(request.get_json())
    if message.type in UPDATE_BUILDERS and not message.target_id:
        return _refuse_input(f"target_id: choose the message for this {message.type}.")
    account = Account(message.phone_number_id)
    timestamp = time.time() - message.hours_ago * 3600
    item = build_item(
        message.type, timestamp=timestamp, text=message.text, target_id=message.target_id
    )
    _record_message(message, item["id"], timestamp)

    has_phone = message.customer.isdecimal()
    if message.type == "echo":
        item |= {"from": account.wa_id, "to" if has_phone else "to_user_id": message.customer}
        response = post_webhook(account, "smb_message_echoes", message_echoes=[item])
    else:
        item["from" if has_phone else "from_user_id"] = message.customer
        contact = {
            "wa_id" if has_phone else "user_id": message.customer,
            "profile": {"name": message.name},
        }
        response = post_webhook(account, "messages", contacts=[contact], messages=[item])
    return forward_response(response) if response.is_error else jsonify(id=item["id"])


@blueprint.get("/messages")
def list_messages() -> Response:
    """Return the chat on the customer's phone, newest first."""
    return jsonify(Chat.model_validate(request.args.to_dict()).lines[::-1])


@blueprint.post("/read")
def read_replies() -> Response:
    chat = Chat.model_validate(request.get_json())
    for line in list(chat.lines):
        if line.direction == "outbound" and line.status not in ("read", "failed"):
            post_status(Account(chat.phone_number_id), line, "read")
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post("/failures")
def script_failures() -> Response:
    """Make the number's next `count` calls fail. A `count` of 0 cancels the script."""
    script = FailureScript.model_validate(request.get_json())
    state = state_by_number[script.phone_number_id]
    state.failures_by_call[script.call] = deque([script.failure] * script.count)
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.get("/sent")
def list_accepted_bodies() -> Response:
    """Return the request bodies that the Graph API accepted, oldest first."""
    return jsonify(state_by_number[request.args["phone_number_id"]].accepted_bodies)


def _record_message(message: CustomerMessage, message_id: str, timestamp: float) -> None:
    direction = "outbound" if message.type == "echo" else "inbound"
    text = message.text if message.type == "text" else f"[{message.type}] {message.text}"
    message.lines.append(ChatLine(message_id, direction, text, "delivered"))
    if message.type not in ("echo", "number_change"):
        timestamps = state_by_number[message.phone_number_id].last_timestamp_by_customer
        timestamps[message.customer] = max(timestamp, timestamps.get(message.customer, 0))


def _refuse_input(message: str) -> Response:
    return make_response({"message": message}, HTTPStatus.BAD_REQUEST)

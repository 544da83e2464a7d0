"""Simulates the part of the Graph API that Baton calls."""

import secrets
import time
from http import HTTPStatus
from threading import Thread
from typing import Any, TypeVar

import httpx
from flask import Blueprint, Response, abort, jsonify, request, url_for
from pydantic import BaseModel, ValidationError

from dev.sample_data.whatsapp.accounts import Account
from dev.sample_data.whatsapp.items import generate_message_id
from dev.sample_data.whatsapp.media import FILE_BY_MEDIA_ID
from dev.sample_data.whatsapp.templates import TEMPLATES
from dev.stand_in.whatsapp.refusals import (
    apply_scripted_failure,
    authenticate_request,
    format_validation_error,
    refuse_request,
)
from dev.stand_in.whatsapp.request_bodies import MessageRequest, ReadRequest, render_message
from dev.stand_in.whatsapp.state import ChatLine, NumberState, state_by_number
from dev.stand_in.whatsapp.webhooks import post_status

WINDOW_SECONDS = 24 * 3600
MAX_PHOTO_BYTES = 5 * 1024 * 1024
PHOTO_SIGNATURES = {"image/jpeg": b"\xff\xd8\xff", "image/png": b"\x89PNG"}
# Small, so that a client that does not follow the pages misses templates.
MAX_TEMPLATE_PAGE_SIZE = 2
WEBHOOK_RETRY_DELAYS_IN_SECONDS = [1, 2, 4, *[8] * 15]
# Longer than Baton waits for a response.
TIMEOUT_DELAY_SECONDS = 20

ModelT = TypeVar("ModelT", bound=BaseModel)

blueprint = Blueprint("graph_api", __name__, url_prefix="/graph/v26.0")


@blueprint.get("/<object_id>")
def get_object(object_id: str) -> Response:
    """Return the token's phone number, or the location of a media file."""
    account = authenticate_request(phone_number_id=request.args.get("phone_number_id"))
    if object_id == account.phone_number_id:
        return jsonify(id=object_id, **account.profile)
    apply_scripted_failure(account, "media")
    if object_id not in FILE_BY_MEDIA_ID:
        refuse_request(100, f"Object with ID '{object_id}' does not exist.")
    url = url_for(".download_media", media_id=object_id, _external=True)
    return jsonify(id=object_id, url=url, mime_type=FILE_BY_MEDIA_ID[object_id].mime)


@blueprint.get("/attachments/<media_id>")
def download_media(media_id: str) -> Response:
    authenticate_request()
    sample = FILE_BY_MEDIA_ID.get(media_id) or abort(HTTPStatus.NOT_FOUND)
    return Response(sample.content, content_type=sample.mime)


@blueprint.post("/<phone_number_id>/media")
def upload_media(phone_number_id: str) -> Response:
    apply_scripted_failure(authenticate_request(phone_number_id=phone_number_id), "media")
    file = request.files.get("file")
    if file is None or request.form.get("messaging_product") != "whatsapp":
        refuse_request(100, "The parameters messaging_product and file are required.")
    content, signature = file.read(), PHOTO_SIGNATURES.get(file.mimetype)
    if signature is None or not content.startswith(signature) or len(content) > MAX_PHOTO_BYTES:
        refuse_request(131053, "file must be a JPEG or PNG of at most 5 MB, with its true type.")
    media_id = str(secrets.randbelow(10**15))
    state_by_number[phone_number_id].uploaded_media_ids.add(media_id)
    return jsonify(id=media_id)


@blueprint.post("/<waba_id>/subscribed_apps")
def subscribe_app(waba_id: str) -> Response:
    authenticate_request(waba_id=waba_id)
    return jsonify(success=True)


@blueprint.get("/<waba_id>/message_templates")
def list_templates(waba_id: str) -> Response:
    authenticate_request(waba_id=waba_id)
    start = request.args.get("after", 0, type=int)
    end = start + min(request.args.get("limit", 25, type=int), MAX_TEMPLATE_PAGE_SIZE)
    paging: dict[str, Any] = {"cursors": {"before": str(start), "after": str(end)}}
    if end < len(TEMPLATES):
        paging["next"] = url_for(".list_templates", waba_id=waba_id, after=end, _external=True)
    return jsonify(data=TEMPLATES[start:end], paging=paging)


@blueprint.post("/<phone_number_id>/messages")
def post_message(phone_number_id: str) -> Response:
    account = authenticate_request(phone_number_id=phone_number_id)
    state = state_by_number[phone_number_id]
    if "status" in request.get_json():
        return _mark_read(state, _parse_body(ReadRequest))

    message = _parse_body(MessageRequest)
    if message.customer == account.wa_id:
        refuse_request(131021)
    text = render_message(message, state.uploaded_media_ids)
    failure = apply_scripted_failure(account, "messages")
    line = ChatLine(
        generate_message_id(), "outbound", text, "accepted", message.biz_opaque_callback_data
    )
    state.accepted_bodies.append(request.get_json())
    state.lines_by_customer[message.customer].append(line)
    statuses = _choose_statuses(state, message, failure)
    Thread(target=_post_statuses, args=(account, line, statuses), daemon=True).start()
    if failure == "timeout":
        time.sleep(TIMEOUT_DELAY_SECONDS)
    if failure == "lost_response":
        abort(HTTPStatus.BAD_GATEWAY)
    contact = {"input": message.to or message.recipient}
    return jsonify(messaging_product="whatsapp", contacts=[contact], messages=[{"id": line.id}])


def _parse_body(model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(request.data)
    except ValidationError as error:
        refuse_request(100, format_validation_error(error))


def _mark_read(state: NumberState, receipt: ReadRequest) -> Response:
    for lines in list(state.lines_by_customer.values()):
        ids = [line.id for line in lines]
        if receipt.message_id not in ids:
            continue
        read_lines = lines[: ids.index(receipt.message_id) + 1]
        if read_lines[-1].direction != "inbound":
            refuse_request(100, "message_id is not an incoming message.")
        for line in read_lines:
            if line.direction == "inbound":
                line.status = "read"
    state.accepted_bodies.append(request.get_json())
    return jsonify(success=True)


def _choose_statuses(
    state: NumberState, message: MessageRequest, failure: str | None
) -> list[tuple[str, int | None]]:
    """The window of a customer whose webhooks another program sent is unknown, so it is open."""
    if failure == "undeliverable":
        return [("failed", 131026)]
    last_timestamp = state.last_timestamp_by_customer.get(message.customer)
    if last_timestamp is None:
        return [("sent", None)]
    if message.type != "template" and time.time() - last_timestamp > WINDOW_SECONDS:
        return [("failed", 131047)]
    return [("sent", None), ("delivered", None)]


def _post_statuses(
    account: Account, line: ChatLine, statuses: list[tuple[str, int | None]]
) -> None:
    for status, error_code in statuses:
        for delay in WEBHOOK_RETRY_DELAYS_IN_SECONDS:
            try:
                post_status(account, line, status, error_code)
                break
            except httpx.HTTPError:
                time.sleep(delay)

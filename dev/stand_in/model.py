"""A chat-completions endpoint that follows a script. No language model is involved."""

import json
from collections import deque
from dataclasses import dataclass, field
from http import HTTPStatus
from threading import Event
from typing import Any

from flask import Blueprint, Response, jsonify, request

HOLD_TIMEOUT_SECONDS = 120

blueprint = Blueprint("model", __name__, url_prefix="/model")


@dataclass(frozen=True, kw_only=True)
class ScriptedResponse:
    match: str = ""
    """Text that the request's last message must contain."""
    reply: str = ""
    outcome: str = "answered"
    source_numbers: list[int] = field(default_factory=lambda: [1])
    content: str | None = None
    """Sent instead of the JSON of `reply`, `outcome` and `source_numbers`."""
    finish_reason: str = "stop"
    status: int = HTTPStatus.OK
    is_held: bool = False
    """Whether the response waits for POST /model/release."""


script: list[ScriptedResponse] = []
received_requests: deque[dict[str, Any]] = deque(maxlen=1000)
release_event = Event()


@blueprint.post("/script")
def append_response() -> Response:
    """Add a ScriptedResponse, which answers one request."""
    scripted = ScriptedResponse(**request.get_json())
    if scripted.is_held:
        release_event.clear()
    script.append(scripted)
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post("/release")
def release_responses() -> Response:
    release_event.set()
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.get("/requests")
def list_requests() -> Response:
    """Return the request bodies newest first, each with its Authorization header."""
    return jsonify(list(received_requests))


@blueprint.post("/v1/chat/completions")
def complete_chat() -> tuple[Response, int]:
    body = request.get_json()
    received_requests.appendleft(body | {"authorization": request.headers.get("Authorization")})
    scripted = _dequeue_response(body["messages"])
    if scripted.is_held:
        release_event.wait(HOLD_TIMEOUT_SECONDS)
    if scripted.status != HTTPStatus.OK:
        error = {"message": "Scripted failure", "type": "api_error", "code": scripted.status}
        return jsonify(error=error), scripted.status

    output = {
        "outcome": scripted.outcome,
        "source_numbers": scripted.source_numbers,
        "reply": scripted.reply,
    }
    content = json.dumps(output) if scripted.content is None else scripted.content
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "message": message, "finish_reason": scripted.finish_reason}
    return jsonify(model=body["model"], choices=[choice]), HTTPStatus.OK


def _dequeue_response(messages: list[dict[str, str]]) -> ScriptedResponse:
    """Return the first matching scripted response, or else quote the prompt's first source."""
    for scripted in script:
        if scripted.match in messages[-1]["content"]:
            script.remove(scripted)
            return scripted
    sources = json.loads(messages[0]["content"].rpartition("\n")[2])
    if not sources:
        return ScriptedResponse(outcome="no_answer")
    return ScriptedResponse(reply=sources[0]["answer"])

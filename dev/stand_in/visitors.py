"""Simulates web visitors. A visitor is identified by a widget key and a name."""

from uuid import uuid4

from flask import Blueprint, Response, jsonify, request

from dev.stand_in.baton_client import forward_response, get_baton_client

blueprint = Blueprint("visitors", __name__)

headers_by_visitor: dict[tuple[str, str], dict[str, str]] = {}


@blueprint.post("/visitor/messages")
def send_message() -> Response:
    """Send `body` as the visitor `name`, who is created on their first message."""
    data = request.get_json()
    visitor = (data["widget_key"], data["name"])
    if visitor not in headers_by_visitor:
        response = get_baton_client().post("/webchat/visitors", json=data)
        if response.is_error:
            return forward_response(response)
        headers_by_visitor[visitor] = {"Authorization": f"Bearer {response.json()['token']}"}

    message = {"client_id": str(uuid4()), "body": data["body"]}
    headers = headers_by_visitor[visitor]
    return forward_response(
        get_baton_client().post("/webchat/messages", json=message, headers=headers)
    )


@blueprint.get("/visitor/messages")
def list_messages() -> Response:
    headers = headers_by_visitor.get((request.args["widget_key"], request.args["name"]))
    if headers is None:
        return jsonify(results=[], next=None)
    return forward_response(get_baton_client().get("/webchat/messages", headers=headers))

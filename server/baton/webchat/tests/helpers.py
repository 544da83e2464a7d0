from uuid import uuid4

from baton.webchat.services import update_widget_settings
from tests.clients import ApiClient, create_token_client


def post_visitor(widget_key, **headers):
    data = {"widget_key": widget_key, "name": "Nara"}
    return ApiClient().post("/webchat/visitors", data, headers=headers)


def create_visitor_client(channel):
    return create_token_client(post_visitor(channel.external_id).json()["token"], channel.org_id)


def post_message(client, body="Hello", client_id=None):
    return client.post("/webchat/messages", {"client_id": client_id or uuid4(), "body": body})


def list_message_values(client, field_name):
    return [message[field_name] for message in client.get("/webchat/messages").json()["results"]]


def configure_widget(member, channel, **changes):
    fields = {"allowed_sites": [], "greeting": "", "color": ""} | changes
    return update_widget_settings(member=member, channel_id=channel.id, **fields)

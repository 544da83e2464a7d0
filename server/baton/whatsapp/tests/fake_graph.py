import json
from uuid import uuid4

import httpx

from baton.conversations.models import Message
from baton.conversations.tasks import deliver_queued_messages
from baton.conversations.tests.helpers import post_message


class FakeGraph:
    """Answers with `responses` in turn, and accepts every message once they run out."""

    def __init__(self):
        self.requests = []
        self.responses = []

    @property
    def message_bodies(self):
        requests = [item for item in self.requests if item.url.path.endswith("/messages")]
        return [json.loads(request.content) for request in requests]

    def add_json(self, **body):
        self.responses.append(httpx.Response(200, json=body))

    def add_error(self, code, message="Refused"):
        self.responses.append(
            httpx.Response(400, json={"error": {"code": code, "message": message}})
        )

    def handle_request(self, request):
        self.requests.append(request)
        if not self.responses:
            self.add_json(success=True, messages=[{"id": f"wamid.{uuid4().hex}"}])
        response = self.responses.pop(0)
        if isinstance(response, Exception):
            raise response
        return response(request) if callable(response) else response


def run_delivery(message):
    deliver_queued_messages(message.org_id, message.conversation_id)
    message.refresh_from_db()
    return message


def send_reply(client, conversation, body="On its way", **fields):
    """Post a reply, and run the worker."""
    response = post_message(client, conversation, body, **fields)
    assert response.status_code == 201, response.json()
    return run_delivery(Message.objects.get(id=response.json()["id"]))

from datetime import timedelta
from threading import Thread

import pytest
from django.utils import timezone
from flask import Flask
from werkzeug.serving import make_server

from baton.assistant import tasks
from baton.assistant.tests.factories import KnowledgeEntryFactory
from baton.conversations.choices import Mode
from baton.conversations.tests.helpers import receive_text
from dev.stand_in import model as stand_in_model
from tests.factories import ConversationFactory


@pytest.fixture
def entry(organization):
    return KnowledgeEntryFactory(org=organization)


@pytest.fixture
def automated_conversation(organization):
    return ConversationFactory(org=organization, mode=Mode.AUTOMATION)


@pytest.fixture
def run_worker(time_machine):
    """Advances the stopped clock by `delay_seconds`, then runs the reply task."""
    time_machine.move_to(timezone.now(), tick=False)

    def run_task(conversation, delay_seconds=2):
        time_machine.shift(timedelta(seconds=delay_seconds))
        tasks.reply_to_conversation(conversation.org_id, conversation.id)
        conversation.refresh_from_db()

    return run_task


@pytest.fixture
def send_burst(run_worker):
    """Delivers customer messages, then runs the reply task."""

    def deliver_messages(conversation, *bodies):
        for body in bodies:
            receive_text(conversation, body)
        run_worker(conversation)

    return deliver_messages


@pytest.fixture
def request_draft(organization, send_burst):
    """Returns the draft for a new customer's question."""

    def request_draft_as_new_customer(question):
        conversation = ConversationFactory()
        send_burst(conversation, question)
        return conversation.drafts.get()

    return request_draft_as_new_customer


class ScriptedModel:
    def __init__(self, client):
        self._client = client

    def add_response(self, **fields):
        assert self._client.post("/model/script", json=fields).status_code == 204

    def list_requests(self):
        return self._client.get("/model/requests").json


@pytest.fixture
def model(settings):
    """Serves the stand-in's endpoint on a free loopback port, as the operator's model."""
    application = Flask(__name__)
    application.register_blueprint(stand_in_model.blueprint)
    server = make_server("127.0.0.1", 0, application, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    settings.AI_BASE_URL = f"http://127.0.0.1:{server.port}/model/v1"
    settings.AI_MODEL = "scripted"
    yield ScriptedModel(application.test_client())
    stand_in_model.release_event.set()
    server.shutdown()
    stand_in_model.script.clear()
    stand_in_model.received_requests.clear()

from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from baton.attachments.models import Attachment
from baton.attachments.tests.factories import create_attachment, upload_photo
from baton.conversations.choices import Mode
from baton.conversations.tasks import delete_unsent_attachments
from baton.conversations.tests.helpers import post_message
from tests.clients import create_member_client
from tests.factories import ConversationFactory


@pytest.fixture
def conversation(organization):
    return ConversationFactory(org=organization, mode=Mode.HUMAN)


@pytest.fixture
def upload(agent):
    return create_attachment(uploader=agent)


def test_uploaded_photo_is_sent_without_caption(agent_client, conversation):
    attachment = upload_photo(agent_client).json()

    message = post_message(agent_client, conversation, "", attachment_id=attachment["id"]).json()

    assert (message["kind"], message["attachment"]) == ("image", attachment)


def test_uploader_reads_unsent_upload(agent_client, upload):
    response = agent_client.get(f"/attachments/{upload.id}", headers={"Accept": "image/*"})

    assert response.status_code == 200


def test_unsent_upload_is_hidden_from_colleague(colleague, upload):
    assert create_member_client(colleague).get(f"/attachments/{upload.id}").status_code == 404


def test_colleague_reads_sent_photo(agent_client, colleague, conversation, upload):
    post_message(agent_client, conversation, attachment_id=upload.id)

    assert create_member_client(colleague).get(f"/attachments/{upload.id}").status_code == 200


def test_deactivated_uploader_cannot_read_photo(agent, agent_client, upload):
    agent.save_changes(active=False)

    assert agent_client.get(f"/attachments/{upload.id}").status_code == 403


def test_colleague_cannot_send_upload(colleague, conversation, upload):
    response = post_message(create_member_client(colleague), conversation, attachment_id=upload.id)

    assert (response.status_code, response.json()["code"]) == (404, "attachment_not_found")


def test_upload_belongs_to_one_message(agent_client, conversation, upload):
    post_message(agent_client, conversation, attachment_id=upload.id)

    response = post_message(agent_client, conversation, attachment_id=upload.id)

    assert response.json()["code"] == "attachment_not_found"


def test_repeated_client_id_returns_photo_message(agent_client, conversation, upload):
    first = post_message(agent_client, conversation, client_id="same", attachment_id=upload.id)

    second = post_message(agent_client, conversation, client_id="same", attachment_id=upload.id)

    assert second.json() == first.json()


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
def test_unsent_upload_is_deleted_after_24_hours(upload, time_machine, age_hours, is_kept):
    time_machine.move_to(timezone.now() + timedelta(hours=age_hours))

    delete_unsent_attachments()

    assert Attachment.objects.exists() == is_kept
    assert default_storage.exists(upload.storage_path) == is_kept


def test_cleanup_keeps_sent_photo(agent_client, conversation, upload, time_machine):
    post_message(agent_client, conversation, attachment_id=upload.id)
    time_machine.move_to(timezone.now() + timedelta(hours=25))

    delete_unsent_attachments()

    assert agent_client.get(f"/attachments/{upload.id}").status_code == 200

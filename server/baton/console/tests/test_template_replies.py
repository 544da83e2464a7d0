from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from baton.attachments.tests.factories import encode_image
from baton.console.tests.clients import get_form_errors
from baton.conversations.models import Message
from baton.whatsapp.tests.factories import MessageTemplateFactory

PHOTO_COMPONENTS = [{"type": "HEADER", "format": "IMAGE"}, {"type": "BODY", "text": "New in!"}]


@pytest.fixture
def submit_template(agent_console):
    defaults = {"client_id": uuid4(), "phone": "55 5550 0142", "body_1": "Nara"}
    url = agent_console.build_url("template-replies")
    return lambda template, **fields: agent_console.post(
        f"{url}?template={template.id}", defaults | fields
    )


def test_agent_sends_template_to_typed_phone(submit_template):
    submit_template(MessageTemplateFactory())

    assert Message.objects.get().conversation.customer.phone == "+525555500142"


def test_repeated_submission_sends_once(submit_template):
    template = MessageTemplateFactory()

    submit_template(template)
    submit_template(template)

    assert Message.objects.count() == 1


def test_invalid_phone_keeps_typed_values(submit_template):
    response = submit_template(MessageTemplateFactory(), phone="12")

    assert "phone" in get_form_errors(response)
    assert 'value="Nara"' in response.text


def test_large_header_photo_is_scaled_down(submit_template):
    photo = SimpleUploadedFile("photo.png", encode_image((3200, 1600), "PNG"))

    submit_template(MessageTemplateFactory(components=PHOTO_COMPONENTS), photo=photo)

    attachment = Message.objects.get().attachment
    assert (attachment.width, attachment.height) == (1600, 800)


def test_unreadable_header_photo_shows_field_error(submit_template):
    photo = SimpleUploadedFile("photo.jpg", b"not a photo")

    response = submit_template(MessageTemplateFactory(components=PHOTO_COMPONENTS), photo=photo)

    assert "photo" in get_form_errors(response)


def test_list_omits_unsupported_template(agent_console):
    supported = MessageTemplateFactory()
    unsupported = MessageTemplateFactory(components=[{"type": "CAROUSEL"}])

    text = agent_console.get_page("template-replies").text

    assert str(supported.id) in text
    assert str(unsupported.id) not in text

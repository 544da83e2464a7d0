from baton.assistant.models import AssistantSettings
from baton.assistant.tests.helpers import UNKNOWN_QUESTION, list_ai_replies
from baton.conversations.tests.helpers import receive_text
from baton.organizations.models import Organization


def test_default_fallback_draft_uses_organization_language(conversation, run_worker):
    Organization.objects.update(language="es")
    receive_text(conversation, UNKNOWN_QUESTION)

    run_worker(conversation)

    assert conversation.drafts.get().body.startswith("Gracias por tu mensaje.")


def test_default_handoff_reply_uses_organization_language(automated_conversation, run_worker):
    Organization.objects.update(language="pt-br")
    receive_text(automated_conversation, UNKNOWN_QUESTION)

    run_worker(automated_conversation)

    assert list_ai_replies(automated_conversation)[0].startswith("Agradecemos sua mensagem.")


def test_custom_fallback_ignores_organization_language(organization, conversation, run_worker):
    Organization.objects.update(language="es")
    AssistantSettings.objects.create(
        id=organization.id, org=organization, fallback_reply="One moment."
    )
    receive_text(conversation, UNKNOWN_QUESTION)

    run_worker(conversation)

    assert conversation.drafts.get().body == "One moment."

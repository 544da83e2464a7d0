from baton.console.tests.clients import get_form_errors, list_rows
from baton.saved_replies.models import SavedReply
from baton.saved_replies.tests.factories import SavedReplyFactory


def test_supervisor_edits_saved_reply(supervisor_console):
    reply = SavedReplyFactory()

    supervisor_console.submit_form("saved-reply", reply.id, shortcut="bye", body="Até logo")

    assert SavedReply.objects.values_list("shortcut", "body").get() == ("bye", "Até logo")


def test_search_matches_body(supervisor_console):
    reply = SavedReplyFactory(body="Até logo")
    SavedReplyFactory()

    assert list_rows(supervisor_console.get_page("saved-replies", q="ate logo")) == [reply]


def test_duplicate_shortcut_shows_field_error(supervisor_console):
    supervisor_console.submit_form("saved-reply-new", shortcut="hello", body="Hi")

    response = supervisor_console.submit_form("saved-reply-new", shortcut="Hello", body="Hola")

    assert "shortcut" in get_form_errors(response)


def test_supervisor_deletes_saved_reply(supervisor_console):
    supervisor_console.submit_form("saved-reply-delete", SavedReplyFactory().id)

    assert not SavedReply.objects.exists()

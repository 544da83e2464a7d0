from baton.whatsapp import tasks
from baton.whatsapp.selectors import list_templates
from baton.whatsapp.tests.factories import MessageTemplateFactory
from baton.whatsapp.tests.webhooks import post_change


def build_listing(name, status="APPROVED"):
    return {"name": name, "language": "en_US", "status": status}


def sync_after_status_webhook(number):
    post_change(number, "message_template_status_update", metadata=None, event="PAUSED")
    tasks.sync_due_templates(number.org_id, number.channel_id)


def test_sync_removes_template_that_is_no_longer_approved(number, graph):
    MessageTemplateFactory(channel=number.channel, name="paused")
    graph.add_json(data=[build_listing("approved"), build_listing("paused", "PAUSED")])

    sync_after_status_webhook(number)

    assert [template.name for template in list_templates()] == ["approved"]


def test_sync_reads_every_page(number, graph):
    cursors = {"after": "cursor-1"}
    graph.add_json(data=[build_listing("first")], paging={"cursors": cursors, "next": "more"})
    graph.add_json(data=[build_listing("second")], paging={"cursors": cursors})

    sync_after_status_webhook(number)

    assert [template.name for template in list_templates()] == ["first", "second"]
    assert [request.url.params.get("after") for request in graph.requests] == [None, "cursor-1"]

from baton.whatsapp import tasks
from baton.whatsapp.selectors import list_templates
from baton.whatsapp.tests.factories import MessageTemplateFactory
from baton.whatsapp.tests.webhooks import post_change


def build_listing(name, status="APPROVED"):
    return {"name": name, "language": "en_US", "status": status}


def test_status_webhook_syncs_approved_templates_of_every_page(number, graph):
    MessageTemplateFactory(channel=number.channel, name="paused")
    cursors = {"after": "cursor-1"}
    graph.add_json(data=[build_listing("first")], paging={"cursors": cursors, "next": "more"})
    last_page = [build_listing("second"), build_listing("paused", "PAUSED")]
    graph.add_json(data=last_page, paging={"cursors": cursors})

    post_change(number, "message_template_status_update", metadata=None, event="PAUSED")
    tasks.sync_due_templates(number.org_id, number.channel_id)

    assert [template.name for template in list_templates()] == ["first", "second"]
    assert [request.url.params.get("after") for request in graph.requests] == [None, "cursor-1"]

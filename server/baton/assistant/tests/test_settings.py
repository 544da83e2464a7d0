import pytest

from baton.assistant.models import DEFAULT_FALLBACK_REPLY


def test_update_keeps_omitted_fields(supervisor_client):
    supervisor_client.patch("/assistant/settings", {"instructions": "Be brief."})

    row = supervisor_client.get("/assistant/settings").json()
    assert (row["instructions"], row["fallback_reply"]) == ("Be brief.", DEFAULT_FALLBACK_REPLY)


def test_first_write_is_newer_revision_of_default_row(supervisor_client):
    defaults = supervisor_client.get("/assistant/settings").json()

    paused = supervisor_client.post("/assistant/pause").json()

    assert (paused["id"], paused["revision"]) == (defaults["id"], defaults["revision"] + 1)


def test_pause_is_announced_as_event(agent_client, supervisor_client):
    supervisor_client.post("/assistant/pause")

    event = agent_client.get("/events?after=0").json()["results"][-1]

    assert (event["type"], event["row"]["is_automation_paused"]) == ("assistant:updated", True)


def test_resume_ends_pause(supervisor_client):
    supervisor_client.post("/assistant/pause")

    assert not supervisor_client.post("/assistant/resume").json()["is_automation_paused"]


@pytest.mark.parametrize(
    ("method", "path"), [("patch", "settings"), ("post", "pause"), ("post", "resume")]
)
def test_agent_cannot_change_settings(agent_client, method, path):
    assert getattr(agent_client, method)(f"/assistant/{path}").status_code == 403


@pytest.mark.parametrize("data", [{"fallback_reply": " "}, {"reply_limit": 0}])
def test_invalid_value_is_refused(supervisor_client, data):
    response = supervisor_client.patch("/assistant/settings", data)

    assert list(response.json()["fields"]) == list(data)

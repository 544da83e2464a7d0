from django.core.management import call_command


def create_customer(client):
    return client.post("/customers", {"name": "Ana"}).json()


def test_reset_expires_earlier_sequence(agent_client):
    create_customer(agent_client)
    sequence = agent_client.get("/events").json()["latest_sequence"]

    call_command("reset_event_log")

    assert agent_client.get("/events", {"after": sequence}).status_code == 410


def test_log_continues_after_reset(agent_client):
    call_command("reset_event_log")
    sequence = agent_client.get("/events").json()["latest_sequence"]

    customer = create_customer(agent_client)

    events = agent_client.get("/events", {"after": sequence}).json()["results"]
    assert [event["row"] for event in events] == [customer]

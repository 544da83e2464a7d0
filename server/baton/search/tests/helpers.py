def fetch_results(client, query):
    response = client.get("/search", {"q": query})
    assert response.status_code == 200, response.json()
    return response.json()["results"]


def fetch_conversation_ids(client, query):
    return [result["conversation"]["id"] for result in fetch_results(client, query)]


def fetch_message_ids(client, query):
    return [result["message_id"] for result in fetch_results(client, query)]

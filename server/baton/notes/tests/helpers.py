def post_note(client, conversation, body="floor price 740", **fields):
    data = {"customer_id": conversation.customer_id, "conversation_id": conversation.id}
    return client.post("/notes", data | {"body": body} | fields)

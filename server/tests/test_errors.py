import pytest


@pytest.mark.parametrize(
    "body",
    ["{", "[]", "null", '{"email": {}}', '{"email": "\\ud800@a.co"}', "[" * 100_000],
    ids=["truncated", "array", "null", "wrong type", "lone surrogate", "deep nesting"],
)
def test_malformed_body_gets_400_in_error_shape(anonymous_client, body):
    response = anonymous_client.post("/auth/code", body, content_type="application/json")

    assert response.status_code == 400
    assert {"code", "message"} <= set(response.json())


def test_oversized_body_gets_413(anonymous_client):
    assert anonymous_client.post("/auth/code", {"email": "a" * 5_000_000}).status_code == 413


def test_unknown_path_gets_404_in_error_shape(anonymous_client):
    assert anonymous_client.get("/unknown").json()["code"] == "not_found"

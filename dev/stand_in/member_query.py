"""Runs a GET request against the real server as a chosen member."""

from flask import Blueprint, Response, request

from dev.sample_data.logins import PASSWORD
from dev.stand_in.baton_client import forward_response, get_baton_client

blueprint = Blueprint("member_query", __name__)


@blueprint.post("/member/query")
def run_query() -> Response:
    """Request `path` as `email`, in `org_id` or else in the member's first organization."""
    data = request.get_json()
    client = get_baton_client()
    session = client.post("/auth/password", json={"email": data["email"], "password": PASSWORD})
    if session.is_error:
        return forward_response(session)

    headers = {"Authorization": f"Bearer {session.json()['token']}"}
    memberships = client.get("/me/memberships", headers=headers).json()["results"]
    first_org_id = memberships[0]["org_id"] if memberships else ""
    headers["X-Organization-Id"] = data.get("org_id") or first_org_id
    # The leading slash keeps the request, and its token, on Baton's server.
    response = client.get(f"/{data['path'].lstrip('/')}", headers=headers)
    client.post("/auth/sign-out", headers=headers)
    return forward_response(response)

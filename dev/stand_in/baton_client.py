import os
from functools import cache

import httpx
from flask import Response


@cache
def get_baton_client() -> httpx.Client:
    return httpx.Client(base_url=os.environ["PUBLIC_URL"], timeout=15, trust_env=False)


def forward_response(response: httpx.Response) -> Response:
    return Response(response.content, response.status_code, content_type="application/json")

"""One call to the operator's chat-completions server. A customer is waiting, so none is retried."""

from functools import cache
from http import HTTPStatus
from typing import Annotated, Literal

import httpx
from django.conf import settings
from pydantic import BaseModel, Field, ValidationError

from baton.assistant.choices import ModelFailure

# A reasoning model spends part of this budget before it writes the reply.
MAX_TOKEN_COUNT = 1500


class ModelError(Exception):
    """Its message is logged, so it holds nothing that the model or a customer wrote."""

    def __init__(self, failure: ModelFailure, message: str) -> None:
        super().__init__(message)
        self.failure = failure


class ModelOutput(BaseModel):
    outcome: Literal["answered", "no_answer", "person_requested", "complaint", "repeated_answer"]
    source_numbers: list[int]
    reply: str


class ResponseMessage(BaseModel):
    content: str


class ResponseChoice(BaseModel):
    message: ResponseMessage
    finish_reason: Literal["stop"]


class ResponseBody(BaseModel):
    choices: Annotated[list[ResponseChoice], Field(min_length=1)]


def request_model_output(prompt: list[dict[str, str]]) -> ModelOutput:
    """Raises ModelError unless the server returns complete output in the requested shape."""
    response = _post_prompt(prompt)
    try:
        content = ResponseBody.model_validate_json(response.content).choices[0].message.content
        # Some servers leave the model's reasoning in front of its output.
        return ModelOutput.model_validate_json(content.rpartition("</think>")[2])
    except ValidationError as error:
        problems = [(item["loc"], item["type"]) for item in error.errors()]
        raise ModelError(ModelFailure.INVALID_OUTPUT, f"Invalid response: {problems}") from None


def _post_prompt(prompt: list[dict[str, str]]) -> httpx.Response:
    key = settings.AI_API_KEY
    schema = {"name": "reply", "schema": ModelOutput.model_json_schema()}
    try:
        response = _get_http_client().post(
            f"{settings.AI_BASE_URL}/chat/completions",
            headers={"Authorization": f"Bearer {key}"} if key else {},
            json={
                "model": settings.AI_MODEL,
                "messages": prompt,
                "temperature": 0,
                "max_tokens": MAX_TOKEN_COUNT,
                "stream": False,
                "response_format": {"type": "json_schema", "json_schema": schema},
            },
            timeout=settings.AI_TIMEOUT_SECONDS,
        )
    except httpx.HTTPError as error:
        raise ModelError(ModelFailure.UNREACHABLE, type(error).__name__) from error
    if response.is_success:
        return response
    is_transient = response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS
    failure = ModelFailure.UNREACHABLE if is_transient else ModelFailure.REFUSED
    raise ModelError(failure, f"HTTP status {response.status_code}")


@cache
def _get_http_client() -> httpx.Client:
    return httpx.Client()

"""The Graph API calls. Make them with no transaction open: each can take many seconds."""

import hmac
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from functools import cache
from typing import IO, Any, TypeVar

import httpx
from django.conf import settings
from pydantic import AliasPath, BaseModel, Field, ValidationError

from baton.conversations.choices import FailureReason
from baton.whatsapp.credentials import decrypt_secret
from baton.whatsapp.failures import TRANSIENT_REASONS
from baton.whatsapp.models import BusinessNumber
from baton.whatsapp.payloads import ErrorPayload, MessageId, Text, declare_nested_field

MEDIA_HOST_SUFFIXES = (
    ".fbsbx.com",
    ".fbcdn.net",
    ".facebook.com",
    ".whatsapp.net",
    ".whatsapp.com",
)
MAX_MEDIA_BYTES = 100 * 1024 * 1024
TEMPLATE_PAGE_SIZE = 100

ResponseT = TypeVar("ResponseT", bound=BaseModel)


class GraphError(Exception):
    """A call failed. With the reason OUTCOME_UNKNOWN, Meta may have acted on the request."""

    def __init__(self, reason: FailureReason, detail: str) -> None:
        super().__init__(detail)
        self.reason = reason

    @property
    def is_outage(self) -> bool:
        """Whether the same call may succeed later. Only an idempotent one is safe to repeat."""
        return self.reason in {*TRANSIENT_REASONS, FailureReason.OUTCOME_UNKNOWN}


class Refusal(BaseModel):
    error: ErrorPayload


class Confirmation(BaseModel):
    success: bool


class AcceptedMessage(BaseModel):
    id: MessageId = Field(validation_alias=AliasPath("messages", 0, "id"))


class UploadedMedia(BaseModel):
    id: Text


class MediaLocation(BaseModel):
    url: str
    mime_type: Text = Field(max_length=255)


class NumberProfile(BaseModel):
    display_phone_number: Text
    verified_name: Text = ""
    quality_rating: Text = ""


class ListedTemplate(BaseModel):
    name: Text
    language: Text
    status: Text
    category: Text = ""
    components: list[dict[str, Any]] = []


class TemplatePage(BaseModel):
    data: list[ListedTemplate]
    next_url: Text = declare_nested_field("paging", "next")
    cursor: Text = declare_nested_field("paging", "cursors", "after")


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client(timeout=httpx.Timeout(15, connect=5), headers={"User-Agent": "Baton"})


@dataclass(frozen=True, kw_only=True)
class GraphClient:
    """Every method raises GraphError."""

    phone_number_id: str
    waba_id: str
    access_token: str | None = field(repr=False)
    app_secret: str | None = field(repr=False)

    def fetch_number_profile(self) -> NumberProfile:
        params = {"fields": ",".join(NumberProfile.model_fields)}
        return self._send_request(NumberProfile, "GET", self.phone_number_id, params=params)

    def subscribe_app(self) -> None:
        self._send_request(Confirmation, "POST", f"{self.waba_id}/subscribed_apps")

    def list_templates(self) -> Iterator[ListedTemplate]:
        path = f"{self.waba_id}/message_templates"
        params = {"fields": ",".join(ListedTemplate.model_fields), "limit": TEMPLATE_PAGE_SIZE}
        while True:
            page = self._send_request(TemplatePage, "GET", path, params=params)
            yield from page.data
            # The last page has a cursor too.
            if not page.next_url:
                return
            params["after"] = page.cursor

    def send_message(self, payload: dict[str, Any]) -> str:
        """Return the id that WhatsApp gave the message."""
        return self._post_to_messages(AcceptedMessage, payload).id

    def send_read_receipt(self, external_id: str) -> None:
        self._post_to_messages(Confirmation, {"status": "read", "message_id": external_id})

    def upload_photo(self, file: IO[bytes], mime: str) -> str:
        """Return the media id."""
        return self._send_request(
            UploadedMedia,
            "POST",
            f"{self.phone_number_id}/media",
            data={"messaging_product": "whatsapp", "type": mime},
            files={"file": ("photo.jpg", file, mime)},
        ).id

    def download_media(self, media_id: str, output_file: IO[bytes]) -> str:
        """Stream the media to `output_file`, and return its media type."""
        params = {"phone_number_id": self.phone_number_id}
        location = self._send_request(MediaLocation, "GET", media_id, params=params)
        with _translate_errors():
            _require_media_host(httpx.URL(location.url))
            headers = self._build_headers()
            with get_http_client().stream("GET", location.url, headers=headers) as response:
                for chunk in response.raise_for_status().iter_bytes():
                    output_file.write(chunk)
                    if output_file.tell() > MAX_MEDIA_BYTES:
                        detail = f"The media exceeds {MAX_MEDIA_BYTES} bytes."
                        raise GraphError(FailureReason.MEDIA_REFUSED, detail)
        return location.mime_type

    def _post_to_messages(self, model: type[ResponseT], payload: dict[str, Any]) -> ResponseT:
        body = {"messaging_product": "whatsapp", **payload}
        return self._send_request(model, "POST", f"{self.phone_number_id}/messages", json=body)

    def _send_request(
        self, model: type[ResponseT], method: str, path: str, **options: Any
    ) -> ResponseT:
        url = f"{settings.WHATSAPP_GRAPH_URL}/{path}"
        headers = self._build_headers()
        options["params"] = {**options.get("params", {}), "appsecret_proof": self._build_proof()}
        with _translate_errors():
            response = get_http_client().request(method, url, headers=headers, **options)
            if response.is_success:
                return model.model_validate_json(response.content)
            error = Refusal.model_validate_json(response.content).error
        # Meta quotes a malformed token in its error message.
        raise GraphError(error.reason, error.description.replace(str(self.access_token), "[token]"))

    def _build_headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {_require_secret(self.access_token)}"}

    def _build_proof(self) -> str:
        """Meta refuses a call with this value unless `app_secret` belongs to the token's app."""
        key, message = _require_secret(self.app_secret), _require_secret(self.access_token)
        return hmac.new(key.encode(), message.encode(), "sha256").hexdigest()


def create_graph_client(number: BusinessNumber) -> GraphClient:
    return GraphClient(
        phone_number_id=number.channel.external_id,
        waba_id=number.waba_id,
        access_token=decrypt_secret(number.encrypted_access_token),
        app_secret=decrypt_secret(number.encrypted_app_secret),
    )


def _require_secret(secret: str | None) -> str:
    if secret is None:
        detail = "The credentials were encrypted under another SECRET_KEY."
        raise GraphError(FailureReason.CREDENTIALS_INVALID, detail)
    return secret


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout, httpx.ProxyError) as error:
        detail = f"The Graph API is unreachable ({type(error).__name__})."
        raise GraphError(FailureReason.CHANNEL_UNAVAILABLE, detail) from None
    except (httpx.HTTPError, httpx.InvalidURL, ValidationError) as error:
        detail = f"The Graph API gave no valid response ({type(error).__name__})."
        raise GraphError(FailureReason.OUTCOME_UNKNOWN, detail) from None


def _require_media_host(url: httpx.URL) -> None:
    """The download carries the access token, so it goes only to Meta or to the Graph API's host."""
    graph_url = httpx.URL(settings.WHATSAPP_GRAPH_URL)
    is_graph_origin = (url.scheme, url.netloc) == (graph_url.scheme, graph_url.netloc)
    is_meta_origin = url.scheme == "https" and url.host.endswith(MEDIA_HOST_SUFFIXES)
    if not (is_graph_origin or is_meta_origin):
        raise GraphError(FailureReason.MEDIA_REFUSED, f"Media host {url.host!r} is not Meta's.")

"""Building blocks for the models that parse Meta's JSON."""

from typing import Annotated, Any

from pydantic import AliasPath, BaseModel, BeforeValidator, Field

from baton.conversations.choices import FailureReason
from baton.whatsapp.failures import classify_error_code


def _clean_text(value: Any) -> Any:
    """Accept null and numbers. PostgreSQL can store neither NUL nor a lone surrogate."""
    if value is None:
        return ""
    if isinstance(value, str | int | float):
        return str(value).replace("\0", "").encode(errors="replace").decode()
    return value


Text = Annotated[str, BeforeValidator(_clean_text)]
# Safe as a segment of a Graph API path.
GraphId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$", coerce_numbers_to_str=True)]
MessageId = Annotated[str, Field(pattern=r"^[!-~]{1,512}$")]


def declare_nested_field(*path: str) -> Any:
    """Declare a text field that is read from `path`, and is empty if any part is absent."""
    return Field("", validation_alias=AliasPath(*path))


class ErrorPayload(BaseModel):
    code: int
    message: Text = ""
    title: Text = ""
    details: Text = declare_nested_field("error_data", "details")
    is_transient: bool = False

    @property
    def reason(self) -> FailureReason:
        return classify_error_code(self.code, is_transient=self.is_transient)

    @property
    def description(self) -> str:
        return f"{self.details or self.message or self.title} (code {self.code})".strip()

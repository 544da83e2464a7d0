"""The envelope of a webhook and its items.

Lists stay unparsed until their items are handled, so that a malformed item fails alone.
"""

from datetime import UTC, datetime
from typing import Annotated, Any, TypeVar

from pydantic import (
    AliasChoices,
    AwareDatetime,
    BaseModel,
    Field,
    HttpUrl,
    OnErrorOmit,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from baton.whatsapp.payloads import ErrorPayload, MessageId, Text, declare_nested_field

ValueT = TypeVar("ValueT")


def _discard_invalid(value: Any, handler: ValidatorFunctionWrapHandler) -> Any:
    try:
        return handler(value)
    except ValidationError:
        return None


# A malformed value becomes None, and the rest of its item is kept.
Lenient = Annotated[ValueT | None, WrapValidator(_discard_invalid)]
WaId = Annotated[str, Field(pattern=r"^[!-~]{1,32}$", coerce_numbers_to_str=True)]
UserId = Annotated[str, Field(pattern=r"^[!-~]{1,135}$")]
# Near year 1 or 9999, PostgreSQL stores a time that Python cannot read back in UTC.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]


class Contact(BaseModel):
    wa_id: Lenient[WaId] = None
    user_id: Lenient[UserId] = None
    name: Text = declare_nested_field("profile", "name")
    username: Text = declare_nested_field("profile", "username")


class ChangeValue(BaseModel):
    phone_number_id: Text = declare_nested_field("metadata", "phone_number_id")
    contacts: Lenient[list[OnErrorOmit[Contact]]] = None
    messages: Lenient[list[Any]] = None
    message_echoes: Lenient[list[Any]] = None
    statuses: Lenient[list[Any]] = None
    event: Text = ""
    ban_state: Lenient[Text] = declare_nested_field("ban_info", "waba_ban_state")


class Change(BaseModel):
    field: Text
    value: ChangeValue


class Entry(BaseModel):
    id: Text = ""
    changes: list[OnErrorOmit[Change]]


class Envelope(BaseModel):
    entry: list[OnErrorOmit[Entry]] = []


class MessageContext(BaseModel):
    id: Lenient[MessageId] = None
    forwarded: bool = False
    frequently_forwarded: bool = False
    product_id: Text = declare_nested_field("referred_product", "product_retailer_id")


class Referral(BaseModel):
    source_type: Text = ""
    source_url: Lenient[HttpUrl] = None
    headline: Text = ""
    body: Text = ""


class Reaction(BaseModel):
    message_id: MessageId
    emoji: Text = ""


class Amendment(BaseModel):
    original_message_id: MessageId
    message: dict[str, Any] = {}


class SystemNotice(BaseModel):
    body: Text = ""
    wa_id: Lenient[WaId] = Field(None, validation_alias=AliasChoices("new_wa_id", "wa_id"))
    user_id: Lenient[UserId] = None
    previous_user_id: Lenient[UserId] = None


class MessageItem(BaseModel):
    id: MessageId
    timestamp: Lenient[Timestamp] = None
    type: Text = ""
    from_wa_id: Lenient[WaId] = Field(None, validation_alias="from")
    from_user_id: Lenient[UserId] = None
    to_wa_id: Lenient[WaId] = Field(None, validation_alias="to")
    to_user_id: Lenient[UserId] = None
    group_id: Text = ""
    context: Lenient[MessageContext] = None
    referral: Lenient[Referral] = None
    reaction: Lenient[Reaction] = None
    edit: Lenient[Amendment] = None
    revoke: Lenient[Amendment] = None
    system: Lenient[SystemNotice] = None


class StatusItem(BaseModel):
    id: MessageId
    status: Text
    biz_opaque_callback_data: Text = ""
    errors: Lenient[list[OnErrorOmit[ErrorPayload]]] = None

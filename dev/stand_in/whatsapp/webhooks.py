import hmac
import json
import time
from typing import Any

import httpx

from dev.sample_data.whatsapp.accounts import Account
from dev.stand_in.baton_client import get_baton_client
from dev.stand_in.whatsapp.refusals import build_error
from dev.stand_in.whatsapp.state import ChatLine

WEBHOOK_PATH = "/webhooks/whatsapp"


def build_webhook(account: Account, field: str, **value: Any) -> tuple[bytes, dict[str, str]]:
    """Return the body, and the headers that sign it."""
    metadata = {"display_phone_number": account.wa_id, "phone_number_id": account.phone_number_id}
    change = {
        "field": field,
        "value": {"messaging_product": "whatsapp", "metadata": metadata, **value},
    }
    entry = {"id": account.waba_id, "changes": [change]}
    body = json.dumps({"object": "whatsapp_business_account", "entry": [entry]}).encode()
    signature = hmac.new(account.app_secret.encode(), body, "sha256").hexdigest()
    return body, {"Content-Type": "application/json", "X-Hub-Signature-256": f"sha256={signature}"}


def post_webhook(account: Account, field: str, **value: Any) -> httpx.Response:
    body, headers = build_webhook(account, field, **value)
    return get_baton_client().post(WEBHOOK_PATH, content=body, headers=headers)


def build_status_item(line: ChatLine, status: str, error_code: int | None = None) -> dict[str, Any]:
    item: dict[str, Any] = {"id": line.id, "status": status, "timestamp": str(int(time.time()))}
    if line.callback_data:
        item["biz_opaque_callback_data"] = line.callback_data
    if error_code:
        item["errors"] = [build_error(error_code)]
    return item


def post_status(
    account: Account, line: ChatLine, status: str, error_code: int | None = None
) -> None:
    line.status = status
    item = build_status_item(line, status, error_code)
    post_webhook(account, "messages", statuses=[item]).raise_for_status()

import hmac
import json
import time
from typing import Any

import httpx

from dev.sample_data.whatsapp.accounts import Account
from dev.stand_in.baton_client import get_baton_client
from dev.stand_in.whatsapp.refusals import build_error
from dev.stand_in.whatsapp.state import ChatLine


def post_webhook(account: Account, field: str, **value: Any) -> httpx.Response:
    metadata = {"display_phone_number": account.wa_id, "phone_number_id": account.phone_number_id}
    change = {
        "field": field,
        "value": {"messaging_product": "whatsapp", "metadata": metadata, **value},
    }
    entry = {"id": account.waba_id, "changes": [change]}
    body = json.dumps({"object": "whatsapp_business_account", "entry": [entry]}).encode()
    signature = hmac.new(account.app_secret.encode(), body, "sha256").hexdigest()
    headers = {"Content-Type": "application/json", "X-Hub-Signature-256": f"sha256={signature}"}
    return get_baton_client().post("/webhooks/whatsapp", content=body, headers=headers)


def post_status(
    account: Account, line: ChatLine, status: str, error_code: int | None = None
) -> None:
    line.status = status
    item: dict[str, Any] = {"id": line.id, "status": status, "timestamp": str(int(time.time()))}
    if line.callback_data:
        item["biz_opaque_callback_data"] = line.callback_data
    if error_code:
        item["errors"] = [build_error(error_code)]
    post_webhook(account, "messages", statuses=[item]).raise_for_status()

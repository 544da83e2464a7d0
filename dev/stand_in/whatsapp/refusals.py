import hmac
from http import HTTPStatus
from typing import Any, NoReturn

from flask import abort, make_response, request
from pydantic import ValidationError

from dev.sample_data.whatsapp.accounts import ACCESS_TOKEN_PREFIX, Account
from dev.stand_in.whatsapp.state import state_by_number

TITLE_BY_CODE = {
    100: "Invalid parameter",
    190: "The access token is invalid or has expired",
    130429: "Rate limit hit",
    131016: "Service unavailable",
    131021: "Recipient cannot be sender",
    131026: "Message undeliverable",
    131042: "Business eligibility payment issue",
    131047: "Re-engagement message",
    131053: "Media upload error",
    132000: "Number of parameters does not match the template",
    132001: "Template does not exist",
    132018: "A template parameter has an invalid format",
}


def build_error(code: int, details: str = "") -> dict[str, Any]:
    title = TITLE_BY_CODE.get(code, "Request failed")
    return {
        "code": code,
        "message": f"(#{code}) {title}",
        "type": "OAuthException",
        "error_data": {"details": details or title},
    }


def format_validation_error(error: ValidationError) -> str:
    detail = error.errors()[0]
    return f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"


def refuse_request(code: int, details: str = "") -> NoReturn:
    status = HTTPStatus.UNAUTHORIZED if code == 190 else HTTPStatus.BAD_REQUEST
    abort(make_response({"error": build_error(code, details)}, status))


def authenticate_request(
    *, phone_number_id: str | None = None, waba_id: str | None = None
) -> Account:
    """Return the bearer token's account. A token reaches only its own number and account."""
    _, _, token_number_id = request.headers.get("Authorization", "").partition(
        f"Bearer {ACCESS_TOKEN_PREFIX}"
    )
    if not token_number_id.isdecimal():
        refuse_request(190)
    account = Account(token_number_id)
    if phone_number_id not in (None, token_number_id) or waba_id not in (None, account.waba_id):
        refuse_request(100, "The object does not exist, or the token has no permission for it.")
    proof = hmac.new(account.app_secret.encode(), account.access_token.encode(), "sha256")
    if request.args.get("appsecret_proof") not in (None, proof.hexdigest()):
        refuse_request(100, "Invalid appsecret_proof provided in the API argument")
    return account


def apply_scripted_failure(account: Account, call: str) -> str | None:
    """Refuse the request if the next failure is a refusal. Otherwise return it, if there is one."""
    failures = state_by_number[account.phone_number_id].failures_by_call[call]
    failure = failures.popleft() if failures else None
    if failure == "http_503":
        abort(HTTPStatus.SERVICE_UNAVAILABLE)
    if failure and failure.isdecimal():
        refuse_request(int(failure))
    return failure

"""An SMTP server that keeps the e-mails that it receives."""

from collections import deque
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Blueprint, Response, jsonify, request

blueprint = Blueprint("mailbox", __name__)


@dataclass(frozen=True)
class ReceivedEmail:
    to: list[str]
    subject: str
    text: str


emails: deque[ReceivedEmail] = deque(maxlen=1000)


class MailboxHandler:
    async def handle_DATA(  # noqa: N802 (aiosmtpd's hook name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=["plain"])
        text = body.get_content() if body else ""
        emails.appendleft(ReceivedEmail(envelope.rcpt_tos, str(message["subject"]), text))
        return "250 OK"


def start_smtp_server(address: str, port: int) -> None:
    Controller(MailboxHandler(), hostname=address, port=port, ready_timeout=60).start()


@blueprint.get("/emails")
def list_emails() -> Response:
    """Return e-mails newest first, optionally only those addressed to the `to` parameter."""
    recipient = request.args.get("to")
    return jsonify([email for email in list(emails) if not recipient or recipient in email.to])

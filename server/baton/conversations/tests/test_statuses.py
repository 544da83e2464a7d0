import pytest

from baton.conversations.choices import FailureReason, MessageStatus
from baton.conversations.services.statuses import advance_message_status
from tests.factories import MessageFactory


@pytest.mark.parametrize(
    ("current", "reported", "expected"),
    [
        ("queued", "read", "read"),
        ("read", "delivered", "read"),
        ("sent", "failed", "failed"),
        ("failed", "sent", "failed"),
        ("delivered", "failed", "delivered"),
    ],
)
def test_status_moves_only_forward(organization, current, reported, expected):
    message = MessageFactory(outbound=True, status=current)

    advance_message_status(message, status=reported)

    message.refresh_from_db()
    assert message.status == expected


def test_status_replaces_failure_of_unknown_outcome(organization):
    message = MessageFactory(
        outbound=True, status=MessageStatus.FAILED, failure_reason=FailureReason.OUTCOME_UNKNOWN
    )

    advance_message_status(message, status=MessageStatus.SENT)

    message.refresh_from_db()
    assert (message.status, message.failure_reason) == (MessageStatus.SENT, None)

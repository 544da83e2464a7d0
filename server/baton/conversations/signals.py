"""Sent after commit unless stated otherwise. A row argument is as the transaction left it."""

from django.dispatch import Signal

message_received = Signal()
"""Arguments: `message`, whose `conversation` is loaded."""

message_revoked = Signal()
"""Arguments: `message`, and the `body` that it had. Sent inside the transaction."""

draft_reviewed = Signal()
"""Arguments: `draft`. Sent inside the transaction, so that a crash cannot lose what is learned."""

mode_changed = Signal()
"""Arguments: `mode_change`, whose `conversation` is loaded."""

conversation_assigned = Signal()
"""Arguments: `conversation`, and the member `assigned_by`.

Sent inside the transaction: no row stores `assigned_by`, so a crash after commit would lose it.
"""

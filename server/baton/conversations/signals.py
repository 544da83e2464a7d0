"""Each signal is sent after commit. The row in its arguments is as the transaction left it."""

from django.dispatch import Signal

message_received = Signal()
"""Arguments: `message`, whose `conversation` is loaded."""

draft_reviewed = Signal()
"""Arguments: `draft`."""

mode_changed = Signal()
"""Arguments: `mode_change`, whose `conversation` is loaded."""

conversation_assigned = Signal()
"""Arguments: `conversation`, and the member `assigned_by`."""

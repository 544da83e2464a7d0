from django.dispatch import Signal

event_recorded = Signal()
"""Sent after a commit that appended events, with `org_id`."""

from django.dispatch import Signal

lead_converted = Signal()
"""Arguments: `lead`, whose `customer_id` is set. Sent inside the transaction."""

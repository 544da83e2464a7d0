from datetime import timedelta

from django.db import transaction
from hypothesis import given, seed, settings, strategies

from baton.conversations.models import Conversation, Message
from baton.customers.models import Customer
from baton.whatsapp.models import MediaDownload, PendingUpdate
from baton.whatsapp.tests.webhooks import (
    build_echo,
    build_edit,
    build_entry,
    build_item,
    build_reaction,
    build_revoke,
    build_status,
    build_text,
    post_entries,
)

COMPARED_FIELDS = {
    Customer: ["name", "phone", "wa_id", "wa_user_id"],
    Conversation: [
        *("customer__wa_id", "unread_count", "waiting_since", "last_customer_message_at"),
        *("last_message_at", "last_message_preview", "last_message_kind"),
    ],
    Message: [
        *("external_id", "created_at", "direction", "kind", "body", "content", "status"),
        *("reactions", "edited_at", "media_state", "quoted_message__external_id"),
    ],
    MediaDownload: ["media_id"],
    PendingUpdate: ["target_hash"],
}


def build_history(number):
    """Return one entry for each event of two customers' chats, oldest first."""
    ages = (timedelta(minutes=minutes) for minutes in range(30, 0, -1))
    question = build_text("Size S", age=next(ages))
    revoked_message = build_text("Wrong chat", context={"id": question["id"]}, age=next(ages))
    echo = build_echo("We have it", age=next(ages))
    items = [
        build_edit(question["id"], "Size M", age=next(ages)),
        build_edit(question["id"], "Size L", age=next(ages)),
        build_edit(revoked_message["id"], "Sorry", age=next(ages)),
        build_revoke(revoked_message["id"], age=next(ages)),
        build_reaction(echo["id"], "👍", age=next(ages)),
        build_reaction(echo["id"], "", age=next(ages)),
        build_reaction(echo["id"], "❤️", age=next(ages)),
        build_text("Thanks", context={"id": echo["id"]}, age=next(ages)),
        build_item("image", {"id": "55"}, wa_id=None, from_user_id="BR.1", age=next(ages)),
        build_item("system", {"wa_id": "12195550158"}, age=next(ages)),
    ]
    statuses = [build_status(echo["id"], status) for status in ("sent", "delivered", "read")]
    return [
        build_entry(number, messages=[question]),
        build_entry(number, messages=[revoked_message]),
        build_entry(number, "smb_message_echoes", message_echoes=[echo]),
        *[build_entry(number, statuses=[status]) for status in statuses],
        *[build_entry(number, messages=[item]) for item in items],
    ]


def compute_final_state(entries):
    with transaction.atomic():
        for entry in entries:
            assert post_entries(entry).status_code == 200
        state = {
            model: sorted(model.objects.values_list(*fields), key=str)
            for model, fields in COMPARED_FIELDS.items()
        }
        transaction.set_rollback(True)
    return state


def test_any_order_and_repetition_gives_same_state(number):
    history = build_history(number)
    expected_state = compute_final_state(history)
    indexes = range(len(history))
    repetitions = strategies.lists(strategies.sampled_from(indexes), max_size=8)

    @seed(4096)
    @settings(max_examples=20, deadline=None, database=None)
    @given(repetitions.flatmap(lambda repeated: strategies.permutations([*indexes, *repeated])))
    def check_order(order):
        assert compute_final_state([history[index] for index in order]) == expected_state

    assert len(expected_state[Message]) == 6
    check_order()

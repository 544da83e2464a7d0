import factory

from baton.saved_replies.models import SavedReply
from tests.factories import RecordFactory


class SavedReplyFactory(RecordFactory):
    class Meta:
        model = SavedReply

    shortcut = factory.Sequence(lambda index: f"reply-{index}")
    body = "Thanks, {first_name}!"

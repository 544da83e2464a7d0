from baton.assistant.models import LearnedExample, UnansweredQuestion
from baton.conversations.models import AiDraft, Message


def delete_text_copies(*, message: Message, body: str) -> None:
    """Remove `body`, the former text of `message`, from the questions that the assistant kept."""
    # Ids grow with time, so this selects the rows that were written after the message.
    later_rows = {"conversation_id": message.conversation_id, "id__gt": message.id}
    drafts = AiDraft.objects.filter(question__contains=body, **later_rows)
    LearnedExample.objects.filter(draft__in=drafts).delete()
    drafts.update(question="")
    # Their text is truncated, so it cannot be matched against `body`.
    UnansweredQuestion.objects.filter(**later_rows).delete()

from uuid import uuid4

import pytest

from baton.assistant.generators.base import DraftRequest, EntrySnapshot
from baton.assistant.generators.knowledge import KnowledgeDraftGenerator

HOURS = EntrySnapshot(
    id=uuid4(),
    title="Opening hours",
    answer="We are open until 19:00.",
    questions=("What time do you close?", "When are you open?"),
)
DELIVERY = EntrySnapshot(
    id=uuid4(),
    title="Delivery",
    answer="We deliver on Saturdays.",
    questions=("Do you deliver on Saturday?", "How much is delivery?"),
)


def generate_draft(question, *entries):
    request = DraftRequest(question=question, entries=entries)
    return KnowledgeDraftGenerator().generate_draft(request)


def test_no_entries_give_no_draft():
    assert generate_draft("What time do you close?") is None


def test_single_entry_answers_its_question():
    assert generate_draft("what time do you close today", HOURS).body == HOURS.answer


def test_misspelled_question_finds_its_entry():
    assert generate_draft("do u delivr on saturday", HOURS, DELIVERY).sources == (DELIVERY,)


@pytest.mark.parametrize("entries", [(HOURS,), (HOURS, DELIVERY)])
@pytest.mark.parametrize("question", ["My invoice has the wrong tax number", "🌻", ""])
def test_unrelated_question_gives_no_draft(question, entries):
    assert generate_draft(question, *entries) is None

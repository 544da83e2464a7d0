from uuid import uuid4

import pytest
from django.utils import timezone

from baton.assistant.calibration import EXACT_MATCH_CONFIDENCE
from baton.assistant.choices import ExampleKind
from baton.assistant.generators.base import DraftRequest, generate_draft
from baton.assistant.ranking.ranker import NEIGHBOR_COUNT
from baton.assistant.snapshots import EntrySnapshot, ExampleSnapshot, KnowledgeSnapshot


def build_entry(title, *questions):
    return EntrySnapshot(
        id=uuid4(), title=title, answer=f"{title}.", questions=questions, updated_at=timezone.now()
    )


def build_example(text, kind, entry=None):
    entry_id = entry.id if entry else None
    return ExampleSnapshot(entry_id=entry_id, kind=kind, text=text, created_at=timezone.now())


def generate_reply(question, *entries, examples=()):
    knowledge = KnowledgeSnapshot(entries, tuple(examples))
    return generate_draft(DraftRequest(question=question, knowledge=knowledge, fallback_reply="?"))


HOURS = build_entry("Opening hours", "What time do you close?", "When are you open?")
DELIVERY = build_entry("Delivery", "Do you deliver on Saturday?", "How much is delivery?")
STOCK = build_entry("Stock", "Is the 120 cm olive tree available?", "¿Tienen orquídeas?")


def test_no_entries_give_fallback():
    assert generate_reply("What time do you close?").is_fallback


def test_single_entry_answers_its_question():
    assert generate_reply("what time do you close today", HOURS).body == HOURS.answer


def test_misspelled_question_finds_its_entry():
    assert generate_reply("do u delivr on saturday", HOURS, DELIVERY).sources == (DELIVERY,)


def test_question_without_spaces_finds_its_entry():
    hours, delivery = build_entry("营业时间", "你们几点关门"), build_entry("配送", "周六可以送货吗")

    assert generate_reply("今天几点关门", hours, delivery).sources == (hours,)


@pytest.mark.parametrize("entries", [(HOURS,), (HOURS, DELIVERY), (build_entry("🌻"),)])
@pytest.mark.parametrize("question", ["My invoice has the wrong tax number", "hi", "🌻", ""])
def test_unrelated_question_gives_fallback(question, entries):
    assert generate_reply(question, *entries).is_fallback


@pytest.mark.parametrize(
    "question",
    [
        "WHAT TIME DO YOU CLOSE",
        "hi\nWhat time do you close? Thanks!",
        "Hola, buenas tardes, tienen orquideas",
        "Do you delivr on Saturday?",
    ],
)
def test_near_copy_of_known_question_is_exact_match(question):
    assert generate_reply(question, HOURS, DELIVERY, STOCK).confidence == EXACT_MATCH_CONFIDENCE


@pytest.mark.parametrize(
    "question",
    [
        "Do you deliver on Sunday?",
        "Do you not deliver on Saturday?",
        "Is the 180 cm olive tree available?",
        "Is the 120 cm olive tree unavailable?",
        "What time do you close?\nHow much is delivery?",
    ],
)
def test_changed_meaning_is_not_exact_match(question):
    assert generate_reply(question, HOURS, DELIVERY, STOCK).confidence < EXACT_MATCH_CONFIDENCE


@pytest.mark.parametrize(("known", "asked"), [("Austria", "Australia"), ("Ireland", "Iceland")])
def test_similar_name_is_not_exact_match(known, asked):
    shipping = build_entry("Shipping", f"Do you ship to {known}?")

    assert generate_reply(f"Do you ship to {asked}?", shipping).confidence < EXACT_MATCH_CONFIDENCE


def test_question_of_two_entries_is_not_exact_match():
    cafe_hours = build_entry("Café", "What time do you close?")

    draft = generate_reply("What time do you close?", HOURS, cafe_hours)

    assert draft.confidence < EXACT_MATCH_CONFIDENCE


def test_rejected_question_is_not_exact_match():
    rejection = build_example("When are you open?", ExampleKind.NEGATIVE, HOURS)

    draft = generate_reply("When are you open?", HOURS, examples=[rejection])

    assert draft.confidence < EXACT_MATCH_CONFIDENCE


def test_rejection_leaves_confidence_of_other_entry():
    question = "Do you deliver on weekends?"
    rejection = build_example(question, ExampleKind.NEGATIVE, HOURS)

    before = generate_reply(question, HOURS, DELIVERY)
    after = generate_reply(question, HOURS, DELIVERY, examples=[rejection])

    assert after.confidence >= before.confidence


def test_neighborhood_of_only_counterexamples_gives_fallback():
    examples = [build_example("Are you hiring?", ExampleKind.UNANSWERABLE)] * NEIGHBOR_COUNT

    assert generate_reply("Are you hiring?", HOURS, examples=examples).is_fallback

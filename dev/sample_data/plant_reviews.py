"""Four weeks of reviews. The real generator writes each draft."""

from datetime import timedelta
from random import Random

from faker import Faker

from baton.assistant.generators.knowledge import build_knowledge_draft
from baton.assistant.models import DEFAULT_FALLBACK_REPLY, KnowledgeEntry
from baton.assistant.ranking.ranker import rank_entries
from baton.assistant.selectors.snapshots import get_knowledge_snapshot
from baton.assistant.services.learning import correct_draft_source
from baton.assistant.services.proposals import propose_answer
from baton.assistant.services.replies import store_draft
from baton.conversations.choices import RejectionReason
from baton.conversations.models import AiDraft
from baton.conversations.services import drafts
from baton.organizations.models import Membership, Role
from dev.sample_data.organizations import SampleOrganization
from dev.sample_data.plant_questions import ANSWERS_WITHOUT_ENTRY, QUESTIONS_BY_TOPIC
from dev.sample_data.thread_builder import ThreadBuilder, build_thread

HISTORY_START_AGE = timedelta(days=28)
THREAD_COUNT = 32
THREAD_INTERVAL = timedelta(hours=21)
REWORDING_PROBABILITY = 0.05
GREETINGS = ["", "Hi! "]


def seed_review_history(shop: SampleOrganization) -> None:
    random = Random(0)
    faker = Faker("es_MX")
    faker.seed_instance(0)
    questions = [
        (topic, greeting + question)
        for topic, wordings in QUESTIONS_BY_TOPIC.items()
        for question in wordings
        for greeting in GREETINGS
    ]
    random.shuffle(questions)
    last_reviews: dict[str, tuple[AiDraft, Membership]] = {}
    for index in range(THREAD_COUNT):
        name = f"{faker.first_name()} {faker.last_name()}"
        reviewer = shop.members[random.choice([Role.SUPERVISOR, Role.AGENT])]
        age = HISTORY_START_AGE - index * THREAD_INTERVAL
        with build_thread(shop.web_channel, age, name=name) as thread:
            for topic, question in questions[index::THREAD_COUNT]:
                draft = _draft_reply(thread, question)
                _review_draft(draft, topic, reviewer, random)
                last_reviews[topic] = draft, reviewer
            thread.close_conversation()

    for topic in ("Gift cards", "Workshops"):
        draft, reviewer = last_reviews[topic]
        propose_answer(
            draft_id=draft.id,
            member=reviewer,
            title=topic,
            answer=ANSWERS_WITHOUT_ENTRY[topic],
        )


def _draft_reply(thread: ThreadBuilder, question: str) -> AiDraft:
    thread.receive_text(question)
    matches = rank_entries(get_knowledge_snapshot(), question, limit=1)
    generated = build_knowledge_draft(matches, fallback_reply=DEFAULT_FALLBACK_REPLY)
    return store_draft(thread.begin_step(), question, generated)


def _review_draft(draft: AiDraft, topic: str, reviewer: Membership, random: Random) -> None:
    entry = KnowledgeEntry.objects.filter(title=topic).first()
    if entry is None and not draft.is_fallback:
        drafts.reject_draft(
            draft_id=draft.id, reviewer=reviewer, reason=RejectionReason.WRONG_ANSWER
        )
    elif entry is None:
        drafts.edit_draft(draft_id=draft.id, reviewer=reviewer, body=ANSWERS_WITHOUT_ENTRY[topic])
    elif draft.body != entry.answer:
        drafts.edit_draft(draft_id=draft.id, reviewer=reviewer, body=entry.answer)
        correct_draft_source(draft_id=draft.id, entry_id=entry.id, member=reviewer)
    elif random.random() < REWORDING_PROBABILITY:
        drafts.edit_draft(draft_id=draft.id, reviewer=reviewer, body=f"Good question! {draft.body}")
    else:
        drafts.approve_draft(draft_id=draft.id, reviewer=reviewer)

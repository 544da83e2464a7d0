from dataclasses import dataclass

from baton.assistant.generators.base import GeneratedDraft, generate_draft
from baton.assistant.handoff_phrases import detect_handoff_reason
from baton.assistant.selectors.draft_requests import build_question_request
from baton.assistant.selectors.handoffs import find_draft_handoff
from baton.assistant.services.settings import record_model_result
from baton.conversations.choices import HandoffReason
from baton.organizations.context import open_user_context
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission


@dataclass(frozen=True)
class Trial:
    draft: GeneratedDraft
    handoff_reason: HandoffReason | None
    """None if automation would send the draft without review."""


def run_trial(*, member: Membership, question: str) -> Trial:
    """Answer `question` as a new web visitor's first message, without storing or sending it.

    Call it with no transaction open, because it may wait for the model.
    """
    require_permission(member, Permission.MANAGE_KNOWLEDGE)
    with open_user_context(member.user_id, member.org_id):
        request = build_question_request(question)
    draft = generate_draft(request)
    with open_user_context(member.user_id, member.org_id):
        record_model_result(failure=draft.model_failure)
        return Trial(draft, detect_handoff_reason(question) or find_draft_handoff(draft))

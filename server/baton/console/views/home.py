from dataclasses import dataclass
from typing import Any

from django.conf import settings

from baton.assistant.selectors.knowledge import list_knowledge_entries, list_pending_proposals
from baton.console.views.assistant import build_assistant_status
from baton.console.views.base import ConsoleView
from baton.organizations.permissions import Permission, has_permission
from baton.organizations.selectors import list_members
from baton.webchat.models import WidgetSettings
from baton.whatsapp.selectors import list_numbers


@dataclass(frozen=True)
class ChecklistStep:
    title: str
    description: str
    url_name: str
    is_done: bool


class HomeView(ConsoleView):
    permission = None
    section = "home"
    title = "Home"
    template_name = "console/home.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        context = super().get_context_data(server_url=settings.PUBLIC_URL, **kwargs)
        if has_permission(self.member, Permission.MANAGE_ORGANIZATION):
            context["steps"] = _list_checklist_steps()
            context["done_count"] = sum(step.is_done for step in context["steps"])
            context["failing_numbers"] = list_numbers().exclude(problem=None)
        if has_permission(self.member, Permission.MANAGE_KNOWLEDGE):
            context["proposal_count"] = list_pending_proposals().count()
            context |= build_assistant_status()
        return context


def _list_checklist_steps() -> list[ChecklistStep]:
    has_configured_number = any(number.is_webhook_configured for number in list_numbers())
    visible_widgets = WidgetSettings.objects.exclude(allowed_sites=[])
    has_team = list_members().filter(active=True).count() > 1
    has_knowledge = list_knowledge_entries().exists()
    return [
        ChecklistStep(
            "Invite your team",
            "Each invitation explains how to sign in.",
            "members" if has_team else "member-invite",
            is_done=has_team,
        ),
        ChecklistStep(
            "Connect a channel",
            "Receive messages from WhatsApp or from a chat on your website.",
            "channels",
            is_done=has_configured_number or visible_widgets.exists(),
        ),
        ChecklistStep(
            "Add knowledge",
            "Give the assistant answers to draft its replies from.",
            "knowledge" if has_knowledge else "entry-new",
            is_done=has_knowledge,
        ),
    ]

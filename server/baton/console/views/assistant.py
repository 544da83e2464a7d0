from typing import Any

from django.forms import model_to_dict
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse

from baton.assistant.calibration import TARGET_PRECISION
from baton.assistant.selectors import readiness
from baton.assistant.selectors.settings import get_assistant_settings, get_model_name
from baton.assistant.services.settings import set_automation_paused, update_assistant_settings
from baton.assistant.services.trial import run_trial
from baton.console.charts import build_review_chart, build_segments
from baton.console.forms.assistant import AssistantSettingsForm, QuestionForm
from baton.console.views.base import ConsoleActionView, ConsoleFormView, ConsoleView
from baton.conversations.choices import HandoffReason
from baton.organizations.permissions import Permission

DAY_COUNTS = {
    str(count): count for count in (7, readiness.DEFAULT_DAY_COUNT, readiness.MAX_DAY_COUNT)
}
# The other reasons need an earlier conversation, which a trial does not have.
HANDOFF_EXPLANATIONS: dict[HandoffReason | None, str] = {
    HandoffReason.NO_ANSWER: "The assistant is not confident enough of an answer.",
    HandoffReason.PERSON_REQUESTED: "The customer asks for a person.",
    HandoffReason.COMPLAINT: "The message reads as a complaint.",
    HandoffReason.UNSUPPORTED_FACT: "The draft states something that is in none of its sources.",
    HandoffReason.MODEL_FAILED: "The language model failed.",
}


def build_assistant_status() -> dict[str, Any]:
    """Return the context of `assistant/notices.html`."""
    return {"assistant": get_assistant_settings(), "model_name": get_model_name()}


class AssistantSectionView(ConsoleFormView):
    permission = Permission.MANAGE_KNOWLEDGE
    section = "assistant"
    title = "Assistant"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(**build_assistant_status(), **kwargs)


class AssistantSettingsView(AssistantSectionView):
    template_name = "console/assistant/settings.html"
    form_class = AssistantSettingsForm
    extra_context = {"has_pause_switch": True}

    def get_initial(self) -> dict[str, Any]:
        return model_to_dict(get_assistant_settings())

    def submit_form(self, form: AssistantSettingsForm) -> HttpResponse:
        update_assistant_settings(member=self.member, **form.cleaned_data)
        return self.redirect_to("assistant", message="Changes saved.")


class TrialView(AssistantSectionView):
    template_name = "console/assistant/trial.html"
    form_class = QuestionForm

    def submit_form(self, form: QuestionForm) -> HttpResponse:
        with self.suspend_member_context():
            trial = run_trial(member=self.member, **form.cleaned_data)
        explanation = HANDOFF_EXPLANATIONS.get(trial.handoff_reason, "")
        return self.render_to_response(
            self.get_context_data(form=form, trial=trial, explanation=explanation)
        )


class AutomationSwitchView(ConsoleActionView):
    permission = Permission.PAUSE_AUTOMATION
    is_paused = True

    def post(self, request: HttpRequest) -> HttpResponse:
        set_automation_paused(member=self.member, is_paused=self.is_paused)
        # The fragment returns the focus to the switch.
        return redirect(
            reverse("console:assistant", args=[self.organization.id], fragment="pause-switch")
        )


class ReadinessView(ConsoleView):
    permission = Permission.MANAGE_KNOWLEDGE
    section = "readiness"
    title = "Readiness"
    template_name = "console/assistant/readiness.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        day_count = DAY_COUNTS.get(self.request.GET.get("days", ""), readiness.DEFAULT_DAY_COUNT)
        report = readiness.get_readiness(day_count=day_count)
        return super().get_context_data(
            report=report,
            recent=report.recent,
            recent_segments=build_segments(report.recent, full_count=report.recent.total),
            chart=build_review_chart(report.days),
            entries=[
                (entry, build_segments(entry, full_count=entry.total)) for entry in report.entries
            ],
            day_count=day_count,
            day_counts=DAY_COUNTS.values(),
            target_precision=TARGET_PRECISION,
            min_review_count=readiness.MIN_VERDICT_REVIEW_COUNT,
            **kwargs,
        )

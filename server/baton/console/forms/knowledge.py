from django import forms

from baton.assistant.models import MAX_QUESTION_COUNT, MAX_TITLE_LENGTH
from baton.assistant.text import MAX_QUESTION_LENGTH
from baton.console.forms.base import ConsoleForm, LinesField, MultilineField
from baton.conversations.models import MAX_BODY_LENGTH


class AnswerForm(ConsoleForm):
    title = forms.CharField(
        max_length=MAX_TITLE_LENGTH, help_text="Reviewers see it as the source of a draft."
    )
    answer = MultilineField(
        max_length=MAX_BODY_LENGTH,
        rows=5,
        help_text="Write it as you would send it to any customer.",
    )


class KnowledgeEntryForm(AnswerForm):
    questions = LinesField(
        label="Questions that it answers",
        required=False,
        rows=6,
        help_text="One per line, in customers’ own words. More wordings make better drafts.",
    )

    def clean_questions(self) -> list[str]:
        questions: list[str] = self.cleaned_data["questions"]
        if len(questions) > MAX_QUESTION_COUNT:
            raise forms.ValidationError(f"Keep at most {MAX_QUESTION_COUNT} questions.")
        if any(len(question) > MAX_QUESTION_LENGTH for question in questions):
            raise forms.ValidationError(f"Keep each question to {MAX_QUESTION_LENGTH} characters.")
        return questions

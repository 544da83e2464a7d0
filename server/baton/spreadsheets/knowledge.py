from collections.abc import Iterable

from django.core.exceptions import ValidationError
from django.utils.translation import gettext

from baton.assistant.models import MAX_QUESTION_COUNT, MAX_TITLE_LENGTH, KnowledgeEntry
from baton.assistant.serializers.knowledge import KnowledgeEntryFieldsSerializer
from baton.assistant.services.unanswered_questions import resolve_unanswered_questions
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission
from baton.spreadsheets.importer import BATCH_SIZE, DuplicateKey, Importer, RowValues
from baton.spreadsheets.reader import TableSchema

HEADINGS = {
    "title": {"title", "titulo"},
    "answer": {"answer", "reply", "response", "respuesta", "resposta"},
    "questions": {"question", "questions", "pregunta", "preguntas", "pergunta", "perguntas"},
}


class KnowledgeImporter(Importer):
    name = "knowledge"
    permission = Permission.MANAGE_KNOWLEDGE
    schema = TableSchema(headings=HEADINGS, required_field="answer", repeatable_field="questions")

    def __init__(self, member: Membership) -> None:
        super().__init__(member)
        self._serializer = KnowledgeEntryFieldsSerializer()

    def parse_cells(self, cells: dict[str, str]) -> RowValues:
        lines = map(str.strip, cells.get("questions", "").splitlines())
        questions = list(dict.fromkeys(filter(None, lines)))
        if "title" not in cells and not questions:
            raise ValidationError({"title": gettext("Enter a title or a question.")})
        title = " ".join((cells.get("title") or questions[0][:MAX_TITLE_LENGTH]).split())
        data = {"title": title, "answer": cells.get("answer", ""), "questions": questions}
        return dict(self._serializer.run_validation(data))

    def merge_rows(self, rows: dict[int, RowValues]) -> dict[int, RowValues]:
        """A row that repeats a title and its answer adds its questions to the first such row."""
        first_rows: dict[tuple[str, str], RowValues] = {}
        merged_rows = {}
        for number, values in rows.items():
            first = first_rows.setdefault((values["title"].casefold(), values["answer"]), values)
            questions = list(dict.fromkeys(first["questions"] + values["questions"]))
            if len(first["questions"]) < len(questions) <= MAX_QUESTION_COUNT:
                first["questions"] = questions
            else:
                merged_rows[number] = values
        return merged_rows

    def list_stored_values(self) -> Iterable[RowValues]:
        return map(dict, KnowledgeEntry.objects.values("title"))

    def list_keys(self, values: RowValues) -> list[DuplicateKey]:
        return [("title", values["title"].casefold())]

    def create_records(self, rows: list[RowValues]) -> None:
        entries = [KnowledgeEntry(org_id=self.member.org_id, **values) for values in rows]
        KnowledgeEntry.objects.bulk_create(entries, batch_size=BATCH_SIZE)
        resolve_unanswered_questions(text for entry in entries for text in entry.questions)

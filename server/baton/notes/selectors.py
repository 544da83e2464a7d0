from uuid import UUID

from django.db.models import QuerySet

from baton.notes.models import Note


def list_notes(**field_values: object) -> QuerySet[Note]:
    return Note.objects.filter(**field_values)


def get_note(*, note_id: UUID) -> Note:
    return Note.objects.get(id=note_id)

"""Imports in two steps. The preview is stored as an unsent attachment, which expires by itself."""

from io import BytesIO
from typing import IO, NamedTuple
from uuid import UUID

from django.core.exceptions import ValidationError
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils.translation import gettext
from pydantic import BaseModel
from rest_framework import serializers

from baton.attachments.models import Attachment
from baton.attachments.services import delete_attachments, store_file
from baton.common.error_responses import flatten_details
from baton.customers.locks import lock_identifiers
from baton.spreadsheets.importer import DuplicateKey, Importer, RowValues
from baton.spreadsheets.reader import Row, read_table


class RowProblem(NamedTuple):
    row_number: int
    field_name: str
    text: str
    message: str


class ImportPreview(BaseModel):
    filename: str
    new_rows: dict[int, RowValues]
    duplicates: list[RowProblem]
    errors: list[RowProblem]
    ignored_headings: list[str]

    @property
    def invalid_row_count(self) -> int:
        return len({error.row_number for error in self.errors})


@transaction.atomic
def create_preview(*, importer: Importer, file: IO[bytes], filename: str) -> UUID:
    """Validate `file` and return its preview's id. Raises ValidationError if it is unusable."""
    table = read_table(file, importer.schema)
    valid_rows, errors = _parse_rows(importer, table.rows)
    new_rows, duplicates = _separate_duplicates(importer, importer.merge_rows(valid_rows))
    preview = ImportPreview(
        filename=filename,
        new_rows=new_rows,
        duplicates=duplicates,
        errors=errors,
        ignored_headings=table.ignored_headings,
    )
    content = BytesIO(preview.model_dump_json().encode())
    return store_file(file=content, mime=_build_mime(importer.name), uploader=importer.member).id


@transaction.atomic
def load_preview(*, importer: Importer, preview_id: UUID) -> ImportPreview:
    """Raises Attachment.DoesNotExist if the preview was imported, discarded or has expired."""
    with default_storage.open(_lock_preview(importer, preview_id).storage_path) as file:
        return ImportPreview.model_validate_json(file.read())


@transaction.atomic
def import_preview(*, importer: Importer, preview_id: UUID) -> int:
    """Create the preview's records that are still new, and return their count."""
    # Concurrent imports would not see each other's rows in the duplicate check.
    lock_identifiers(f"import:{importer.name}")
    preview = load_preview(importer=importer, preview_id=preview_id)
    new_rows, _ = _separate_duplicates(importer, preview.new_rows)
    if new_rows:
        importer.create_records(list(new_rows.values()))
    delete_attachments(attachment_ids=[preview_id])
    return len(new_rows)


@transaction.atomic
def discard_preview(*, importer: Importer, preview_id: UUID) -> None:
    delete_attachments(attachment_ids=[_lock_preview(importer, preview_id).id])


def list_preview_ids(*, importer_name: str) -> list[UUID]:
    """Return the unconfirmed previews of all members."""
    previews = Attachment.objects.filter(mime=_build_mime(importer_name), messages=None)
    return list(previews.values_list("id", flat=True))


def _lock_preview(importer: Importer, preview_id: UUID) -> Attachment:
    return Attachment.objects.lock_rows().get(
        id=preview_id, uploader=importer.member, mime=_build_mime(importer.name)
    )


def _build_mime(importer_name: str) -> str:
    return f"application/vnd.baton.{importer_name}-preview+json"


def _parse_rows(
    importer: Importer, rows: list[Row]
) -> tuple[dict[int, RowValues], list[RowProblem]]:
    valid_rows = {}
    errors = []
    for row in rows:
        if row.has_extra_cells:
            message = gettext("The row has more cells than there are headings.")
            errors.append(RowProblem(row.number, "", "", message))
            continue
        try:
            valid_rows[row.number] = importer.parse_cells(row.cells)
        except (ValidationError, serializers.ValidationError) as error:
            for name, details in serializers.as_serializer_error(error).items():
                message = str(next(flatten_details(details)))
                errors.append(RowProblem(row.number, name, row.cells.get(name, ""), message))
    return valid_rows, errors


def _separate_duplicates(
    importer: Importer, rows: dict[int, RowValues]
) -> tuple[dict[int, RowValues], list[RowProblem]]:
    stored_message, repeated_message = gettext("Already in Baton."), gettext("Same as row %d.")
    message_by_key: dict[DuplicateKey, str] = {
        key: stored_message
        for values in importer.list_stored_values()
        for key in importer.list_keys(values)
    }
    new_rows = {}
    duplicates = []
    for number, values in rows.items():
        keys = importer.list_keys(values)
        if shared_key := next((key for key in keys if key in message_by_key), None):
            name, _ = shared_key
            duplicates.append(RowProblem(number, name, values[name], message_by_key[shared_key]))
        else:
            new_rows[number] = values
            message_by_key |= dict.fromkeys(keys, repeated_message % number)
    return new_rows, duplicates

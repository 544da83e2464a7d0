from io import BytesIO

from baton.spreadsheets.leads import LeadImporter
from baton.spreadsheets.reader import read_table
from baton.spreadsheets.services import create_preview, import_preview, load_preview


def read_bytes(content):
    return read_table(BytesIO(content), LeadImporter.schema)


def upload_text(importer, text):
    return create_preview(importer=importer, file=BytesIO(text.encode()), filename="file.csv")


def import_text(importer, text):
    """Import `text`, and return the preview that the member saw."""
    preview_id = upload_text(importer, text)
    preview = load_preview(importer=importer, preview_id=preview_id)
    import_preview(importer=importer, preview_id=preview_id)
    return preview


def list_locations(problems):
    return [(problem.row_number, problem.field_name) for problem in problems]

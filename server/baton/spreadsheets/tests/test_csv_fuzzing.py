import csv
import io

import pytest
from django.core.exceptions import ValidationError
from hypothesis import given, strategies

from baton.spreadsheets.formulas import escape_formulas, unescape_formulas
from baton.spreadsheets.knowledge import KnowledgeImporter
from baton.spreadsheets.leads import LeadImporter
from baton.spreadsheets.reader import SEPARATORS
from baton.spreadsheets.tests.helpers import import_text, read_bytes
from tests.fuzzing import BOUNDARY_TEXTS, configure_fuzzing, roll_back_example

FIELD_NAMES = ["name", "phone", "value"]
WESTERN_WORDS = ["João", "Conceição", "Peña", "Müller", "¿Qué?", "O'Brien", '"Bo"', "12,50", "a;b"]
OTHER_WORDS = ["Łukasz", "Наталья", "王芳", "محمد", "🌻", "Nguyễn"]
VALID_CELLS = ["Ana", "55 5550 0123", "ana@example.com", "1.250,50", "won", "web", "Ana Morales"]


@strategies.composite
def generate_saved_table(draw):
    """Return rows, and a file that a spreadsheet could have saved them as."""
    encoding = draw(strategies.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]))
    words = strategies.sampled_from(WESTERN_WORDS + ([] if encoding == "cp1252" else OTHER_WORDS))
    cells = strategies.builds(
        str.join, strategies.sampled_from(" \n"), strategies.lists(words, min_size=1, max_size=3)
    )
    rows = draw(
        strategies.lists(
            strategies.fixed_dictionaries(dict.fromkeys(FIELD_NAMES, cells)), min_size=1
        )
    )
    field_names = draw(strategies.permutations(FIELD_NAMES))

    output = io.StringIO()
    writer = csv.writer(
        output,
        delimiter=draw(strategies.sampled_from(SEPARATORS)),
        lineterminator=draw(strategies.sampled_from(["\n", "\r\n"])),
        quoting=draw(strategies.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL])),
    )
    writer.writerows(
        draw(strategies.lists(strategies.sampled_from([["Leads, May; 2026"], []]), max_size=3))
    )
    writer.writerow(
        map(draw(strategies.sampled_from([str.lower, str.upper, str.title])), field_names)
    )
    for row in rows:
        writer.writerow(row[name] for name in field_names)
        writer.writerows(
            draw(strategies.lists(strategies.sampled_from([[], ["", "", ""]]), max_size=1))
        )
    return rows, output.getvalue().encode(encoding)


@configure_fuzzing(example_count=100)
@given(generate_saved_table())
def test_saved_table_reads_back_unchanged(saved_table):
    rows, content = saved_table

    assert [row.cells for row in read_bytes(content).rows] == rows


@configure_fuzzing(example_count=200)
@given(strategies.binary() | strategies.text(alphabet='name,;"\r\n\0 ').map(str.encode))
def test_any_content_is_read_or_refused(content):
    try:
        outcome = read_bytes(b"name,phone\n" + content).rows
    except ValidationError as error:
        outcome = error.messages

    assert outcome


@configure_fuzzing(example_count=100)
@given(strategies.text(alphabet="=+-@'\"; \t\na"))
def test_formula_escaping_is_reversible(text):
    assert unescape_formulas(escape_formulas(text)) == text


@pytest.mark.parametrize("importer_class", [LeadImporter, KnowledgeImporter])
def test_any_row_is_imported_or_reported(supervisor, importer_class):
    importer = importer_class(supervisor)
    # A file cannot encode a lone surrogate.
    samples = [text for text in [*VALID_CELLS, *BOUNDARY_TEXTS] if text != "\ud800"]
    cells = strategies.sampled_from(samples) | strategies.text()
    headings = {name: min(texts) for name, texts in importer.schema.headings.items()}
    required_heading = headings.pop(importer.schema.required_field)

    @configure_fuzzing(example_count=30)
    @given(
        cells, strategies.dictionaries(strategies.sampled_from(sorted(headings.values())), cells)
    )
    def check_row(required_cell, cell_by_heading):
        output = io.StringIO()
        row = {required_heading: required_cell, **cell_by_heading, "ignored": "cell"}
        csv.writer(output).writerows([row.keys(), row.values()])
        with roll_back_example():
            preview = import_text(importer, output.getvalue())

        assert len(preview.new_rows) + preview.invalid_row_count == 1

    check_row()

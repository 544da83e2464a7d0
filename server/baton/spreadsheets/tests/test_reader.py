import csv
import io

import pytest
from django.core.exceptions import ValidationError
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from baton.spreadsheets.formulas import escape_formulas, unescape_formulas
from baton.spreadsheets.leads import LeadImporter
from baton.spreadsheets.reader import MAX_FILE_BYTES, MAX_ROW_COUNT, SEPARATORS, read_table

FIELD_NAMES = ["name", "phone", "value"]
WESTERN_WORDS = ["João", "Conceição", "Peña", "Müller", "¿Qué?", "O'Brien", '"Bo"', "12,50", "a;b"]
OTHER_WORDS = ["Łukasz", "Наталья", "王芳", "محمد", "🌻", "Nguyễn"]


def read_bytes(content):
    return read_table(io.BytesIO(content), LeadImporter.schema)


def read_cells(text):
    return [row.cells for row in read_bytes(text.encode()).rows]


def get_refusal(content):
    with pytest.raises(ValidationError) as error:
        read_bytes(content)
    return error.value


@st.composite
def generate_saved_table(draw):
    """Return rows, and a file that a spreadsheet could have saved them as."""
    encoding = draw(st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]))
    words = st.sampled_from(WESTERN_WORDS + ([] if encoding == "cp1252" else OTHER_WORDS))
    cells = st.builds(str.join, st.sampled_from(" \n"), st.lists(words, min_size=1, max_size=3))
    rows = draw(st.lists(st.fixed_dictionaries(dict.fromkeys(FIELD_NAMES, cells)), min_size=1))
    field_names = draw(st.permutations(FIELD_NAMES))

    output = io.StringIO()
    writer = csv.writer(
        output,
        delimiter=draw(st.sampled_from(SEPARATORS)),
        lineterminator=draw(st.sampled_from(["\n", "\r\n"])),
        quoting=draw(st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL])),
    )
    writer.writerows(draw(st.lists(st.sampled_from([["Leads, May; 2026"], []]), max_size=3)))
    writer.writerow(map(draw(st.sampled_from([str.lower, str.upper, str.title])), field_names))
    for row in rows:
        writer.writerow(row[name] for name in field_names)
        writer.writerows(draw(st.lists(st.sampled_from([[], ["", "", ""]]), max_size=1)))
    return rows, output.getvalue().encode(encoding)


@seed(1)
@settings(max_examples=300, deadline=None, database=None)
@given(generate_saved_table())
def test_saved_table_reads_back_unchanged(saved_table):
    rows, content = saved_table

    assert [row.cells for row in read_bytes(content).rows] == rows


@seed(1)
@settings(max_examples=200, deadline=None, database=None)
@given(st.binary() | st.text(alphabet='name,;"\r\n\0 ').map(str.encode))
def test_any_content_is_read_or_refused(content):
    try:
        outcome = read_bytes(b"name,phone\n" + content).rows
    except ValidationError as error:
        outcome = error.messages

    assert outcome


@seed(1)
@settings(deadline=None, database=None)
@given(st.text(alphabet="=+-@'\"; \t\na"))
def test_formula_escaping_is_reversible(text):
    assert unescape_formulas(escape_formulas(text)) == text


@pytest.mark.parametrize(
    "text",
    [
        "name,phone\rAna,1\r",
        "sep=;\nname;phone\nAna;1",
        "Name\n\n,Nome,Teléfono\n,Ana,1",
        'name, phone\n"Ana", "1"',
        "name,phone\nAna,1\nname,phone",
    ],
)
def test_layout_reads_like_clean_file(text):
    assert read_cells(text) == [{"name": "Ana", "phone": "1"}]


def test_single_column_is_read():
    assert read_cells("Name\nAna Lima") == [{"name": "Ana Lima"}]


def test_row_numbers_match_spreadsheet():
    table = read_bytes(b'Leads\nname,phone\n"Ana\nLima",1\n\nBea,2')

    assert [row.number for row in table.rows] == [3, 5]


def test_unknown_and_repeated_columns_are_reported():
    assert read_bytes(b"Name,Phone,Mobile,City\nAna").ignored_headings == ["Mobile", "City"]


def test_unclosed_quote_names_its_row():
    assert get_refusal(b'name\nAna\n"Bea\nCris').messages[0].startswith("Row 3 ")


@pytest.mark.parametrize(
    ("content", "code"),
    [(b"", "no_header"), (b"Ana,1", "no_header"), (b"name,phone\n,", "no_rows")],
)
def test_file_without_table_is_refused(content, code):
    assert get_refusal(content).code == code


def test_row_limit_is_inclusive():
    assert len(read_cells("name\n" + "Ana\n" * MAX_ROW_COUNT)) == MAX_ROW_COUNT


def test_too_many_rows_are_refused():
    assert get_refusal(b"name\n" + b"Ana\n" * (MAX_ROW_COUNT + 1)).code == "too_many_rows"


def test_oversized_file_is_refused():
    assert get_refusal(b"a" * (MAX_FILE_BYTES + 1)).code == "too_large"


def test_short_utf8_file_is_not_read_as_code_page():
    text = "name;phone\nبيسان طسم;684-622-9663x08172\nسجا جزار;(345)302-9144\n"

    assert read_cells(text)[0]["name"] == "بيسان طسم"

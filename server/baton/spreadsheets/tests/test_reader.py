import pytest
from django.core.exceptions import ValidationError

from baton.spreadsheets.reader import MAX_FILE_BYTES, MAX_ROW_COUNT
from baton.spreadsheets.tests.helpers import read_bytes


def read_cells(text):
    return [row.cells for row in read_bytes(text.encode()).rows]


def get_validation_error(content):
    with pytest.raises(ValidationError) as error:
        read_bytes(content)
    return error.value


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


def test_unknown_column_is_reported():
    assert read_bytes(b"Name,City\nAna").ignored_headings == ["City"]


def test_second_column_for_same_field_is_reported():
    assert read_bytes(b"Name,Phone,Mobile\nAna").ignored_headings == ["Mobile"]


def test_unclosed_quote_names_its_row():
    assert get_validation_error(b'name\nAna\n"Bea\nCris').messages[0].startswith("Row 3 ")


@pytest.mark.parametrize(
    ("content", "code"),
    [(b"", "no_header"), (b"Ana,1", "no_header"), (b"name,phone\n,", "no_rows")],
)
def test_file_without_table_is_refused(content, code):
    assert get_validation_error(content).code == code


def test_row_limit_is_inclusive():
    assert len(read_cells("name\n" + "Ana\n" * MAX_ROW_COUNT)) == MAX_ROW_COUNT


@pytest.mark.parametrize("row_count", [MAX_ROW_COUNT + 1, MAX_ROW_COUNT * 40])
def test_too_many_rows_are_refused(row_count):
    assert get_validation_error(b"name\n" + b"Ana\n" * row_count).code == "too_many_rows"


def test_size_limit_is_inclusive():
    line = b"Ana".ljust(1023) + b"\n"
    row_count = MAX_FILE_BYTES // len(line) - 1

    assert len(read_bytes(line.replace(b"Ana ", b"name") + line * row_count).rows) == row_count


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, MAX_FILE_BYTES * 10])
def test_oversized_file_is_refused(size_bytes):
    assert get_validation_error(bytes(size_bytes)).code == "too_large"


@pytest.mark.parametrize("name", ["José", "Peña", "López", "João", "Fernández", "María"])
def test_mac_roman_file_that_reads_as_windows_1252_is_refused(name):
    assert get_validation_error(f"name\r{name}".encode("mac_roman")).code == "unknown_encoding"


def test_mac_roman_file_that_is_not_windows_1252_is_read():
    table = read_bytes("name\rJoão Conceição".encode("mac_roman"))

    assert table.rows[0].cells == {"name": "João Conceição"}


def test_cyrillic_code_page_is_refused():
    assert (
        get_validation_error("name\nНаталья Соловьева".encode("cp1251")).code == "unknown_encoding"
    )


@pytest.mark.parametrize(
    "name",
    ["María Peña", "O’Brien", "¿Qué? ¿Qué? ¿Qué?", "We’ll see, don’t", "“Café” – Mon–Fri, 5 €"],
)
def test_windows_1252_file_is_read(name):
    assert read_bytes(f"name;phone\r\n{name};".encode("cp1252")).rows[0].cells == {"name": name}


@pytest.mark.parametrize("name", ["بيسان طسم", "🌻✨🌻✨ Nara", "A\x02\x03\x04\x05a" * 20])
def test_any_utf8_name_is_read(name):
    assert read_cells(f"name\n{name}") == [{"name": name}]

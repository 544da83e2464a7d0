"""Reads a CSV file as spreadsheets save it. Nothing here queries the database."""

import csv
import io
import math
import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from itertools import islice
from typing import IO

import charset_normalizer
from django.core.exceptions import ValidationError
from django.utils.translation import gettext

from baton.assistant.text import normalize_text
from baton.spreadsheets.formulas import unescape_formulas

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 1000
MAX_HEADER_LINE_NUMBER = 50
MAX_HEADER_LENGTH = 2000
SEPARATORS = ",;\t|"
# In order of preference. Names are too unlike prose for charset_normalizer's scores to choose.
ENCODINGS = ["utf_8", "utf_16", "cp1252", "mac_roman"]
# Letters of another code page, decoded as Windows-1252.
MISREAD_LETTERS = re.compile(
    r"""
    [A-Za-z] [‚ƒ„‡ˆ‰‹Ž˜›Ÿ]                         # Mac Roman: JosŽ, Jo‹o
    | [A-Za-z] [–—™] [a-z]                         # Pe–a, L—pez
    | [A-Za-z]{2} ’ (?![dmst]\b|ll|[rv]e\b) [a-z]  # Mar’a, but not don’t
    | [À-ÿ]{4}                                     # Another alphabet: Íàòàëüÿ
    """,
    re.VERBOSE,
)


@dataclass(frozen=True, kw_only=True)
class TableSchema:
    headings: Mapping[str, set[str]]
    """The headings that select each field, as `normalize_text` returns them."""
    required_field: str
    repeatable_field: str | None = None
    """The cells of all its columns are joined as lines. Other fields read their first column."""


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    """As a spreadsheet shows it."""
    cells: dict[str, str]
    """The cells that are not blank, by field name."""
    has_extra_cells: bool = False


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    ignored_headings: list[str]


def read_table(file: IO[bytes], schema: TableSchema) -> Table:
    """Skips title rows and empty rows. Raises ValidationError if the whole file is unusable."""
    records = _read_records(_read_text(file), schema)
    _, header = next(records)
    field_by_index = _map_columns(header, schema)
    rows = []
    for number, cells in records:
        if cells != header:
            has_extra_cells = any(cells[len(header) :])
            rows.append(Row(number, _map_cells_to_fields(cells, field_by_index), has_extra_cells))
        if len(rows) > MAX_ROW_COUNT:
            message = gettext("The file has more than 50,000 rows. Split it into smaller files.")
            raise ValidationError(message, code="too_many_rows")
    if not rows:
        raise ValidationError(gettext("The file has no rows below its headings."), code="no_rows")
    ignored = [text for index, text in enumerate(header) if text and index not in field_by_index]
    return Table(rows, ignored)


def _read_text(file: IO[bytes]) -> str:
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        message = gettext("The file is larger than 10 MB. Split it into smaller files.")
        raise ValidationError(message, code="too_large")
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None or (match.encoding == "cp1252" and MISREAD_LETTERS.search(str(match))):
        message = gettext(
            "This file’s encoding would garble its accents, as Excel for Mac’s plain CSV does. "
            "In your spreadsheet, save it as “CSV UTF-8”."
        )
        raise ValidationError(message, code="unknown_encoding")
    return str(match)


def _read_records(text: str, schema: TableSchema) -> Iterator[tuple[int, list[str]]]:
    """Yield the row number and the cells of the header, then of each row that is not empty."""
    row_number, separator = _find_header(text, schema)
    lines = islice(_split_lines(text), row_number - 1, None)
    try:
        # Without `strict`, an unclosed quote would merge all later rows into one cell.
        for cells in csv.reader(lines, delimiter=separator, skipinitialspace=True, strict=True):
            if "".join(cells).strip():
                yield row_number, [unescape_formulas(cell).strip() for cell in cells]
            row_number += 1
    except csv.Error as error:
        message = gettext("Row %(number)d has a stray quotation mark, or a cell that is too long.")
        raise ValidationError(message, code="malformed", params={"number": row_number}) from error


def _split_lines(text: str) -> Iterator[str]:
    return io.StringIO(text, newline=None)


def _find_header(text: str, schema: TableSchema) -> tuple[int, str]:
    """Return the line number and the separator of the first line that names the most fields."""
    field_counts = {}
    for number, full_line in enumerate(islice(_split_lines(text), MAX_HEADER_LINE_NUMBER), start=1):
        line = full_line[:MAX_HEADER_LENGTH]
        separator = _detect_separator(line)
        cells = next(csv.reader([line], delimiter=separator, skipinitialspace=True))
        field_names = set(_map_columns(cells, schema).values())
        if schema.required_field in field_names:
            field_counts[number, separator] = len(field_names)
    if not field_counts:
        raise ValidationError(
            gettext("No column is headed “%(heading)s”. Add that heading, and save as CSV."),
            code="no_header",
            params={"heading": schema.required_field},
        )
    return max(field_counts, key=lambda candidate: field_counts[candidate])


def _detect_separator(line: str) -> str:
    try:
        return csv.Sniffer().sniff(line, SEPARATORS).delimiter
    except csv.Error:
        # The line has one column.
        return ","


def _map_columns(header: list[str], schema: TableSchema) -> dict[int, str]:
    field_by_heading = {text: name for name, texts in schema.headings.items() for text in texts}
    field_by_index: dict[int, str] = {}
    for index, heading in enumerate(header[:MAX_COLUMN_COUNT]):
        # Repeated columns are numbered: "Question 2".
        name = field_by_heading.get(normalize_text(heading).rstrip(" 0123456789"))
        if name and (name == schema.repeatable_field or name not in field_by_index.values()):
            field_by_index[index] = name
    return field_by_index


def _map_cells_to_fields(cells: list[str], field_by_index: dict[int, str]) -> dict[str, str]:
    named_cells: dict[str, str] = {}
    for index, cell in enumerate(cells):
        if cell and (name := field_by_index.get(index)):
            named_cells[name] = f"{named_cells[name]}\n{cell}" if name in named_cells else cell
    return named_cells

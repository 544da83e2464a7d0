"""Keeps exported text from running as a spreadsheet formula, and reverses that on import."""

import re

# A spreadsheet that expects another separator also starts a cell after these characters.
CELL_START = r"(\A|[;\t\r\n])"
FORMULA_START = r"(?=[ '\"]*[=+\-@\uff1d\uff0b\uff0d\uff20])"

UNESCAPED_FORMULA = re.compile(CELL_START + FORMULA_START)
ESCAPED_FORMULA = re.compile(f"{CELL_START}'{FORMULA_START}")


def escape_formulas(text: str) -> str:
    return UNESCAPED_FORMULA.sub(r"\1'", text)


def unescape_formulas(text: str) -> str:
    return ESCAPED_FORMULA.sub(r"\1", text) if "'" in text else text

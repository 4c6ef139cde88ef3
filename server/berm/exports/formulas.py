"""Keeps spreadsheet programs from evaluating CSV text as a formula, reversibly."""

import re

# Text that already starts with apostrophes gets one more, so that unescaping restores it exactly.
FORMULA_START = re.compile(r"'*[=+\-@\t\r]")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_START.match(text) else text

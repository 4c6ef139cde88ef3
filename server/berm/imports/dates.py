"""Parses date cells, and determines whether a file writes the day or the month first."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta, tzinfo
from functools import lru_cache

from dateutil import parser

from berm.imports.schemas import DateOrderQuestion

DUTCH_MONTHS = [
    *[("januari",), ("februari",), ("maart", "mrt"), (), ("mei",), ("juni",)],
    *[("juli",), ("augustus",), (), ("oktober", "okt"), (), ()],
]
DUTCH_WEEKDAYS = ["maandag", "dinsdag", "woensdag", "donderdag", "vrijdag", "zaterdag", "zondag"]

UNIX_SECONDS = re.compile(r"\d{9,10}([.,]\d+)?")
UNIX_MILLISECONDS = re.compile(r"1\d{12}")
SPREADSHEET_SERIAL = re.compile(r"\d{5}([.,]\d+)?")
SPREADSHEET_EPOCH = datetime(1899, 12, 30)  # noqa: DTZ001
YEAR_FIRST = re.compile(r"\D*\d{4}")
DAY_AND_MONTH = re.compile(r"(?<![\d:])(\d{1,2})([-/. ]) ?(\d{1,2})\2 ?(?:\d{4}|\d\d)(?![\d:])")
# dateutil fills absent parts from this default, so a text without a year falls below YEARS.
MISSING_PARTS = datetime.min  # noqa: DTZ901
YEARS = range(1970, 2200)


class BilingualParserInfo(parser.parserinfo):
    """dateutil takes any number of spellings per name; its type stubs allow three."""

    MONTHS = [  # noqa: RUF012
        (*english, *dutch)  # type: ignore[misc]
        for english, dutch in zip(parser.parserinfo.MONTHS, DUTCH_MONTHS, strict=True)
    ]
    WEEKDAYS = [  # noqa: RUF012
        (*english, dutch, dutch[:2])  # type: ignore[misc]
        for english, dutch in zip(parser.parserinfo.WEEKDAYS, DUTCH_WEEKDAYS, strict=True)
    ]
    JUMP = [*parser.parserinfo.JUMP, "om", "uur"]  # noqa: RUF012


DATE_PARSER = parser.parser(BilingualParserInfo())


# dateutil takes most of an import's time, and a column repeats its dates.
@lru_cache(maxsize=4096)
def parse_timestamp(text: str, is_day_first: bool, time_zone: tzinfo) -> datetime:
    """Return `text` in `time_zone`, which a text without an offset is taken to be in."""
    try:
        if UNIX_SECONDS.fullmatch(text):
            timestamp = datetime.fromtimestamp(float(text.replace(",", ".")), UTC)
        elif UNIX_MILLISECONDS.fullmatch(text):
            timestamp = datetime.fromtimestamp(int(text) / 1000, UTC)
        elif SPREADSHEET_SERIAL.fullmatch(text):
            seconds = round(float(text.replace(",", ".")) * 86_400)
            timestamp = SPREADSHEET_EPOCH + timedelta(seconds=seconds)
        else:
            # With `dayfirst`, dateutil would read 2027-03-04 as 3 April.
            dayfirst = is_day_first and not YEAR_FIRST.match(text)
            timestamp = DATE_PARSER.parse(text, default=MISSING_PARTS, dayfirst=dayfirst)
    except ArithmeticError as error:
        raise ValueError(f"{text!r} is out of range") from error
    if timestamp.year not in YEARS:
        raise ValueError(f"{text!r} has no year in {YEARS}")
    return timestamp.replace(tzinfo=timestamp.tzinfo or time_zone).astimezone(time_zone)


def infer_date_order(texts: Iterable[str]) -> tuple[bool, DateOrderQuestion | None]:
    """Return whether the day comes first, with a question unless `texts` prove one order."""
    has_day_first = has_month_first = False
    question = None
    for text in texts:
        match = None if YEAR_FIRST.match(text) else DAY_AND_MONTH.search(text)
        if match is None:
            continue
        first, second = int(match[1]), int(match[3])
        has_day_first |= second <= 12 < first <= 31
        has_month_first |= first <= 12 < second <= 31
        if question is None and first != second and max(first, second) <= 12:
            question = build_question(text)
    if has_day_first != has_month_first:
        return has_day_first, None
    return True, question


def build_question(text: str) -> DateOrderQuestion | None:
    try:
        return DateOrderQuestion(
            text=text,
            day_first_date=parse_timestamp(text, True, UTC).date(),
            month_first_date=parse_timestamp(text, False, UTC).date(),
        )
    except ValueError:
        return None

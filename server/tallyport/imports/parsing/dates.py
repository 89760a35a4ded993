"""Parses year-first dates, times and months."""

import calendar
import re
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

from tallyport.imports.parsing.rejections import Cause, InvalidCellError
from tallyport.imports.parsing.text import normalize_cell

# The lower bound excludes 1900-01-01 and 1970-01-01, which systems write for a missing date.
TIMESTAMP_YEARS = range(1980, 2100)
MONTH_YEARS = range(1900, 2100)

ISO_DATE_LENGTH = len("2026-03-01")
ISO_HOUR_SLICE = slice(len("2026-03-01T"), len("2026-03-01T09"))
ISO_TIMESTAMP_PATTERN = re.compile(
    r"\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(Z|[+-]\d\d:[0-5]\d)?", re.ASCII
)
COMPACT_TIMESTAMP_PATTERN = re.compile(r"(\d{4})(\d\d)(\d\d)(?:[t ]?(\d\d)(\d\d)(\d\d)?)?(?!\d)")
TIMESTAMP_PATTERN = re.compile(
    r"(?P<year>\d{4}) ?[-/.年] ?(?P<month>\d\d?) ?[-/.月] ?(?P<day>\d\d?)(?!\d)( ?[日号])?"
    r"([t ]?(?P<chinese_meridiem>[上下]午)? ?(?P<hour>\d\d?)[:时点](?P<minute>\d\d?)"
    r"([:分](?P<second>\d\d?)(?P<fraction>[.,]\d{1,9})?)?[分秒]?"
    r" ?(?P<meridiem>[ap]m)? ?(?P<utc>z|utc|gmt)?(?P<offset>[+-]\d\d(:?[0-5]\d)?)?)?",
    re.ASCII,
)
MONTH_NAME = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*"
YEAR_LAST_PATTERN = re.compile(
    r"(\d\d?[-/.]\d\d?[-/.](\d\d){1,2}"  # 1/3/2026
    r"|\d\d?[-/]\d{4}"  # 3/2026
    rf"|(\d\d?[-/. ])?{MONTH_NAME}[-/. ]+\d{{1,4}})\b"  # 1 Mar 2026, Mar-26
)
# 2026.1 is excluded: a spreadsheet also saves October, 2026.10, that way.
MONTH_PATTERN = re.compile(
    r"(\d{4})(?!\.1$)(?: ?[-/.年m] ?|(?=\d\d$))(\d\d?)(?: ?月份?)?", re.ASCII
)
YEAR_LAST_DATE_PATTERN = re.compile(r"0?(\d\d?)[-/.]0?(\d\d?)[-/.](\d{4})")


def parse_timestamp(cell: str, time_zone: ZoneInfo) -> str:
    """Return an ISO date or, if `cell` has a time, an ISO timestamp in `time_zone`.

    A time without an offset is in `time_zone`. If it occurs twice as daylight saving time ends,
    it is the first occurrence: both have the same date and hour, so no figure depends on it.
    """
    iso_text = cell if ISO_TIMESTAMP_PATTERN.fullmatch(cell) else _convert_to_iso(cell)
    written_time = _parse_iso_text(iso_text, TIMESTAMP_YEARS)
    if len(iso_text) == ISO_DATE_LENGTH:
        return iso_text
    if written_time.tzinfo:
        return written_time.astimezone(time_zone).isoformat()
    local_time = datetime.combine(written_time, written_time.time(), time_zone)
    if local_time.astimezone(UTC).astimezone(time_zone) != local_time:
        raise InvalidCellError(Cause.NONEXISTENT_TIME)
    return local_time.isoformat()


def get_local_date(timestamp: str) -> str:
    """Return the ISO date of a result of `parse_timestamp`."""
    return timestamp[:ISO_DATE_LENGTH]


def get_local_hour(timestamp: str) -> str | None:
    """Return the hour of a result of `parse_timestamp`, or None if it has no time."""
    return timestamp[ISO_HOUR_SLICE] or None


def get_instant(timestamp: str, time_zone: str) -> str:
    """Return a result of `parse_timestamp` with a time: the start of the day, if it has none."""
    if len(timestamp) > ISO_DATE_LENGTH:
        return timestamp
    return datetime.fromisoformat(timestamp).replace(tzinfo=ZoneInfo(time_zone)).isoformat()


def parse_month(cell: str) -> str:
    """Return YYYY-MM for a month that is written as such, or as its first or last day."""
    match = MONTH_PATTERN.fullmatch(normalize_cell(cell))
    try:
        iso_text = f"{match[1]}-{match[2]:0>2}-01" if match else _convert_to_iso(cell)
        day = _parse_iso_text(iso_text, MONTH_YEARS).date()
    except InvalidCellError as error:
        if error.cause is Cause.INVALID_DATE:
            raise InvalidCellError(Cause.INVALID_MONTH) from error
        raise
    if day.day not in (1, calendar.monthrange(day.year, day.month)[1]):
        raise InvalidCellError(Cause.INVALID_MONTH)
    return f"{day:%Y-%m}"


def get_first_day(month: str) -> date:
    """Return the first day of a result of `parse_month`."""
    return date.fromisoformat(f"{month}-01")


def rewrite_first_days(cells: list[str]) -> list[str]:
    """Rewrite 1/1/1959, 2/1/1959, ... as months, if exactly one of the two fields is always 1."""
    matches = [match for cell in set(cells) if (match := YEAR_LAST_DATE_PATTERN.fullmatch(cell))]
    varying_groups = [group for group in (1, 2) if any(match[group] != "1" for match in matches)]
    if len(varying_groups) != 1:
        return cells
    months = {match[0]: f"{match[3]}-{match[varying_groups[0]]:0>2}" for match in matches}
    return [months.get(cell, cell) for cell in cells]


def _parse_iso_text(iso_text: str, years: range) -> datetime:
    try:
        written_time = datetime.fromisoformat(iso_text)
    except ValueError as error:
        raise InvalidCellError(Cause.INVALID_DATE) from error
    if written_time.year not in years:
        raise InvalidCellError(Cause.YEAR_OUT_OF_RANGE)
    return written_time


def _convert_to_iso(cell: str) -> str:
    text = _expand_compact_timestamp(normalize_cell(cell))
    match = TIMESTAMP_PATTERN.fullmatch(text)
    if match is None:
        is_year_last = YEAR_LAST_PATTERN.match(text)
        raise InvalidCellError(Cause.YEAR_NOT_FIRST if is_year_last else Cause.INVALID_DATE)
    iso_date = f"{match['year']}-{match['month']:0>2}-{match['day']:0>2}"
    if match["hour"] is None:
        return iso_date
    hour = _convert_hour(int(match["hour"]), match["meridiem"] or match["chinese_meridiem"])
    seconds = f"{match['second'] or 0:0>2}{match['fraction'] or ''}"
    offset = match["offset"] or ("Z" if match["utc"] else "")
    return f"{iso_date}T{hour:02}:{match['minute']:0>2}:{seconds}{offset}"


def _expand_compact_timestamp(text: str) -> str:
    match = COMPACT_TIMESTAMP_PATTERN.match(text)
    if match is None:
        return text
    year, month, day, hour, minute, second = match.groups()
    time = f" {hour}:{minute}:{second or 0}" if hour else ""
    return f"{year}-{month}-{day}{time}{text[match.end() :]}"


def _convert_hour(hour: int, meridiem: str | None) -> int:
    if meridiem in ("pm", "下午") and hour < 12:
        return hour + 12
    return 0 if meridiem in ("am", "上午") and hour == 12 else hour

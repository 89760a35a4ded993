from contextlib import suppress
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tallyport.imports.parsing.dates import parse_month, parse_timestamp, rewrite_first_days
from tallyport.imports.parsing.rejections import InvalidCellError

SHANGHAI = ZoneInfo("Asia/Shanghai")
NEW_YORK = ZoneInfo("America/New_York")
DATES = st.dates(date(1992, 1, 1), date(2098, 12, 31))
TIMES = st.builds(time, st.integers(0, 23), st.integers(0, 59), st.integers(0, 59))
TIMESTAMP_FORMATS = [
    "{0:%Y-%m-%dT%H:%M:%S}",
    "{0:%Y%m%d%H%M%S}",
    "{0.year}/{0.month}/{0.day} {0.hour}:{0:%M:%S}",
    "{0:%Y/%m/%d %I:%M:%S %p}",
    "{0.year}年{0.month}月{0.day}日{0.hour}时{0.minute}分{0.second}秒",
]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("2026-03-01", "2026-03-01"),
        ("20260301", "2026-03-01"),
        ("2026.3.1", "2026-03-01"),
        ("2026年3月1日", "2026-03-01"),
        ("2026/3/1 9:05", "2026-03-01T09:05:00+08:00"),
        ("２０２６／３／１　９：０５", "2026-03-01T09:05:00+08:00"),
        ("2026/3/1 下午 9:05", "2026-03-01T21:05:00+08:00"),
        ("2025-03-31T16:00:00Z", "2025-04-01T00:00:00+08:00"),
        ("2026-03-01 09:05:00 UTC", "2026-03-01T17:05:00+08:00"),
        ("2026-03-01T09:05:00.250+0530", "2026-03-01T11:35:00.250000+08:00"),
    ],
)
def test_timestamp_is_normalized_to_zone_time(cell, expected):
    assert parse_timestamp(cell, SHANGHAI) == expected


@pytest.mark.parametrize(
    ("cell", "cause"),
    [
        ("01/03/2026", "year_not_first"),
        ("3/25/26 9:05", "year_not_first"),
        ("1 Mar 2026", "year_not_first"),
        ("2026-02-30", "invalid_date"),
        ("2026-03", "invalid_date"),
        ("2026-03-01 25:00", "invalid_date"),
        ("2026-3-19:05", "invalid_date"),
        ("46082", "invalid_date"),
        ("2.02603E+13", "invalid_date"),
        ("0001-01-01T00:00:00+14:00", "year_out_of_range"),
        ("1970-01-01", "year_out_of_range"),
        ("9999-12-31", "year_out_of_range"),
        ("2026-03-08 02:30", "nonexistent_time"),
    ],
)
def test_timestamp_is_rejected_with_its_cause(cell, cause):
    with pytest.raises(InvalidCellError, match=cause):
        parse_timestamp(cell, NEW_YORK)


def test_time_that_occurs_twice_is_its_first_occurrence():
    assert parse_timestamp("2026-11-01 01:30", NEW_YORK) == "2026-11-01T01:30:00-04:00"


@given(DATES, TIMES, st.sampled_from(TIMESTAMP_FORMATS))
def test_every_format_gives_the_same_timestamp(day, time_of_day, timestamp_format):
    local_time = datetime.combine(day, time_of_day, SHANGHAI)

    assert parse_timestamp(timestamp_format.format(local_time), SHANGHAI) == local_time.isoformat()


@given(DATES, TIMES)
def test_timestamp_with_an_offset_keeps_its_instant(day, time_of_day):
    instant = datetime.combine(day, time_of_day, UTC)

    assert datetime.fromisoformat(parse_timestamp(instant.isoformat(), NEW_YORK)) == instant


@given(st.text("0123456789:.+-TZ ", max_size=16))
def test_arbitrary_suffix_is_rejected_or_stays_near_the_date(suffix):
    with suppress(InvalidCellError):
        assert "2026-03-13" < parse_timestamp(f"2026-03-15{suffix}", SHANGHAI) < "2026-03-18"


@pytest.mark.parametrize(
    "cell", ["2026-03", "202603", "2026/3", "2026年3月", "2026M03", "2026/3/1", "2026-03-31"]
)
def test_month_is_normalized(cell):
    assert parse_month(cell) == "2026-03"


@pytest.mark.parametrize(
    ("cell", "cause"),
    [
        ("2026", "invalid_month"),
        ("2026-13", "invalid_month"),
        ("2026.1", "invalid_month"),
        ("2026-03-15", "invalid_month"),
        ("2026年1-2月", "invalid_month"),
        ("Mar-26", "year_not_first"),
        ("03/2026", "year_not_first"),
        ("2926-03", "year_out_of_range"),
    ],
)
def test_month_is_rejected_with_its_cause(cell, cause):
    with pytest.raises(InvalidCellError, match=cause):
        parse_month(cell)


@pytest.mark.parametrize("cells", [["1/1/1959", "2/1/1959"], ["01.01.1959", "01.02.1959"]])
def test_first_days_are_rewritten_when_one_field_is_always_one(cells):
    assert rewrite_first_days(cells) == ["1959-01", "1959-02"]


def test_dates_are_kept_when_both_fields_vary():
    assert rewrite_first_days(["1/2/1959", "2/1/1959"]) == ["1/2/1959", "2/1/1959"]

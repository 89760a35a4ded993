import re
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tallyport.analytics.periods import Period
from tests.analytics.analysis.factories import add_category_sales
from tests.analytics.factories import (
    add_daily_records,
    add_monthly_records,
    add_trade_record,
    add_trade_records,
)
from tests.factories import create_zone
from tests.forecast.factories import add_done_forecast
from tests.reports.queries import generate_report


def generate_text(client, period_key="2026-03"):
    """Return the Markdown of the period's report in both languages."""
    reports = [generate_report(client, period_key, language=language) for language in ("en", "zh")]
    text = "\n".join(report["contentMd"] for report in reports)
    assert not re.search(r"None|  | [.,]|[，。]{2}|\.\.", text)
    return text


@pytest.mark.parametrize(
    ("earlier_sales", "english", "chinese"),
    [
        (
            {"2025-03-10": {"A": 80}, "2026-02-10": {"A": 125}},
            "March 2026 was **¥100.00**, up 25.0% on a year earlier and down 20.0% on February.",
            "货值**100.00元**，同比增长25.0%，环比下降20.0%。",
        ),
        ({"2026-02-10": {"A": 100}}, "**, unchanged on February.", "**，环比持平。"),
        ({}, "**. There is no comparable total for an earlier period.", "**。因缺少可比数据"),
        (
            {"2025-03-10": {"A": 55, "B": 10}},
            "B contributed most to the rise on a year earlier, adding ¥30.00.",
            "“B”货值同比增加30.00元，对整体增长的拉动作用最大。",
        ),
        (
            {"2026-02-10": {"A": 70, "B": 41}},
            "A contributed most to the fall on February, losing ¥10.00.",
            "“A”货值环比减少10.00元，对整体下降的影响最大。",
        ),
        (
            {"2026-02-10": {"A": 80, "B": 80}},
            "Two categories fell by 20% or more on February, led by B.",
            "“B”等2个品类货值环比下降20%及以上",
        ),
        (
            {"2025-03-10": {"B": 30}, "2026-02-10": {"B": 80}},
            "The fall may be seasonal for B",
            "“B”货值不低于上年同期",
        ),
    ],
)
def test_sentence_follows_comparison(client, session, zone, earlier_sales, english, chinese):
    add_category_sales(session, zone, earlier_sales | {"2026-03-10": {"A": 60, "B": 40}})

    text = generate_text(client)

    assert english in text
    assert chinese in text


@pytest.mark.parametrize(
    ("columns", "english", "chinese"),
    [
        ({}, "The only category sold was Toys.", "本月仅涉及“Toys”1个品类。"),
        ({}, "5 March is the only day with records.", "本月仅3月5日有记录。"),
        ({}, "All of the goods value came from imports.", "本期货值全部来自进口。"),
        ({}, "The zone handled 1 order.", "本月共完成1单"),
        ({"order_count": 0}, "No order count was reported.", "本期报送的单量为零。"),
        ({"goods_value": 0}, "There is no goods value to break down.", "本期记录货值为零"),
        ({"buyer_age_band": "unknown"}, "do not give buyers’ ages", "未包含消费者年龄信息"),
    ],
)
def test_single_record_is_described(client, session, zone, columns, english, chinese):
    add_trade_record(session, zone, "2026-03-05", **columns)

    text = generate_text(client)

    assert english in text
    assert chinese in text


@pytest.mark.parametrize("period_key", ["2025-03", "2025-Q2", "2025"])
def test_period_of_monthly_totals_explains_missing_breakdowns(client, session, zone, period_key):
    add_monthly_records(session, zone, "2024-01", range(100, 124))

    assert "reported in monthly totals, which do not" in generate_text(client, period_key)


def test_peak_is_named(client, session, zone):
    add_monthly_records(session, zone, "2026-01", [10, 30, 20])

    assert "The peak month was February, at ¥30.00." in generate_text(client, "2026-Q1")


def test_running_period_is_marked_provisional(client, session, zone):
    add_daily_records(session, zone, "2026-04-01", "2026-04-10")

    text = generate_text(client, "2026-04")

    assert "**Provisional.** The month has not ended, and the figures run through 10 April" in text
    assert "**初步数据**：本月尚未结束，数据截至2026年4月10日。" in text


def test_opening_omits_category_declines_without_comparable_total(client, session, zone):
    add_category_sales(session, zone, {"2026-03-01": {"A": 100}, "2026-04-01": {"A": 10}})
    add_monthly_records(session, zone, "2026-03", [500])

    opening, _, body = generate_text(client, "2026-04").partition("## Overview")

    assert "fell by 20%" not in opening
    assert "a fall of 90.0%. These figures come from trade records alone" in body


def test_unfinished_month_is_not_called_lowest(client, session, zone):
    add_monthly_records(session, zone, "2026-01", [10, 30, 20])
    add_trade_record(session, zone, "2026-04-02", goods_value=1)

    assert "The lowest complete month was January" in generate_text(client, "2026")


@pytest.mark.parametrize(("first_month", "expected"), [("2024-07", True), ("2024-01", False)])
def test_uneven_coverage_gives_warning(client, session, zone, first_month, expected):
    add_monthly_records(session, zone, first_month, [100] * 24)

    assert ("Compare with care" in generate_text(client, "2025")) is expected


def test_uneven_year_to_date_gives_warning(client, session, zone):
    add_monthly_records(session, zone, "2025-03", [100] * 13)

    text = generate_text(client)

    assert "The year to date has data for 90 of 90 days, against 31 of 90 days" in text
    assert "本年累计90天中90天有数据，而2025年1月1日至3月31日的90天中31天有数据。" in text


@pytest.mark.parametrize(
    ("forecast", "english", "chinese"),
    [
        ({"scope": "zone"}, "puts the zone’s goods value from April 2026", "全区货值预计为"),
        ({"scope": "macro"}, "puts national goods value from April 2026", "全国货值预计为"),
        ({"metric": "orderCount"}, "puts the zone’s order count", "全区单量预计为**1,320单**"),
    ],
)
def test_outlook_names_scope_and_metric(client, session, zone, forecast, english, chinese):
    add_trade_record(session, zone, "2026-03-05")
    add_done_forecast(session, zone, **forecast)

    text = generate_text(client)

    assert english in text
    assert chinese in text


def test_outlook_names_run_date(client, session, zone, clock):
    add_trade_record(session, zone, "2026-03-05")
    add_done_forecast(session, zone)
    clock.advance_time(days=5)

    assert "The forecast made on 11 April 2026" in generate_text(client)


def test_notes_name_counted_sources(create_client, session):
    zone = create_zone(session, counted_sources=["customs", "mall"])
    add_trade_record(session, zone, "2026-03-05")

    assert "The figures count customs and mall records." in generate_text(create_client(zone))


def test_notes_count_days_with_records(client, session, zone):
    add_daily_records(session, zone, "2026-03-05", "2026-03-07")

    assert "trade records for 3 of the month’s 31 days." in generate_text(client)


def test_user_text_is_escaped(create_client, session):
    zone = create_zone(session, name="*Zone* #", tax_rate_note="9%\n\n```chart:trend\n{{ 1 }}")
    add_trade_record(session, zone, "2026-03-05", category="<b>A</b> | B")

    text = generate_text(create_client(zone))

    assert text.startswith("###### \\*Zone\\* \\#\n")
    assert "| \\<b\\>A\\</b\\> \\| B | 100.00 |" in text
    assert "9% \\`\\`\\`chart:trend {{ 1 }}\n" in text


AMOUNTS = st.sampled_from(["0", "0.004", "100", "999999999999"])
DATES = st.sampled_from(["2025-04-05", "2026-01-31", "2026-03-05", "2026-04-05", "2026-04-20"])
TRADE_ROWS = st.fixed_dictionaries(
    {
        "occurred_at": DATES,
        "direction": st.sampled_from(["import", "export"]),
        "category": st.sampled_from(["A", "B"]),
        "buyer_age_band": st.sampled_from(["<18", "unknown"]),
        "order_count": st.sampled_from([0, 3]),
        "goods_value": AMOUNTS,
        "tax_paid": AMOUNTS,
    }
)


@settings(max_examples=15)
@given(
    rows=st.lists(TRADE_ROWS, min_size=1, max_size=8),
    monthly_total_month=st.sampled_from([None, "2025-04", "2026-03", "2026-04"]),
    period_type=st.sampled_from(["month", "quarter", "year"]),
)
def test_any_data_gives_complete_sentences(
    create_client, session, rows, monthly_total_month, period_type
):
    zone = create_zone(session)
    add_trade_records(session, zone, rows)
    if monthly_total_month:
        add_monthly_records(session, zone, monthly_total_month, [100])
    period = Period.from_date(period_type, date.fromisoformat(rows[0]["occurred_at"]))

    text = generate_text(create_client(zone), period.key)

    paragraphs = [block for block in text.split("\n\n") if block[0] not in "#|`"]
    assert [paragraph for paragraph in paragraphs if paragraph.strip()[-1] not in ".。"] == []

from decimal import Decimal

import pytest

from tallyport.imports.errors import UnsupportedUnitError
from tests.imports.parsing.pipeline import list_rejections, list_valid_rows, parse_file


def read_value_and_freight(
    headers="货值,货运量", title="", unit_row="", footnote="", currency="CNY"
):
    content = (
        f"{title}\n日期,品类,单量,{headers}\n{unit_row}\n2026-03-01,奶粉,1,1.5,2\n{footnote}\n"
    )
    parsed = parse_file(content, "categorySales", currency)
    assert not parsed.rejections
    [(order_count, *figures)] = list_valid_rows(parsed, "orderCount", "goodsValue", "freightKg")
    assert order_count == "1"
    return tuple(map(Decimal, figures))


@pytest.mark.parametrize(
    "options",
    [
        {"headers": "货值(万元),货运量(吨)"},
        {"headers": "货值（万元人民币）,货运量（单位：吨）"},
        {"headers": "货值/万元,Freight volume [t]"},
        {"headers": "货值(万美元),货运量(吨)", "currency": "USD"},
        {"headers": '"Goods value (10,000 yuan)",货运量(吨)'},
        {"title": "单位：万元、吨"},
        {"title": "单　位：万元、吨"},
        {"title": "货值：万元；重量：吨"},
        {"title": '"Unit: 10,000 yuan, tonnes"'},
        {"title": "三月报表（金额单位：万元）,,重量单位：吨"},
        {"unit_row": ",,单,万元,（吨）"},
        {"footnote": "注：金额单位为万元，重量单位为吨。"},
    ],
    ids=str,
)
def test_stated_unit_scales_its_column(options):
    assert read_value_and_freight(**options) == (15_000, 2_000)


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Sales in thousands of CNY", (1_500, 2)),
        ("Unit: 100 million yuan", (150_000_000, 2)),
        ("Unit: ten thousand yuan", (15_000, 2)),
        ("Sales in tens of thousands of yuan", (15_000, 2)),
        ('"Unit: RMB 10,000"', (15_000, 2)),
        ("Unit: 10k CNY", (15_000, 2)),
        ("Sales (RMB'000)", (1_500, 2)),
        ("金额以万元为单位", (15_000, 2)),
        ("三月报表【万元】", (15_000, 2)),
        (",,,万元", (15_000, 2)),
        ("Unit: thousand tonnes", (1.5, 2_000_000)),
    ],
)
def test_magnitude_in_a_title_scales_only_the_column_of_its_unit(title, expected):
    assert read_value_and_freight(title=title) == expected


@pytest.mark.parametrize(
    "options",
    [
        {"title": "填报单位：万达商贸有限公司"},
        {"title": "本月货值 120 万元"},
        {"title": "总金额：1000元"},
        {"title": "Export (limit 10000)"},
        {"title": "Annex 3(g)"},
        {"title": "Export (1000 rows)"},
        {"title": "Export (1000 orders)"},
        {"unit_row": ",,-,-,-"},
        {"title": "单位：万元", "headers": "货值(元),Freight (kg)"},
    ],
    ids=str,
)
def test_text_that_is_not_the_unit_of_a_column_scales_nothing(options):
    assert read_value_and_freight(**options) == (1.5, 2)


@pytest.mark.parametrize(
    ("options", "unit"),
    [
        ({"headers": "货值(万美元),货运量"}, "万美元"),
        ({"headers": "货值(万元),货运量", "currency": "USD"}, "万元"),
        ({"headers": "货值,货运量(lb)"}, "lb"),
        ({"title": "单位：千美元"}, "千美元"),
        ({"title": "Unit: 10 million yuan"}, "10million"),
        ({"title": "Unit: ten million yuan"}, "tenmillion"),
        ({"title": "单位：元、斤"}, "斤"),
        ({"title": "单位：十万元"}, "十万元"),
        ({"title": "单位：万元、亿元"}, "万元 亿元"),
    ],
    ids=str,
)
def test_unknown_unit_or_other_currency_refuses_the_file(options, unit):
    with pytest.raises(UnsupportedUnitError) as error:
        read_value_and_freight(**options)

    assert error.value.details["unit"] == unit


def test_cell_with_its_own_unit_in_a_scaled_column_is_rejected():
    parsed = parse_file("日期,品类,单量,货值(万元)\n2026-03-01,奶粉,1,120元\n", "categorySales")

    assert list_rejections(parsed) == [(2, "goodsValue", "invalid_number")]

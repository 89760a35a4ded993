import csv
import io
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tallyport.errors import ApiError
from tallyport.imports.errors import MalformedCsvError
from tallyport.imports.parsing.grid import MAX_ROW_COUNT, read_grid
from tests.imports.factories import build_trade_csv
from tests.imports.parsing.pipeline import list_rejections, parse_file

SALES_HEADER = "occurredAt,category,orderCount,goodsValue\n"
SALES_ROW = "2026-03-01,Toys,1,5\n"


def test_every_invalid_cell_of_a_row_is_named():
    parsed = parse_file(build_trade_csv({}, {"direction": "transit", "goodsValue": ""}))

    assert list_rejections(parsed) == [
        (3, "direction", "unknown_value"),
        (3, "goodsValue", "blank_value"),
    ]


def test_line_numbers_are_those_of_a_spreadsheet():
    content = f'sep=,\nTitle\n\n{SALES_HEADER}2026-03-01,"Two\nlines",1,5\n\n2026-03-01,Toys,1,-5\n'

    parsed = parse_file(content, "categorySales")

    assert list_rejections(parsed) == [(6, "goodsValue", "negative_number")]


@pytest.mark.parametrize(
    ("overrides", "column", "cause"),
    [
        ({"category": "合计"}, None, "total_row"),
        ({"category": "玩具 汇总"}, None, "total_row"),
        ({"buyerAgeBand": "Total"}, None, "total_row"),
        ({"occurredAt": "总　计：", "direction": ""}, None, "total_row"),
        ({"goodsValue": "1,234.5"}, None, "extra_cells"),
        ({"recordId": "2.02603E+17"}, "recordId", "rounded_number"),
        ({"category": "x" * 101}, "category", "text_too_long"),
        ({"category": "Caf\ufffd"}, "category", "invalid_text"),
    ],
)
def test_row_is_rejected_with_its_cause(overrides, column, cause):
    assert list_rejections(parse_file(build_trade_csv(overrides, {}))) == [(2, column, cause)]


def test_comma_file_has_digit_grouping_but_no_decimal_comma():
    parsed = parse_file(build_trade_csv({"goodsValue": '"12,345.60"'}, {"goodsValue": '"12,34"'}))

    assert parsed.list_valid_values("goodsValue") == ["12345.60"]
    assert list_rejections(parsed) == [(3, "goodsValue", "invalid_number")]


@pytest.mark.parametrize("goods_value", ["12,345.60", "12,34"])
def test_unquoted_comma_is_rejected_although_the_last_cell_is_blank(goods_value):
    content = build_trade_csv({}, {"goodsValue": goods_value, "buyerAgeBand": ""})

    assert list_rejections(parse_file(content)) == [(3, None, "extra_cells")]


def test_unquoted_grouping_in_every_row_is_rejected_although_the_last_cell_is_blank():
    content = build_trade_csv(
        {"goodsValue": "12,345.60", "buyerAgeBand": ""}, {"freightKg": "1,200", "buyerAgeBand": ""}
    )

    rejections = list_rejections(parse_file(content))

    assert rejections == [(2, None, "extra_cells"), (3, None, "extra_cells")]


@pytest.mark.parametrize(
    "rows",
    [
        pytest.param([{}, {"buyerAgeBand": ","}], id="on one row"),
        pytest.param(
            [
                {"goodsValue": "612.40", "category": "1901", "buyerAgeBand": ","},
                {"goodsValue": "88.00", "category": "3304", "buyerAgeBand": ","},
            ],
            id="with one row that resembles a grouped number",
        ),
        pytest.param(
            [{"goodsValue": "88", "category": "1901", "buyerAgeBand": ","}],
            id="with a numeric category",
        ),
    ],
)
def test_trailing_separator_is_not_a_split_number(rows):
    assert list_rejections(parse_file(build_trade_csv(*rows))) == []


def test_total_row_without_the_trailing_separator_rejects_only_itself():
    content = build_trade_csv(
        {"goodsValue": "88", "category": "1901", "buyerAgeBand": ","}, {"category": "Total"}
    )

    assert list_rejections(parse_file(content)) == [(3, None, "total_row")]


def test_truncated_last_row_is_rejected():
    parsed = parse_file(SALES_HEADER + SALES_ROW + "2026-03-02 09:0", "categorySales")

    assert list(parsed.rejections) == [1]


def test_file_at_the_row_limit_is_read():
    parsed = parse_file("Title\n" + SALES_HEADER + SALES_ROW * MAX_ROW_COUNT, "categorySales")

    assert parsed.valid_row_count == MAX_ROW_COUNT


REFUSED_FILES = {
    "no bytes": ("", "empty_file", {}),
    "header only": (SALES_HEADER, "empty_file", {}),
    "xlsx": (b"PK\x03\x04\x14\x00\x06\x00" + bytes(range(256)), "binary_file", {}),
    "NUL": (SALES_HEADER + "2026-03-01,Toys,1,5\x0000\n", "binary_file", {}),
    "missing column": (
        "Title\noccurredAt;category;goodsValue\n",
        "missing_columns",
        {"columns": ["orderCount"]},
    ),
    "duplicate column": (
        "日期,品类,单量,货值,销售额\n2026-03-01,玩具,1,5,6\n",
        "duplicate_column",
        {"column": "goodsValue", "headers": ["货值", "销售额"]},
    ),
    "time zone in the header": (
        SALES_HEADER.replace("At", "At (UTC)") + SALES_ROW,
        "time_zone_in_header",
        {"timeZone": "UTC"},
    ),
    "stray quotation marks": (
        SALES_HEADER + SALES_ROW + '2026-03-02,"Toys,1,5\n2026-03-03,"Toys,1,5\n',
        "malformed_csv",
        {"line": 3},
    ),
    "too many rows": (
        SALES_HEADER + SALES_ROW * (MAX_ROW_COUNT + 1),
        "too_many_rows",
        {"maxRowCount": 50_000},
    ),
    "too many columns": (SALES_HEADER + "," * 3_000 + "x\n", "too_many_cells", {}),
}


@pytest.mark.parametrize(("content", "code", "details"), REFUSED_FILES.values(), ids=REFUSED_FILES)
def test_unreadable_file_is_refused_with_its_cause(content, code, details):
    with pytest.raises(ApiError) as error:
        parse_file(content, "categorySales")

    assert (error.value.code, error.value.details) == (code, details)


def locate_cells(rows):
    return {
        (line, position): cell.strip()
        for line, row in enumerate(rows)
        for position, cell in enumerate(row)
        if cell.strip()
    }


@settings(max_examples=300)
@given(st.text('a,\t" \n\\#', max_size=20), st.sampled_from(",\t"))
def test_grid_has_the_cells_in_which_the_header_is_searched(prefix, separator):
    text = f"{prefix}a"
    reader = csv.reader(io.StringIO(text), delimiter=separator, skipinitialspace=True)

    with suppress(MalformedCsvError):
        assert locate_cells(read_grid(text, separator).cells.to_numpy()) == locate_cells(reader)

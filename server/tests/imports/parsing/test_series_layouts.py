import pytest

from tallyport.imports.errors import MissingColumnsError
from tests.imports.parsing.pipeline import list_rejections, list_valid_rows, parse_file

EXPECTED_POINTS = [("A", "2026-01", "1.5"), ("A", "2026-02", "-2"), ("B", "2026-02", "201905")]
LAYOUTS = {
    "one value per row": (
        "seriesCode,month,value\nA,2026-01,1.5\nA,2026-02,-2\nB,2026-01,\nB,2026-02,201905\n"
    ),
    "months down": "observation_date,A,B\n2026-01-01,1.5,.\n2026-02-01,-2,201905\n",
    "months down the last column": "B,A,month\n,1.5,2026-01\n201905,-2,2026-02\n",
    "metadata row and year-last dates": (
        "sasdate,A,B\nTransform:,5,2\n1/1/2026,1.5,\n2/1/2026,-2,201905\n"
    ),
    "titles and footnotes": (
        "数据库：月度数据\n时间：2026-\n时间,A,B\n2026年2月,-2,201905\n2026年1月,1.5,\n"
        '"注：1.第一行\n第二行"\n数据来源：统计机构\n'
    ),
    "date range in a title": "Period,2026-01,2026-02\nmonth,A,B\n2026-01,1.5,\n2026-02,-2,201905\n",
    "units and remarks": "month,A,B,Remark\n,%,t,\n2026-01,1.5,,revised\n2026-02,-2,201905,\n",
    "decimal commas": "month;A;B\n2026-01;1,5;\n2026-02;-2;201.905\n",
    "months across": "地区,2026年2月,2026年1月\nA,-2,1.5\nB,201905,\n",
    "months across with row numbers": "序号,指标,202601,202602,合计\n1,A,1.5,-2,0\n2,B,,201905,9\n",
    "months across after seriesCode": "seriesCode,2026-01,2026-02\nA,1.5,-2\nB,,201905\n",
    "months across with names last": "2026-02,2026-01,name\n-2,1.5,A\n201905,,B\n",
}


def read_points(content):
    parsed = parse_file(content, "externalSeries")
    assert list_rejections(parsed) == []
    return sorted(list_valid_rows(parsed, "seriesCode", "month", "value"))


@pytest.mark.parametrize("layout", LAYOUTS)
def test_every_layout_gives_the_same_points(layout):
    assert read_points(LAYOUTS[layout]) == EXPECTED_POINTS


def test_indicator_in_a_title_qualifies_the_series_codes():
    content = "指标：消费价格指数\n地区,2026年1月\n北京市,101.5\n"

    assert read_points(content) == [("消费价格指数 北京市", "2026-01", "101.5")]


def test_months_across_keep_the_label_and_provider_columns():
    parsed = parse_file("label,seriesCode,provider,2026-01\nPrices,CPI,NBS,1\n", "externalSeries")

    assert list_valid_rows(parsed, "seriesCode", "label", "provider") == [("CPI", "Prices", "NBS")]


def test_product_code_that_resembles_a_month_is_a_series_code():
    assert read_points("HS,2026-01,2026-02\n190110,5,\n") == [("190110", "2026-01", "5")]


def test_invalid_value_rejects_only_itself():
    parsed = parse_file("month,A,B\n2026-01,1,2\n2026-02,#REF!,4\n", "externalSeries")

    assert list_rejections(parsed) == [(3, "value", "invalid_number")]


@pytest.mark.parametrize(
    ("row", "cause"), [("B,1,234,5", "extra_cells"), ("合计,1,2", "total_row")]
)
def test_row_fault_rejects_all_values_of_the_row(row, cause):
    parsed = parse_file(f"name,2026-01,2026-02\nA,1,\n{row}\n", "externalSeries")

    assert list_rejections(parsed) == [(3, None, cause)] * 2


def test_value_column_without_a_series_code_is_refused():
    with pytest.raises(MissingColumnsError, match="seriesCode"):
        parse_file("month,value\n2026-01,1\n", "externalSeries")

from decimal import Decimal

import pytest

from tallyport.enums import Language, Metric
from tallyport.reports.formatting import ReportFormatter


@pytest.mark.parametrize(
    ("value", "metric", "expected"),
    [
        ("1.365", Metric.GOODS_VALUE, ["¥1.37", "1.37元"]),
        ("19086.26", Metric.GOODS_VALUE, ["¥19,086.26", "1.91万元"]),
        ("1245000", Metric.GOODS_VALUE, ["¥1.25M", "124.50万元"]),
        ("99999999", Metric.GOODS_VALUE, ["¥100.00M", "1.00亿元"]),
        ("999999999", Metric.TAX_PAID, ["¥1.00B", "10.00亿元"]),
        ("11482", Metric.ORDER_COUNT, ["11,482", "1.15万单"]),
        ("12.500", Metric.FREIGHT_KG, ["12.5 kg", "12.5千克"]),
        ("2714300", Metric.FREIGHT_KG, ["2,714.30 t", "2,714.30吨"]),
    ],
)
def test_metric_is_scaled_and_rounded_half_up(value, metric, expected):
    formatters = [ReportFormatter(language, "CNY") for language in Language]

    assert [formatter.format_metric(Decimal(value), metric) for formatter in formatters] == expected


@pytest.mark.parametrize(
    ("currency", "expected"),
    [("USD", ["US$46.79B", "467.92亿美元"]), ("SGD", ["SGD 46.79B", "467.92亿新加坡元"])],
)
def test_foreign_currency_is_named(currency, expected):
    formatters = [ReportFormatter(language, currency) for language in Language]

    assert [formatter.format_money(Decimal(46_791_564_000)) for formatter in formatters] == expected

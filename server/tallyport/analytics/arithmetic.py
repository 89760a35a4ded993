"""Exact sums, changes, shares and rounding. None stands for no data."""

from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Context, Decimal
from typing import overload

from tallyport.enums import Metric

# The default 28 digits cannot hold the change from the smallest accepted value to the largest sum.
DECIMAL_CONTEXT = Context(prec=60, rounding=ROUND_HALF_UP)
PERCENT_QUANTUM = Decimal("0.1")
METRIC_QUANTA = {
    Metric.GOODS_VALUE: Decimal("0.01"),
    Metric.ORDER_COUNT: Decimal(1),
    Metric.FREIGHT_KG: Decimal("0.001"),
    Metric.TAX_PAID: Decimal("0.01"),
}


def sum_values(values: Iterable[Decimal | None]) -> Decimal | None:
    """Return the sum of the values that are present, or None if there are none."""
    total = None
    for value in values:
        if value is not None:
            total = value if total is None else DECIMAL_CONTEXT.add(total, value)
    return total


@overload
def round_value(value: Decimal, metric: Metric) -> Decimal: ...
@overload
def round_value(value: None, metric: Metric) -> None: ...
def round_value(value: Decimal | None, metric: Metric) -> Decimal | None:
    """Round a finished sum, half up, to the precision in which `metric` is reported."""
    return None if value is None else DECIMAL_CONTEXT.quantize(value, METRIC_QUANTA[metric])


def compute_share_percent(part: Decimal | None, whole: Decimal | None) -> Decimal | None:
    """Return `part` as a percentage of `whole`, with one decimal, or None if `whole` is 0."""
    if part is None or not whole:
        return None
    percent = DECIMAL_CONTEXT.quantize(DECIMAL_CONTEXT.divide(part * 100, whole), PERCENT_QUANTUM)
    # Unary plus turns -0.0 into 0.0.
    return DECIMAL_CONTEXT.plus(percent)


def compute_change_percent(current: Decimal | None, earlier: Decimal | None) -> Decimal | None:
    """Return the change from `earlier`, with one decimal, or None if `earlier` is 0."""
    if current is None or earlier is None:
        return None
    return compute_share_percent(current - earlier, earlier)

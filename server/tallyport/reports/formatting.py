"""Formats the numbers and dates of a report in its language."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal, localcontext
from statistics import median_low
from typing import NamedTuple

from babel import Locale, dates, numbers

from tallyport.analytics.arithmetic import DECIMAL_CONTEXT
from tallyport.analytics.schemas import DateRangeResponse
from tallyport.enums import Language, Metric

MISSING_VALUE = "—"
KG_PER_TONNE = 1000
SCALED_QUANTUM = Decimal("0.01")


class Scale(NamedTuple):
    divisor: int
    suffix: str


UNSCALED = Scale(1, "")


class Notation(NamedTuple):
    locale: Locale
    scales: list[Scale]
    order_unit: str
    kg_unit: str
    tonne_unit: str


NOTATIONS = {
    Language.ENGLISH: Notation(
        locale=Locale("en", "GB"),
        scales=[Scale(10**6, "M"), Scale(10**9, "B"), Scale(10**12, "T")],
        order_unit="",
        kg_unit=" kg",
        tonne_unit=" t",
    ),
    Language.CHINESE: Notation(
        locale=Locale("zh"),
        scales=[Scale(10**4, "万"), Scale(10**8, "亿"), Scale(10**12, "万亿")],
        order_unit="单",
        kg_unit="千克",
        tonne_unit="吨",
    ),
}


def format_percent(percent: Decimal | None) -> str:
    """Return `percent` without its sign, which a word or an arrow gives."""
    return MISSING_VALUE if percent is None else _format_number(abs(percent), 1) + "%"


def format_change(percent: Decimal | None) -> str:
    if percent is None:
        return MISSING_VALUE
    arrow = "▲" if percent > 0 else "▼" if percent < 0 else "→"
    return f"{arrow} {format_percent(percent)}"


def _format_number(value: Decimal, fraction_digits: int = 2) -> str:
    # `format` rounds with the current decimal context, which is half-even by default.
    with localcontext(DECIMAL_CONTEXT):
        return format(value, f",.{fraction_digits}f")


@dataclass(frozen=True)
class ReportFormatter:
    language: Language
    currency: str

    @property
    def notation(self) -> Notation:
        return NOTATIONS[self.language]

    def format_metric(self, value: Decimal | None, metric: Metric, is_exact: bool = False) -> str:
        """Return `value` with its unit, as in ¥424.01M or 4.24亿元, or in full if `is_exact`."""
        if value is None:
            return MISSING_VALUE
        if metric == Metric.FREIGHT_KG:
            if is_exact or value < KG_PER_TONNE:
                return f"{value.normalize(DECIMAL_CONTEXT):,f}{self.notation.kg_unit}"
            return self._format_scaled_number(value / KG_PER_TONNE) + self.notation.tonne_unit
        if is_exact or self._select_scale(value) == UNSCALED:
            text = _format_number(value, fraction_digits=0 if metric == Metric.ORDER_COUNT else 2)
        else:
            text = self._format_scaled_number(value)
        if metric == Metric.ORDER_COUNT:
            return text + self.notation.order_unit
        return self._add_currency(text)

    def format_money(self, value: Decimal | None) -> str:
        return self.format_metric(value, Metric.GOODS_VALUE)

    def select_column_scale(self, values: Iterable[Decimal | None]) -> Scale:
        """Return the scale of the median, so that small rows keep significant digits."""
        return self._select_scale(median_low([value for value in values if value] or [Decimal(0)]))

    def format_column_unit(self, scale: Scale) -> str:
        return self._add_currency(scale.suffix).strip()

    def format_column_value(self, value: Decimal | None, scale: Scale) -> str:
        if value is None:
            return MISSING_VALUE
        return _format_number(value / scale.divisor)

    def format_date(self, day: date, pattern: str = "long") -> str:
        return dates.format_date(day, pattern, locale=self.notation.locale)

    def format_date_range(self, date_range: DateRangeResponse) -> str:
        return dates.format_interval(
            date_range.start_date, date_range.end_date, "yMMMd", locale=self.notation.locale
        )

    def _select_scale(self, value: Decimal) -> Scale:
        """Compare the rounded value with each scale: 99,999,999 is 1.00亿, not 10,000.00万."""
        selected = UNSCALED
        for scale in self.notation.scales:
            rounded = DECIMAL_CONTEXT.quantize(value / selected.divisor, SCALED_QUANTUM)
            if rounded * selected.divisor >= scale.divisor:
                selected = scale
        return selected

    def _format_scaled_number(self, value: Decimal) -> str:
        scale = self._select_scale(value)
        return self.format_column_value(value, scale) + scale.suffix

    def _add_currency(self, text: str) -> str:
        is_yuan = self.currency == "CNY"
        if self.language == Language.CHINESE:
            name = numbers.get_currency_name(self.currency, locale=self.notation.locale)
            return text + ("元" if is_yuan else name)
        symbol = (
            "¥" if is_yuan else numbers.get_currency_symbol(self.currency, self.notation.locale)
        )
        return f"{symbol} {text}" if symbol.isalpha() else symbol + text

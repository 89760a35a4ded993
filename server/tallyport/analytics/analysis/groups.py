"""The exact figures of a period's days, months, categories or age bands, and their ranking."""

from datetime import date
from decimal import Decimal
from typing import NamedTuple

from tallyport.analytics.analysis.schemas import AnalysisItem, DecliningCategory
from tallyport.analytics.arithmetic import (
    compute_change_percent,
    compute_share_percent,
    round_value,
    sum_values,
)
from tallyport.analytics.comparisons import Comparison, PeriodFigures
from tallyport.analytics.series import Total
from tallyport.enums import Direction, Metric

DECLINE_THRESHOLD_PERCENT = 20


class Change(NamedTuple):
    """A group's values in two compared ranges."""

    current: Decimal | None = None
    earlier: Decimal | None = None

    @property
    def percent(self) -> Decimal | None:
        return compute_change_percent(self.current, self.earlier)

    @property
    def difference(self) -> Decimal:
        return (self.current or Decimal(0)) - (self.earlier or Decimal(0))

    @property
    def is_decline(self) -> bool:
        """Whether the exact values, not the rounded percentage, fell by the threshold or more."""
        if self.current is None or not self.earlier:
            return False
        return -self.difference * 100 >= self.earlier * DECLINE_THRESHOLD_PERCENT


class Group(NamedTuple):
    key: str
    value: Decimal | None
    previous: Change
    year_earlier: Change
    is_unfinished: bool = False
    has_monthly_total: bool = False


def has_monthly_totals(figures: PeriodFigures) -> bool:
    """Whether the period, or a range that it is compared with, has a monthly total."""
    comparisons = filter(None, [figures.previous, figures.year_earlier])
    totals = [figures.total, *(comparison.earlier for comparison in comparisons)]
    return any(total.has_monthly_total for total in totals)


def build_period_group(
    figures: PeriodFigures, today: date, direction: Direction | None = None
) -> Group:
    """Return the total of a period as a group, or its part in `direction` if that is given."""

    def get_value(total: Total) -> Decimal | None:
        if direction is None:
            return total.value
        return total.import_value if direction == Direction.IMPORT else total.export_value

    def build_change(comparison: Comparison | None) -> Change:
        if comparison is None:
            return Change()
        return Change(get_value(comparison.current), get_value(comparison.earlier))

    return Group(
        figures.period.key,
        get_value(figures.total),
        build_change(figures.previous),
        build_change(figures.year_earlier),
        is_unfinished=not figures.period.has_ended(today),
        has_monthly_total=figures.total.has_monthly_total,
    )


def build_items(groups: list[Group], metric: Metric) -> list[AnalysisItem]:
    """Return `groups` in the same order, rounded, with their ranks and shares."""
    values = {group.key: group.value for group in groups if group.value is not None}
    total = sum_values(values.values())
    ranked_keys = sorted(values, key=lambda key: -values[key])
    ranks = {key: rank for rank, key in enumerate(ranked_keys, start=1)}
    return [
        AnalysisItem(
            dimension_value=group.key,
            rank=ranks.get(group.key),
            value=round_value(group.value, metric),
            share_percent=compute_share_percent(group.value, total),
            compared_value=round_value(group.previous.current, metric),
            earlier_value=round_value(group.previous.earlier, metric),
            change_percent=group.previous.percent,
            year_on_year_percent=group.year_earlier.percent,
            is_unfinished=group.is_unfinished,
            has_monthly_total=group.has_monthly_total,
        )
        for group in groups
    ]


def list_declining_categories(categories: list[Group], metric: Metric) -> list[DecliningCategory]:
    """Return the weak points among `categories`, ranked by the value lost."""
    changes = zip(
        (group.previous for group in categories), build_items(categories, metric), strict=True
    )
    return [
        DecliningCategory(**dict(item), lost_value=round_value(-change.difference, metric))
        for change, item in sorted(changes, key=lambda pair: pair[0].difference)
        if change.is_decline
    ]

"""Selects what a report says about product categories."""

from tallyport.analytics.analysis.groups import (
    Change,
    Group,
    build_items,
    list_declining_categories,
)
from tallyport.analytics.arithmetic import round_value, sum_values
from tallyport.enums import Metric
from tallyport.reports.figures import build_figure
from tallyport.reports.summary_schemas import CategorySummary, Contribution

MAX_LISTED_CATEGORIES = 10
METRIC = Metric.GOODS_VALUE


def summarize_categories(categories: list[Group], total: Group) -> CategorySummary:
    """Summarize `categories`, given largest first. `total` is the zone's goods value."""
    category_sum = _sum_groups(categories)
    sold_count = sum(1 for category in categories if category.value)
    # A remainder of one category is listed under its own name.
    has_remainder = sold_count > MAX_LISTED_CATEGORIES + 1
    listed_count = MAX_LISTED_CATEGORIES if has_remainder else sold_count
    remainder = build_figure(_sum_groups(categories[listed_count:]), METRIC, category_sum.value)
    declining = list_declining_categories(categories, METRIC)
    return CategorySummary(
        count=sold_count,
        top=build_items(categories, METRIC)[:listed_count],
        remainder=remainder if has_remainder else None,
        top_contribution=_find_top_contribution(categories, total),
        has_previous_period=category_sum.previous.percent is not None,
        declining_count=len(declining),
        declining=declining[:MAX_LISTED_CATEGORIES],
    )


def _find_top_contribution(categories: list[Group], total: Group) -> Contribution | None:
    """Explain the year-on-year change of `total`, or else its change on the previous period."""
    is_year_on_year = total.year_earlier.percent is not None

    def get_change(group: Group) -> Change:
        return group.year_earlier if is_year_on_year else group.previous

    changes = {group.key: get_change(group) for group in categories if any(get_change(group))}
    total_change = get_change(total)
    # Categories cannot explain a change that includes monthly totals.
    is_explained = _sum_changes(list(changes.values())).difference == total_change.difference
    if len(changes) < 2 or not total_change.percent or not is_explained:
        return None
    select_extreme = max if total_change.percent > 0 else min
    category = select_extreme(changes, key=lambda key: changes[key].difference)
    return Contribution(
        category=category,
        difference=round_value(changes[category].difference, METRIC),
        is_year_on_year=is_year_on_year,
    )


def _sum_groups(groups: list[Group]) -> Group:
    return Group(
        key="sum",
        value=sum_values(group.value for group in groups),
        previous=_sum_changes([group.previous for group in groups]),
        year_earlier=_sum_changes([group.year_earlier for group in groups]),
    )


def _sum_changes(changes: list[Change]) -> Change:
    return Change(
        sum_values(change.current for change in changes),
        sum_values(change.earlier for change in changes),
    )

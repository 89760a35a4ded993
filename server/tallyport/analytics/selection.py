"""Which records a figure is computed from."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import ColumnElement, Numeric, and_, func
from sqlalchemy.orm import class_mapper
from sqlmodel import col

from tallyport.analytics.periods import DateRange
from tallyport.enums import Direction, Metric, Scope, Source
from tallyport.models.aggregates import Aggregate
from tallyport.models.records import MonthlyRecord
from tallyport.models.zones import Zone


@dataclass(frozen=True)
class Selection:
    zone: Zone
    scope: Scope = Scope.ZONE
    metric: Metric = Metric.GOODS_VALUE
    direction: Direction | None = None
    source: Source | None = None
    """Replaces the sources of the scope, whether or not the zone counts it."""
    category: str | None = None
    trade_records_only: bool = False

    @property
    def sources(self) -> list[Source]:
        if self.source is not None:
            return [self.source]
        return {
            Scope.ZONE: self.zone.counted_sources,
            Scope.NEW_RETAIL: [Source.MALL],
            Scope.MACRO: [],
        }[self.scope]

    @property
    def directions(self) -> list[Direction]:
        return list(Direction) if self.direction is None else [self.direction]

    @property
    def uses_monthly_records(self) -> bool:
        """A monthly record has no source or category, so those filters exclude it."""
        return not self.trade_records_only and self.source is None and self.category is None

    def match_sources(self, table: type[Aggregate]) -> ColumnElement[bool]:
        return and_(col(table.zone_id) == self.zone.id, col(table.source).in_(self.sources))

    def match_aggregates(self, table: type[Aggregate]) -> ColumnElement[bool]:
        condition = self.match_sources(table)
        if self.direction is not None:
            condition &= col(table.direction) == self.direction
        if self.category is not None:
            condition &= class_mapper(table).columns.category == self.category
        return condition

    def match_monthly_records(self) -> ColumnElement[bool]:
        return and_(
            col(MonthlyRecord.zone_id) == self.zone.id, col(MonthlyRecord.scope) == self.scope
        )

    def match_overlapping_monthly_records(self, date_range: DateRange) -> ColumnElement[bool]:
        """Match the monthly records of the selected direction that overlap `date_range`."""
        first_month = date_range.start_date.replace(day=1)
        return and_(
            self.match_monthly_records(),
            col(MonthlyRecord.direction).in_(self.directions),
            col(MonthlyRecord.month).between(first_month, date_range.end_date),
        )

    def sum_metric(
        self, table: type[Aggregate], direction: Direction | None = None
    ) -> ColumnElement[Decimal]:
        """Return the SQL sum of the metric, over the rows of `direction` if it is given."""
        total = func.sum(getattr(table, self.metric.column_name), type_=Numeric())
        return total if direction is None else total.filter(col(table.direction) == direction)


def match_date_range(table: type[Aggregate], date_range: DateRange) -> ColumnElement[bool]:
    return col(table.local_date).between(date_range.start_date, date_range.end_date)

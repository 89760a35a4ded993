"""Reads the totals of trade records by category and by age band, largest first."""

from decimal import Decimal
from typing import TypeVar

from sqlalchemy.orm import Mapped
from sqlmodel import Session, col, select

from tallyport.analytics.periods import DateRange
from tallyport.analytics.selection import Selection, match_date_range
from tallyport.enums import AgeBand
from tallyport.models.aggregates import (
    AgeBandAggregate,
    Aggregate,
    CategoryAgeBandAggregate,
    CategoryAggregate,
)

KeyT = TypeVar("KeyT")


def read_category_totals(
    session: Session, *, selection: Selection, date_range: DateRange
) -> dict[str, Decimal]:
    table = CategoryAggregate
    return _read_grouped_totals(
        session, selection=selection, date_range=date_range, table=table, key=col(table.category)
    )


def read_age_band_totals(
    session: Session, *, selection: Selection, date_range: DateRange
) -> dict[AgeBand, Decimal]:
    table = AgeBandAggregate if selection.category is None else CategoryAgeBandAggregate
    key = col(table.buyer_age_band)
    return _read_grouped_totals(
        session, selection=selection, date_range=date_range, table=table, key=key
    )


def _read_grouped_totals(
    session: Session,
    *,
    selection: Selection,
    date_range: DateRange,
    table: type[Aggregate],
    key: Mapped[KeyT],
) -> dict[KeyT, Decimal]:
    total = selection.sum_metric(table)
    statement = (
        select(key, total)
        .where(selection.match_aggregates(table), match_date_range(table, date_range))
        .group_by(key)
        .order_by(total.desc(), key)
    )
    return dict(session.exec(statement).all())

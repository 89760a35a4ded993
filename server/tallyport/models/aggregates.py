"""Sums of trade records, which screens read in place of the records."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, SmallInteger, func
from sqlmodel import Field, SQLModel

from tallyport.enums import AgeBand, Direction, Source
from tallyport.models.columns import create_enum_type

UNKNOWN_HOUR = -1
"""The `local_hour` of the records that have a date but no time."""


class Aggregate(SQLModel):
    """The columns of every aggregate. As in `TradeRecord`, `zone_id` has no foreign key.

    In the monthly tables, `local_date` is the first day of the month.
    """

    # The free space lets PostgreSQL update every row within its page, without a new index entry.
    __table_args__ = ({"postgresql_with": {"fillfactor": 50}},)

    zone_id: UUID = Field(primary_key=True)
    local_date: date = Field(primary_key=True)
    direction: Direction = Field(sa_type=create_enum_type(Direction), primary_key=True)
    source: Source = Field(sa_type=create_enum_type(Source), primary_key=True)
    order_count: int = Field(sa_type=BigInteger)
    goods_value: Decimal
    freight_kg: Decimal
    tax_paid: Decimal
    record_count: int = Field(sa_type=BigInteger)


class DailyAggregate(Aggregate, table=True):
    __tablename__ = "daily_aggregates"

    updated_at: datetime = Field(sa_column_kwargs={"server_default": func.now()})


class HourlyAggregate(Aggregate, table=True):
    __tablename__ = "hourly_aggregates"

    local_hour: int = Field(sa_type=SmallInteger, primary_key=True)
    newest_record_at: datetime


class CategoryAggregate(Aggregate, table=True):
    __tablename__ = "category_aggregates"

    category: str = Field(primary_key=True)


class AgeBandAggregate(Aggregate, table=True):
    __tablename__ = "age_band_aggregates"

    buyer_age_band: AgeBand = Field(sa_type=create_enum_type(AgeBand), primary_key=True)


class CategoryAgeBandAggregate(Aggregate, table=True):
    """The largest aggregate. Screens read it only for the days of a partly covered month."""

    __tablename__ = "category_age_band_aggregates"

    category: str = Field(primary_key=True)
    buyer_age_band: AgeBand = Field(sa_type=create_enum_type(AgeBand), primary_key=True)


class MonthlyAggregate(Aggregate, table=True):
    __tablename__ = "monthly_aggregates"


class MonthlyCategoryAggregate(Aggregate, table=True):
    __tablename__ = "monthly_category_aggregates"

    category: str = Field(primary_key=True)


class MonthlyAgeBandAggregate(Aggregate, table=True):
    __tablename__ = "monthly_age_band_aggregates"

    buyer_age_band: AgeBand = Field(sa_type=create_enum_type(AgeBand), primary_key=True)


class MonthlyCategoryAgeBandAggregate(Aggregate, table=True):
    __tablename__ = "monthly_category_age_band_aggregates"

    category: str = Field(primary_key=True)
    buyer_age_band: AgeBand = Field(sa_type=create_enum_type(AgeBand), primary_key=True)

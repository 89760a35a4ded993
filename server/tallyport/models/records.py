"""Imported records, the source of every figure."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, Index, SmallInteger, String, text
from sqlmodel import Field, SQLModel

from tallyport.enums import AgeBand, Direction, Scope, Source
from tallyport.models.columns import create_enum_type


class TradeRecord(SQLModel, table=True):
    """`zone_id` and `batch_id` have no foreign keys: their per-row checks would dominate COPY."""

    __tablename__ = "trade_records"
    __table_args__ = (
        Index("ix_trade_records_zone_time", "zone_id", "local_date", "occurred_at"),
        Index(
            "ix_trade_records_record_id",
            "record_id",
            "zone_id",
            "source",
            unique=True,
            postgresql_where=text("record_id IS NOT NULL"),
        ),
    )

    batch_id: UUID = Field(primary_key=True)
    position: int = Field(primary_key=True)
    """The order in which the batch received its records, from 0."""
    zone_id: UUID
    record_id: str | None = Field(default=None, sa_type=String(collation="C"))
    occurred_at: datetime
    local_date: date
    local_hour: int | None = Field(sa_type=SmallInteger)
    """The zone-local hour, or None for a record that has a date but no time."""
    direction: Direction = Field(sa_type=create_enum_type(Direction))
    source: Source = Field(sa_type=create_enum_type(Source))
    category: str
    buyer_age_band: AgeBand = Field(sa_type=create_enum_type(AgeBand))
    order_count: int = Field(sa_type=BigInteger)
    goods_value: Decimal
    freight_kg: Decimal
    tax_paid: Decimal


class Category(SQLModel, table=True):
    """The spelling in which a zone stores all category names that normalize to `key`."""

    __tablename__ = "categories"

    zone_id: UUID = Field(foreign_key="zones.id", primary_key=True)
    key: str = Field(primary_key=True)
    name: str


class MonthlyRecord(SQLModel, table=True):
    """The total of one month and direction. A metric that the file left blank is None."""

    __tablename__ = "monthly_records"

    zone_id: UUID = Field(foreign_key="zones.id", primary_key=True)
    scope: Scope = Field(sa_type=create_enum_type(Scope), primary_key=True)
    month: date = Field(primary_key=True)
    """The first day of the month."""
    direction: Direction = Field(sa_type=create_enum_type(Direction), primary_key=True)
    batch_id: UUID = Field(foreign_key="import_batches.id", index=True)
    order_count: int | None = Field(default=None, sa_type=BigInteger)
    goods_value: Decimal
    freight_kg: Decimal | None = None
    tax_paid: Decimal | None = None

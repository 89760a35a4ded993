"""Inserts trade and monthly records without going through an import."""

from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from tallyport.analytics.aggregation import aggregate_records
from tallyport.analytics.periods import DateRange, Period
from tallyport.models.imports import BatchStatus, ImportBatch, ImportType
from tallyport.models.records import MonthlyRecord, TradeRecord
from tests.factories import save_row
from tests.fakes import DEFAULT_TIME

TRADE_RECORD_DEFAULTS = {
    "direction": "import",
    "source": "customs",
    "category": "Toys",
    "buyer_age_band": "25-34",
    "order_count": 1,
    "goods_value": 100,
    "freight_kg": 1,
    "tax_paid": 10,
}
MONTHLY_RECORD_DEFAULTS = {"scope": "zone", "direction": "import"}
DECIMAL_COLUMNS = {"goods_value", "freight_kg", "tax_paid"}


def parse_range(start_key, end_key=None):
    """Return the dates from the start of period `start_key` to the end of period `end_key`."""
    return DateRange(
        Period.from_key(start_key).start_date, Period.from_key(end_key or start_key).end_date
    )


def add_trade_records(session, zone, rows):
    """Add `rows`. An `occurred_at` without an offset is zone time; a date alone has no hour."""
    batch = create_batch(session, zone, ImportType.TRADE, len(rows))
    for position, row in enumerate(rows):
        session.add(_build_trade_record(zone, batch, position=position, **row))
    session.flush()
    aggregate_records(session, batch_id=batch.id)
    session.commit()
    return batch


def add_trade_record(session, zone, occurred_at, **columns):
    return add_trade_records(session, zone, [{"occurred_at": occurred_at, **columns}])


def add_daily_records(session, zone, start_date, end_date, **columns):
    """Add one record at noon of every date from `start_date` through `end_date`."""
    dates = parse_range(start_date, end_date).list_dates()
    rows = [{"occurred_at": f"{day}T12:00", **columns} for day in dates]
    return add_trade_records(session, zone, rows)


def add_monthly_records(session, zone, first_month, goods_values, **columns):
    """Add one monthly record for each of `goods_values`, in consecutive months."""
    batch = create_batch(session, zone, ImportType.MACRO, len(goods_values))
    for offset, goods_value in enumerate(goods_values):
        month = Period.from_key(first_month).shift(offset).start_date
        values = _parse_decimals(MONTHLY_RECORD_DEFAULTS | columns | {"goods_value": goods_value})
        session.add(MonthlyRecord(zone_id=zone.id, batch_id=batch.id, month=month, **values))
    session.commit()
    return batch


def add_monthly_record(session, zone, month, goods_value=100, **columns):
    return add_monthly_records(session, zone, month, [goods_value], **columns)


def create_batch(session, zone, import_type, row_count):
    batch = ImportBatch(
        zone_id=zone.id,
        type=import_type,
        status=BatchStatus.COMMITTED,
        file_name="records.csv",
        rows_ok=row_count,
        rows_rejected=0,
        created_by="steward@example.com",
        created_at=DEFAULT_TIME,
        committed_at=DEFAULT_TIME,
    )
    return save_row(session, batch)


def _build_trade_record(zone, batch, occurred_at, **columns):
    timestamp = datetime.fromisoformat(occurred_at)
    local_time = zone.to_local_time(
        timestamp.replace(tzinfo=timestamp.tzinfo or ZoneInfo(zone.time_zone))
    )
    return TradeRecord(
        zone_id=zone.id,
        batch_id=batch.id,
        occurred_at=local_time,
        local_date=local_time.date(),
        local_hour=local_time.hour if ":" in occurred_at else None,
        **_parse_decimals(TRADE_RECORD_DEFAULTS | columns),
    )


def _parse_decimals(columns):
    return {
        name: Decimal(str(value)) if name in DECIMAL_COLUMNS and value is not None else value
        for name, value in columns.items()
    }

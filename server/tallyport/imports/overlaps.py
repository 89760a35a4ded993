"""Finds the rows that may describe shipments which another counted source also reports."""

from collections import Counter
from datetime import date
from uuid import UUID

from sqlmodel import Session, col, func, select
from sqlmodel.sql.expression import Select

from tallyport.enums import Direction, Source
from tallyport.imports.parsing.dates import get_local_date
from tallyport.imports.parsing.duplicates import TRADE_KEY_COLUMNS
from tallyport.imports.parsing.table import ParsedTable
from tallyport.imports.schemas import SourceOverlap
from tallyport.models.aggregates import CategoryAggregate
from tallyport.models.imports import BatchStatus, ImportBatch, ImportType
from tallyport.models.records import TradeRecord
from tallyport.models.zones import Zone

DailyKey = tuple[date, Direction, Source, str]

OTHER_MALL_IMPORT_TYPE = {
    ImportType.TRADE: ImportType.CATEGORY_SALES,
    ImportType.CATEGORY_SALES: ImportType.TRADE,
}


def find_source_overlaps(
    session: Session, *, zone: Zone, batch: ImportBatch, parsed: ParsedTable
) -> list[SourceOverlap]:
    row_counts: Counter[DailyKey] = Counter(
        (date.fromisoformat(get_local_date(timestamp)), direction, source, category)
        for _, timestamp, direction, source, category in parsed.iterate_valid_rows(
            *TRADE_KEY_COLUMNS
        )
        if source in zone.counted_sources
    )
    if not row_counts:
        return []
    dates = {key[0] for key in row_counts}
    statement = _select_daily_keys(CategoryAggregate, zone.id, dates)
    # The file's own rows count too, because one file may hold several sources.
    reported_keys = _read_daily_keys(session, statement=statement) | set(row_counts)
    overlaps = [
        SourceOverlap(
            source=other_source,
            import_type=None,
            row_count=sum(
                row_count
                for (day, direction, source, category), row_count in row_counts.items()
                if source != other_source
                and (day, direction, other_source, category) in reported_keys
            ),
        )
        for other_source in zone.counted_sources
    ]
    other_mall_keys = _read_other_mall_keys(session, batch=batch, dates=dates)
    overlaps.append(
        SourceOverlap(
            source=Source.MALL,
            import_type=OTHER_MALL_IMPORT_TYPE[batch.type],
            row_count=sum(row_counts[key] for key in other_mall_keys),
        )
    )
    return [overlap for overlap in overlaps if overlap.row_count]


def _read_daily_keys(session: Session, *, statement: Select[*DailyKey]) -> set[DailyKey]:
    """Fetch the categories as arrays, which is several times faster than one row for each key."""
    keys = statement.subquery().columns
    group_columns = keys.local_date, keys.direction, keys.source
    rows = session.exec(
        select(*group_columns, func.array_agg(keys.category)).group_by(*group_columns)
    )
    return {
        (day, direction, source, category)
        for day, direction, source, categories in rows
        for category in categories
    }


def _read_other_mall_keys(
    session: Session, *, batch: ImportBatch, dates: set[date]
) -> set[DailyKey]:
    batch_ids = session.exec(
        select(ImportBatch.id).where(
            ImportBatch.zone_id == batch.zone_id,
            ImportBatch.type == OTHER_MALL_IMPORT_TYPE[batch.type],
            ImportBatch.status == BatchStatus.COMMITTED,
            col(ImportBatch.start_date) <= max(dates),
            col(ImportBatch.end_date) >= min(dates),
        )
    ).all()
    statement = _select_daily_keys(TradeRecord, batch.zone_id, dates).where(
        TradeRecord.source == Source.MALL, col(TradeRecord.batch_id).in_(batch_ids)
    )
    return _read_daily_keys(session, statement=statement.distinct())


def _select_daily_keys(
    table: type[CategoryAggregate] | type[TradeRecord], zone_id: UUID, dates: set[date]
) -> Select[*DailyKey]:
    return select(
        col(table.local_date), col(table.direction), col(table.source), col(table.category)
    ).where(table.zone_id == zone_id, col(table.local_date).in_(dates))

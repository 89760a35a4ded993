"""Stores imported series without going through a file."""

from decimal import Decimal

from tallyport.analytics.periods import Period
from tallyport.external_series.storage import PointRow, store_batch_points
from tallyport.models.imports import ImportType
from tests.analytics.factories import create_batch
from tests.fakes import DEFAULT_TIME


def add_series(session, zone, series_code, first_month, values, **texts):
    """Add a batch with one series of consecutive months. None is a missing month."""
    start = Period.from_key(first_month)
    points = [
        PointRow(series_code, start.shift(offset).start_date, Decimal(str(value)), **texts)
        for offset, value in enumerate(values)
        if value is not None
    ]
    batch = create_batch(session, zone, ImportType.EXTERNAL_SERIES, len(points))
    store_batch_points(session, zone_id=zone.id, batch_id=batch.id, points=points, now=DEFAULT_TIME)
    session.commit()
    return batch

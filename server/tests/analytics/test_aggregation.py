from datetime import date

import pytest
from sqlmodel import delete, func, select

from tallyport.analytics.aggregation import refresh_aggregates
from tallyport.models.aggregates import Aggregate
from tallyport.models.records import TradeRecord
from tests.analytics.factories import add_trade_record


def sum_goods_value(session, table, zone):
    return session.exec(select(func.sum(table.goods_value)).where(table.zone_id == zone.id)).one()


@pytest.mark.parametrize("table", Aggregate.__subclasses__())
def test_refresh_removes_only_the_deleted_records(session, zone, other_zone, table):
    add_trade_record(session, other_zone, "2026-03-01T10:00", goods_value=300)
    add_trade_record(session, zone, "2026-03-02", goods_value=20)
    batch = add_trade_record(session, zone, "2026-03-01T10:00", goods_value=1)
    session.exec(delete(TradeRecord).where(TradeRecord.batch_id == batch.id))

    refresh_aggregates(session, zone_id=zone.id, dates=[date(2026, 3, 1)])

    assert sum_goods_value(session, table, zone) == 20
    assert sum_goods_value(session, table, other_zone) == 300

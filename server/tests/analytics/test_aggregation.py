from datetime import datetime

from sqlmodel import func, select

from tallyport.analytics.aggregation import delete_records
from tallyport.models.aggregates import Aggregate, HourlyAggregate
from tests.analytics.factories import add_trade_record


def sum_goods_value(session, table, zone):
    return session.exec(select(func.sum(table.goods_value)).where(table.zone_id == zone.id)).one()


def collect_goods_value_sums(session, zone):
    return {sum_goods_value(session, table, zone) for table in Aggregate.__subclasses__()}


def test_deletion_subtracts_only_the_records_of_the_batch(session, zone, other_zone):
    add_trade_record(session, other_zone, "2026-03-01T10:00", goods_value=300)
    add_trade_record(session, zone, "2026-03-01T10:30", goods_value=20)
    batch = add_trade_record(session, zone, "2026-03-01T10:00", goods_value=1)

    delete_records(session, zone_id=zone.id, batch_id=batch.id)

    assert collect_goods_value_sums(session, zone) == {20}
    assert collect_goods_value_sums(session, other_zone) == {300}


def test_deletion_of_the_last_record_leaves_no_aggregate(session, zone):
    batch = add_trade_record(session, zone, "2026-03-05T10:00")

    delete_records(session, zone_id=zone.id, batch_id=batch.id)

    assert collect_goods_value_sums(session, zone) == {None}


def test_deletion_keeps_the_aggregates_of_a_record_whose_metrics_are_zero(session, zone):
    zeros = {"order_count": 0, "goods_value": 0, "freight_kg": 0, "tax_paid": 0}
    add_trade_record(session, zone, "2026-03-05T10:00", **zeros)
    batch = add_trade_record(session, zone, "2026-03-05T10:30")

    delete_records(session, zone_id=zone.id, batch_id=batch.id)

    assert collect_goods_value_sums(session, zone) == {0}


def test_deletion_restores_the_time_of_the_newest_remaining_record(session, zone, other_zone):
    add_trade_record(session, other_zone, "2026-03-05T10:40Z")
    add_trade_record(session, zone, "2026-03-05T10:10Z")
    batch = add_trade_record(session, zone, "2026-03-05T10:50Z")
    add_trade_record(session, zone, "2026-03-05T10:20Z")

    delete_records(session, zone_id=zone.id, batch_id=batch.id)

    aggregate = session.exec(select(HourlyAggregate).filter_by(zone_id=zone.id)).one()
    assert aggregate.newest_record_at == datetime.fromisoformat("2026-03-05T10:20Z")

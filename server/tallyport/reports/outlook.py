"""Takes a report's outlook from the zone's latest done forecast."""

from sqlmodel import Session

from tallyport.enums import Metric
from tallyport.forecast.results import get_latest_forecast
from tallyport.forecast.schemas import CompletedForecast
from tallyport.models.zones import Zone
from tallyport.reports.summary_schemas import Outlook

ACTUAL_MONTH_COUNT = 24


def read_outlook(session: Session, *, zone: Zone) -> Outlook | None:
    """Return the outlook for the goods value, or for the order count if only that was forecast."""
    for metric in (Metric.GOODS_VALUE, Metric.ORDER_COUNT):
        if forecast := get_latest_forecast(session, zone=zone, metric=metric):
            return _build_outlook(forecast, metric)
    return None


def _build_outlook(forecast: CompletedForecast, metric: Metric) -> Outlook:
    return Outlook(
        scope=forecast.scope,
        metric=metric,
        run_date=forecast.finished_at.date(),
        mape=forecast.mape,
        predicted_total=forecast.predicted_total,
        change_percent=forecast.change_percent,
        actuals=forecast.actuals[-ACTUAL_MONTH_COUNT:],
        points=forecast.points,
    )

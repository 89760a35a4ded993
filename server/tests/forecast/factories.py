"""Inserts the result of a forecast without running the engine."""

from datetime import date
from decimal import Decimal

from tallyport.analytics.periods import Period, PeriodType
from tallyport.enums import EstimatorName, Metric, Scope
from tallyport.models.forecast import ForecastPoint, ForecastRun, ForecastSummary, RunState
from tests.factories import save_row
from tests.fakes import DEFAULT_TIME


def add_done_forecast(
    session,
    zone,
    *,
    scope="zone",
    metric="goodsValue",
    start_month=date(2020, 4, 1),
    actual=100,
    predicted=110,
):
    """Add a done run with 72 months of `actual` and 12 of `predicted`, in a band of ±10%."""
    run = ForecastRun(
        zone_id=zone.id,
        metric=Metric(metric),
        state=RunState.DONE,
        queued_at=DEFAULT_TIME,
        started_at=DEFAULT_TIME,
        finished_at=DEFAULT_TIME,
        lease_expires_at=DEFAULT_TIME,
    )
    save_row(session, run)
    session.add_all(
        ForecastPoint(
            run_id=run.id,
            month=Period(PeriodType.MONTH, start_month).shift(offset).start_date,
            predicted=Decimal(predicted),
            lower=Decimal(predicted) * Decimal("0.9"),
            upper=Decimal(predicted) * Decimal("1.1"),
        )
        for offset in range(72, 84)
    )
    summary = ForecastSummary(
        run_id=run.id,
        scope=Scope(scope),
        start_month=start_month,
        actual_values=[Decimal(actual)] * 72,
        holdout_predictions=[Decimal(actual) * Decimal("1.05")] * 12,
        estimators=[EstimatorName.GAUSSIAN_PROCESS],
        mape=Decimal("5.0"),
        seasonal_naive_mape=Decimal("0.0"),
        variables_used=0,
        variables_dropped=0,
        drivers=[],
    )
    save_row(session, summary)
    return run

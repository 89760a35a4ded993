"""Request and response bodies of the forecast routes. A month is a key such as `2027-01`."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from tallyport.enums import EstimatorName, Metric, Scope
from tallyport.external_series.schemas import LocalizedText
from tallyport.forecast.engine.types import DriverDirection, DriverKind
from tallyport.models.forecast import FailureCode, RunState
from tallyport.schemas import ApiModel, DecimalString

ForecastMetric = Literal[Metric.GOODS_VALUE, Metric.ORDER_COUNT]


class ForecastRunRequest(ApiModel):
    metric: ForecastMetric


class ForecastRunResponse(ApiModel):
    id: UUID
    metric: Metric
    state: RunState
    queued_at: datetime
    started_at: datetime | None
    finished_at: datetime | None
    error: FailureCode | None


class ForecastEligibility(ApiModel):
    can_run: bool
    scope: Scope | None
    """The scope that a run would use, or else the one with the most months."""
    month_count: int
    required_month_count: int
    missing_months: list[str]
    incomplete_month: str | None
    """The month with records that a run would predict instead of fitting."""


class ActualMonth(ApiModel):
    month: str
    value: DecimalString | None


class PredictedMonth(ApiModel):
    month: str
    predicted: DecimalString
    lower: DecimalString
    upper: DecimalString
    change_percent: DecimalString | None
    """The change on the same month of the previous year."""


class HoldoutMonth(ApiModel):
    month: str
    predicted: DecimalString
    actual: DecimalString
    error_percent: DecimalString | None


class ForecastDriver(ApiModel):
    kind: DriverKind
    series_code: str | None
    label: LocalizedText | None
    lead_months: int | None
    direction: DriverDirection | None
    relative_size: float


class ForecastDetails(ApiModel):
    run_id: UUID
    scope: Scope
    finished_at: datetime
    model_name: str
    estimators: list[EstimatorName]
    seasonal_naive_mape: DecimalString | None
    variables_dropped: int
    predicted_total: DecimalString
    previous_total: DecimalString
    """The total of the last 12 fitted months."""
    change_percent: DecimalString | None
    holdout_points: list[HoldoutMonth]
    drivers: list[ForecastDriver]


class CompletedForecast(ForecastDetails):
    """The whole result of a done run."""

    actuals: list[ActualMonth]
    points: list[PredictedMonth]
    mape: DecimalString | None
    variables_used: int


class ForecastResponse(ApiModel):
    """`points`, `mape`, `variablesUsed` and `result` belong to the metric's last done run."""

    metric: Metric
    actuals: list[ActualMonth]
    """The months that the run fitted or, before the first run, the current months."""
    points: list[PredictedMonth]
    mape: DecimalString | None
    variables_used: int | None
    result: ForecastDetails | None
    has_history_changed: bool
    eligibility: ForecastEligibility
    latest_run: ForecastRunResponse | None
    """The zone's newest run, of any metric and in any state."""

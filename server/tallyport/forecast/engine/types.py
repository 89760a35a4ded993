"""Input and result of a forecast. A month is the date of its first day."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from tallyport.enums import DropReason, EstimatorName, SeriesKind

HORIZON_MONTHS = 12
MIN_FITTED_MONTHS = 71
MAX_EXTERNAL_SERIES = 400
MAX_MISSING_SHARE = 0.1


class DriverKind(StrEnum):
    SPRING_FESTIVAL = "springFestival"
    WEEKDAY_COUNT = "weekdayCount"
    COMMON_FACTORS = "commonFactors"
    EXTERNAL_SERIES = "externalSeries"


class DriverDirection(StrEnum):
    """Sign of the change in the metric when the driver rises."""

    POSITIVE = "positive"
    NEGATIVE = "negative"


@dataclass(frozen=True)
class SeriesInput:
    """One external series. A missing month is absent from `values`, or NaN.

    Only a `CALENDAR` series is read past the last fitted month.
    """

    key: str
    kind: SeriesKind
    values: Mapping[date, float]


@dataclass(frozen=True)
class ForecastInput:
    """`values` are the non-negative totals of consecutive complete months from `start_month`."""

    start_month: date
    values: Sequence[float]
    external_series: Sequence[SeriesInput] = ()


@dataclass(frozen=True)
class PredictedPoint:
    """Prediction and 80% prediction interval, with `0 <= lower <= predicted <= upper`."""

    month: date
    predicted: float
    lower: float
    upper: float


@dataclass(frozen=True)
class Driver:
    """An effect that moves the predictions.

    `relative_size` is in (0, 1], where 1 is the largest driver. `series_key` is set only for
    `EXTERNAL_SERIES`. `COMMON_FACTORS` has neither `lead_months` nor `direction`.
    """

    kind: DriverKind
    series_key: str | None
    lead_months: int | None
    direction: DriverDirection | None
    relative_size: float


@dataclass(frozen=True)
class Prediction:
    """Output of one fit. Every input series is in `used_series_keys` or `dropped_series`."""

    points: list[PredictedPoint]
    estimators: list[EstimatorName]
    used_series_keys: list[str]
    dropped_series: dict[str, DropReason]
    drivers: list[Driver]


@dataclass(frozen=True)
class HoldoutPoint:
    month: date
    predicted: float
    actual: float


@dataclass(frozen=True)
class Evaluation:
    """Errors of a fit without the last `HORIZON_MONTHS` months.

    Both errors are percentages, and `None` when every held-out month is zero.
    """

    points: list[HoldoutPoint]
    mape: float | None
    seasonal_naive_mape: float | None


@dataclass(frozen=True)
class ForecastResult:
    prediction: Prediction
    evaluation: Evaluation

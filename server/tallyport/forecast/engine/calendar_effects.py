"""Effects of the weekday count and of the Spring Festival's date, both known in advance."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import cache

import holidays
import numpy as np
import pandas as pd

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.drivers import Effect, get_direction
from tallyport.forecast.engine.gaussian_process import GaussianProcess
from tallyport.forecast.engine.regression import fit_ridge_regression
from tallyport.forecast.engine.types import HORIZON_MONTHS, DriverKind

# The years for which the `holidays` package has the festival's date.
CALENDAR_YEARS = range(1950, 2101)
# First and last day of each window, counted from the lunar New Year's Day.
FESTIVAL_WINDOWS = ((-14, -1), (0, 13), (14, 34))
PRIOR_DEVIATIONS = np.array([0.4, 0.1, 0.1, 0.1])
OUTLIER_PRIOR_DEVIATION = 10.0
# A driver's direction is the sign of its net effect: the sum of its columns' coefficients.
DRIVER_COLUMNS = {DriverKind.WEEKDAY_COUNT: slice(0, 1), DriverKind.SPRING_FESTIVAL: slice(1, 4)}
MIN_DRIVER_Z_SCORE = 2.5


@dataclass(frozen=True)
class CalendarModel:
    """`regressors` has one row per fitted and predicted month."""

    regressors: FloatArray
    coefficients: FloatArray
    z_scores: FloatArray

    @property
    def fitted_changes(self) -> FloatArray:
        return self.regressors[:-HORIZON_MONTHS] @ self.coefficients

    @property
    def future_changes(self) -> FloatArray:
        return self.regressors[-HORIZON_MONTHS:] @ self.coefficients

    def list_significant_effects(self) -> list[Effect]:
        effects = []
        for kind, columns in DRIVER_COLUMNS.items():
            if np.abs(self.z_scores[columns]).max() >= MIN_DRIVER_Z_SCORE:
                regressors = self.regressors[-HORIZON_MONTHS:, columns]
                log_changes = regressors @ self.coefficients[columns]
                direction = get_direction(self.coefficients[columns].sum())
                effects.append(Effect(kind, log_changes, lead_months=0, direction=direction))
        return effects


def fit_calendar_model(
    log_values: FloatArray,
    months: list[date],
    process: GaussianProcess,
    outlier_dummies: Sequence[FloatArray] = (),
) -> CalendarModel:
    """Fit by generalised least squares, with the error covariance of `process`."""
    regressors = _build_regressor_table().reindex(pd.to_datetime(months), fill_value=0).to_numpy()
    fit = fit_ridge_regression(
        process.whiten_columns(np.column_stack([regressors[: len(log_values)], *outlier_dummies])),
        process.whiten_columns(log_values - log_values.mean()),
        np.append(PRIOR_DEVIATIONS, [OUTLIER_PRIOR_DEVIATION] * len(outlier_dummies)),
    )
    columns = slice(regressors.shape[1])
    return CalendarModel(regressors, fit.coefficients[columns], fit.z_scores[columns])


@cache
def _build_regressor_table() -> pd.DataFrame:
    """Return each month's log weekday count and its share of each festival window.

    Columns are centred on their calendar month's mean, which the seasonal component covers.
    """
    days = pd.date_range(date(CALENDAR_YEARS[0], 1, 1), date(CALENDAR_YEARS[-1], 12, 31))
    festival_dates = {year: _get_festival_date(year) for year in CALENDAR_YEARS}
    day_offsets = pd.Series((days - pd.to_datetime(days.year.map(festival_dates))).days, days)
    weekday_counts = pd.Series(days.day_of_week < 5, days).resample("MS").sum()
    window_shares = [
        day_offsets.between(first_day, last_day).resample("MS").sum() / (last_day - first_day + 1)
        for first_day, last_day in FESTIVAL_WINDOWS
    ]
    table = pd.concat([weekday_counts.map(np.log), *window_shares], axis="columns", sort=True)
    return table - table.groupby(pd.DatetimeIndex(table.index).month).transform("mean")


def _get_festival_date(year: int) -> date:
    calendar = holidays.country_holidays("CN", years=year, language="en_US")
    return min(calendar.get_named("Chinese New Year (Spring Festival)", lookup="exact"))

"""Joint removal of calendar effects and outliers."""

from datetime import date

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.calendar_effects import CalendarModel, fit_calendar_model
from tallyport.forecast.engine.gaussian_process import GaussianProcess, fit_gaussian_process
from tallyport.forecast.engine.outliers import fit_without_outliers

ITERATION_COUNT = 2


def fit_adjusted_process(
    log_values: FloatArray, months: list[date]
) -> tuple[GaussianProcess, CalendarModel]:
    """Alternate between the calendar fit and outlier correction, since each biases the other.

    `months` are the fitted and the predicted months.
    """
    outlier_dummies: list[FloatArray] = []
    process = fit_gaussian_process(log_values)
    for _ in range(ITERATION_COUNT):
        calendar = fit_calendar_model(log_values, months, process, outlier_dummies)
        process, outlier_dummies = fit_without_outliers(log_values - calendar.fitted_changes)
    return process, calendar

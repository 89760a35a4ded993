from datetime import date

import numpy as np

from tallyport.enums import SeriesKind
from tallyport.forecast.engine.arrays import list_months
from tallyport.forecast.engine.pipeline import predict_months
from tallyport.forecast.engine.types import ForecastInput, SeriesInput

START_MONTH = date(2019, 1, 1)
# 72 fitted months, then 12 predicted ones.
MONTHS = list_months(START_MONTH, 84)


def build_seasonal_values(month_count=72):
    """Return a series near 1,000 with 6% yearly growth, a yearly cycle and 2% noise."""
    indexes = np.arange(month_count)
    noise = np.random.default_rng(1).lognormal(0, 0.02, month_count)
    return 1000 * 1.005**indexes * (1 + 0.2 * np.sin(indexes * np.pi / 6)) * noise


def build_random_walk(seed, month_count=84):
    return 1000 * np.exp(np.random.default_rng(seed).normal(0, 0.05, month_count).cumsum())


def build_series(key, values, kind=SeriesKind.ECONOMIC):
    """Return a series from `START_MONTH`, without the months whose value is NaN."""
    pairs = zip(MONTHS, values, strict=False)
    return SeriesInput(key, kind, {month: value for month, value in pairs if not np.isnan(value)})


def build_random_panel(series_count):
    return [
        build_series(f"walk_{seed:03}", build_random_walk(seed)) for seed in range(series_count)
    ]


def build_input(values, external_series=()):
    return ForecastInput(START_MONTH, [float(value) for value in values], external_series)


def compute_prediction(values, external_series=()):
    return predict_months(build_input(values, external_series))


def get_predicted_values(prediction):
    return np.array([point.predicted for point in prediction.points])

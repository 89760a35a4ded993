"""Error measures on held-out months."""

from collections.abc import Sequence
from statistics import fmean

from tallyport.forecast.engine.types import Evaluation, HoldoutPoint, PredictedPoint


def compute_mape(actual_values: Sequence[float], predicted_values: Sequence[float]) -> float | None:
    """Return the mean absolute percentage error of the non-zero months, if there are any."""
    errors = [
        abs(predicted - actual) / actual
        for actual, predicted in zip(actual_values, predicted_values, strict=True)
        if actual != 0
    ]
    return 100 * fmean(errors) if errors else None


def evaluate_holdout(values: Sequence[float], points: list[PredictedPoint]) -> Evaluation:
    """Compare `points`, predicted without the last year of `values`, with that year."""
    previous_year, last_year = values[-24:-12], values[-12:]
    return Evaluation(
        points=[
            HoldoutPoint(point.month, point.predicted, actual)
            for point, actual in zip(points, last_year, strict=True)
        ],
        mape=compute_mape(last_year, [point.predicted for point in points]),
        seasonal_naive_mape=compute_mape(last_year, previous_year),
    )

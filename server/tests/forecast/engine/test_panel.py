import numpy as np
import pytest

from tallyport.enums import DropReason, SeriesKind
from tallyport.forecast.engine.panel import select_external_series
from tests.forecast.engine.factories import (
    MONTHS,
    build_random_panel,
    build_random_walk,
    build_series,
)


@pytest.mark.parametrize("first_missing_index", [0, 30, 64])
@pytest.mark.parametrize(
    ("missing_count", "expected"), [(7, {}), (8, {"series": DropReason.MISSING_VALUES})]
)
def test_series_is_dropped_above_ten_percent_missing(first_missing_index, missing_count, expected):
    values = build_random_walk(seed=0)
    values[first_missing_index : first_missing_index + missing_count] = np.nan

    _, dropped_series = select_external_series([build_series("series", values)], MONTHS)

    assert dropped_series == expected


@pytest.mark.parametrize(
    "values",
    [np.zeros(84), np.full(84, 7.5), np.arange(84) % 12],
    ids=["zero", "constant", "same_every_year"],
)
def test_series_without_variation_is_dropped(values):
    _, dropped_series = select_external_series([build_series("series", values)], MONTHS)

    assert dropped_series == {"series": DropReason.NO_VARIATION}


def test_limit_keeps_imported_then_economic_then_calendar_series():
    external_series = [
        build_series("a_calendar", build_random_walk(seed=500), SeriesKind.CALENDAR),
        *build_random_panel(400),
        build_series("z_imported", build_random_walk(seed=501), SeriesKind.IMPORTED),
    ]

    panel, dropped_series = select_external_series(external_series, MONTHS)

    assert len(panel) == 400
    assert dropped_series == dict.fromkeys(["walk_399", "a_calendar"], DropReason.SERIES_LIMIT)


def test_dropped_series_does_not_count_toward_the_limit():
    empty_series = build_series("empty", [], SeriesKind.IMPORTED)

    panel, _ = select_external_series([empty_series, *build_random_panel(400)], MONTHS)

    assert len(panel) == 400


def test_selection_does_not_depend_on_the_input_order():
    panel, _ = select_external_series(build_random_panel(3)[::-1], MONTHS)

    assert [series.key for series in panel] == ["walk_000", "walk_001", "walk_002"]


@pytest.mark.parametrize(
    ("kind", "expected_count"),
    [(SeriesKind.IMPORTED, 72), (SeriesKind.ECONOMIC, 72), (SeriesKind.CALENDAR, 84)],
)
def test_only_a_calendar_is_read_past_the_last_fitted_month(kind, expected_count):
    series = build_series("series", build_random_walk(seed=0), kind)

    [aligned_series], _ = select_external_series([series], MONTHS)

    assert np.isfinite(aligned_series.levels).sum() == expected_count

"""Runs the real engine on imported series."""

import random

from tests.external_series.factories import add_series


def test_series_list_reports_use_in_last_run(session, zone, client, history, run_forecast):
    values = random.Random(0).choices(range(100), k=72)
    add_series(session, zone, "MISSING_7", "2020-04", values[:65])
    add_series(session, zone, "MISSING_8", "2020-04", values[:64])
    add_series(session, zone, "OUTSIDE_HISTORY", "2001-01", values)
    run_forecast()
    add_series(session, zone, "ADDED_LATER", "2020-04", values)

    page = client.get("/external-series").json()

    usage = {item["seriesCode"]: (item["isUsed"], item["dropReason"]) for item in page["items"]}
    assert usage == {
        "MISSING_7": (True, None),
        "MISSING_8": (False, "missingValues"),
        "OUTSIDE_HISTORY": (False, "missingValues"),
        "ADDED_LATER": (None, None),
    }
    assert (page["lastRun"]["variablesUsed"], page["lastRun"]["variablesDropped"]) == (1, 2)

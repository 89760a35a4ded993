import pytest

from tallyport.external_series.storage import delete_batch_points
from tests.analytics.factories import add_monthly_record, add_trade_record
from tests.external_series.factories import add_series

pytestmark = pytest.mark.usefixtures("history", "set_computation_hook")


def test_forecast_is_empty_before_first_run(get_forecast):
    forecast = get_forecast()

    assert (forecast["points"], forecast["result"], forecast["latestRun"]) == ([], None, None)


def test_point_is_rounded_half_up_and_compared_with_year_earlier(run_forecast):
    assert run_forecast()["points"][0] == {
        "month": "2026-04",
        "predicted": "122.13",
        "lower": "100.00",
        "upper": "150.00",
        "changePercent": "100.2",
    }


def test_predicted_order_count_is_integer(run_forecast):
    assert run_forecast("orderCount")["points"][0]["predicted"] == "122"


def test_total_is_compared_with_last_12_months(run_forecast):
    result = run_forecast()["result"]

    totals = result["predictedTotal"], result["previousTotal"], result["changePercent"]
    assert totals == ("1465.56", "798.00", "83.7")


def test_holdout_month_has_prediction_actual_and_error(run_forecast):
    assert run_forecast()["result"]["holdoutPoints"][-1] == {
        "month": "2026-03",
        "predicted": "122.13",
        "actual": "72.00",
        "errorPercent": "69.6",
    }


def test_mape_has_one_decimal_or_is_null(run_forecast):
    forecast = run_forecast()

    assert (forecast["mape"], forecast["result"]["seasonalNaiveMape"]) == ("6.3", None)


def test_driver_keeps_label_after_batch_deletion(session, zone, run_forecast, get_forecast):
    batch = add_series(session, zone, "PMI", "2020-04", [50], label="Factories")
    run_forecast()
    delete_batch_points(session, batch_id=batch.id)
    session.commit()

    [driver] = get_forecast()["result"]["drivers"]

    assert driver["label"] == {"en": "Factories", "zh": "Factories"}


def test_result_belongs_to_requested_metric(run_forecast, get_forecast):
    run_forecast("orderCount")

    assert get_forecast("goodsValue")["points"] == []


def test_newest_done_run_is_returned(run_forecast, job_queue):
    run_forecast()

    assert run_forecast()["result"]["runId"] == str(job_queue.run_ids[1])


def test_result_is_hidden_from_other_zone(run_forecast, create_client, other_zone):
    run_forecast()

    forecast = create_client(other_zone).get("/forecast").json()

    assert (forecast["result"], forecast["latestRun"]) == (None, None)


def test_change_of_fitted_month_is_flagged(session, zone, run_forecast, get_forecast):
    fitted_actuals = run_forecast()["actuals"]
    add_monthly_record(session, zone, "2022-01", direction="export")

    forecast = get_forecast()

    assert (forecast["hasHistoryChanged"], forecast["actuals"]) == (True, fitted_actuals)


def test_record_in_running_month_is_not_change(session, zone, run_forecast, get_forecast):
    run_forecast()
    add_trade_record(session, zone, "2026-04-11T10:00")

    assert get_forecast()["hasHistoryChanged"] is False

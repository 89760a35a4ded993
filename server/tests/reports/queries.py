"""Generates and lists reports through the API."""

from tallyport.analytics.periods import Period


def post_report(client, period_key, **fields):
    body = {"periodType": Period.from_key(period_key).type, "periodKey": period_key}
    return client.post("/reports", json=body | fields)


def generate_report(client, period_key="2026-03", **fields):
    response = post_report(client, period_key, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def list_reports(client, **parameters):
    return client.get("/reports", params=parameters).json()["items"]

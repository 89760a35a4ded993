"""Requests an analysis and extracts columns from it."""


def get_analysis(client, period_key=None, **parameters):
    if period_key:
        parameters["periodKey"] = period_key
    response = client.get("/analysis", params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


def list_rows(items, *field_names):
    return [(item["dimensionValue"], *(item[name] for name in field_names)) for item in items]

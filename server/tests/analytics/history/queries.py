from tests.analytics.factories import parse_range


def request_history(client, granularity, start_key, end_key=None, **parameters):
    start_date, end_date = parse_range(start_key, end_key)
    dates = {"startDate": str(start_date), "endDate": str(end_date)}
    return client.get("/history", params={"granularity": granularity} | dates | parameters)


def get_history(client, *arguments, **parameters):
    return request_history(client, *arguments, **parameters).raise_for_status().json()


def map_points(history, field="value"):
    return {point["period"]: point[field] for point in history["points"]}

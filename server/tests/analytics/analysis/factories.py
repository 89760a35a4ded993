from tests.analytics.factories import add_trade_records


def add_category_sales(session, zone, sales_by_date):
    """Add a record for each entry of `{date: {category: goods_value}}`."""
    rows = [
        {"occurred_at": day, "category": category, "goods_value": goods_value}
        for day, sales in sales_by_date.items()
        for category, goods_value in sales.items()
    ]
    return add_trade_records(session, zone, rows)

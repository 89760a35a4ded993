"""Builds CSV files and sends them through the import routes."""

MACRO_HEADER = "month,scope,direction,goodsValue\n"
TRADE_ROW = {
    "occurredAt": "2026-03-01T09:05:00",
    "direction": "import",
    "source": "customs",
    "orderCount": "1",
    "goodsValue": "100",
    "freightKg": "2",
    "taxPaid": "9",
    "category": "Toys",
    "buyerAgeBand": "25-34",
}


def build_trade_csv(*row_overrides):
    """Return one row for each dict of overrides. Cells are written as given, without quoting."""
    rows = [TRADE_ROW | overrides for overrides in row_overrides or [{}]]
    header = list(dict.fromkeys(column for row in rows for column in row))
    lines = [header, *([row.get(column, "") for column in header] for row in rows)]
    return "".join(",".join(cells) + "\n" for cells in lines)


def post_preview(client, content, import_type="trade", file_name="orders.csv", **fields):
    content = content.encode() if isinstance(content, str) else content
    return client.post(
        "/imports/preview",
        files={"file": (file_name, content)},
        data={"type": import_type, **fields},
    )


def preview_file(client, content, import_type="trade", **options):
    return post_preview(client, content, import_type, **options).raise_for_status().json()


def post_commit(client, batch):
    return client.post(f"/imports/{batch['id']}/commit")


def import_file(client, content, import_type="trade", **options):
    preview = preview_file(client, content, import_type, **options)
    return post_commit(client, preview).raise_for_status().json()


def delete_batch(client, batch):
    return client.delete(f"/imports/{batch['id']}")

"""The catalogue of the bundled series, and the data file of the economic ones."""

import csv
from collections import defaultdict
from datetime import date
from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel

from tallyport.enums import SeriesKind

DATA_DIRECTORY = Path(__file__).parent / "data"
ECONOMIC_VALUES_PATH = DATA_DIRECTORY / "economic_values.csv"
FIRST_MONTH = date(2010, 1, 1)


class CatalogueEntry(BaseModel):
    series_code: str
    kind: SeriesKind
    label: str
    chinese_label: str
    provider: str
    chinese_provider: str
    licence: str


def read_catalogue() -> list[CatalogueEntry]:
    providers = {row["provider_id"]: row for row in _read_rows(DATA_DIRECTORY / "providers.csv")}
    return [
        CatalogueEntry.model_validate(row | providers[row["provider_id"]])
        for row in _read_rows(DATA_DIRECTORY / "catalogue.csv")
    ]


def read_economic_values() -> dict[str, dict[date, Decimal]]:
    """Return the values by series code and month. The file has one row a month."""
    values: dict[str, dict[date, Decimal]] = defaultdict(dict)
    for row in _read_rows(ECONOMIC_VALUES_PATH):
        month = date.fromisoformat(row.pop("month"))
        for series_code, text in row.items():
            if text:
                values[series_code][month] = Decimal(text)
    return values


def _read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))

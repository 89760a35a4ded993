# /// script
# requires-python = ">=3.11"
# dependencies = ["cpi", "CurrencyConverter", "pandas"]
# ///
"""Rebuilds the values of the bundled economic series from the newest data packages.

Usage: `uv run --upgrade scripts/build_external_series.py`. The series are those of catalogue.csv.
"""

from contextlib import suppress
from pathlib import Path

import cpi
import pandas as pd
from currency_converter import CurrencyConverter, RateNotFoundError

DATA_DIRECTORY = Path(__file__).resolve().parents[1] / "tallyport" / "external_series" / "data"
FIRST_MONTH = "2010-01-01"


def compute_yuan_rates(converter: CurrencyConverter, currency: str) -> pd.Series:
    """Return the mean of the published daily rates, in yuan per unit, of each complete month."""
    last_date = converter.bounds["CNY"].last_date
    daily_rates = {}
    for day in pd.bdate_range(FIRST_MONTH, last_date.replace(day=1), inclusive="left"):
        # The ECB publishes no rate on its holidays.
        with suppress(RateNotFoundError):
            daily_rates[day] = converter.convert(1, currency, "CNY", day)
    monthly_rates = pd.Series(daily_rates).resample("MS").mean()
    return monthly_rates.map(lambda rate: float(f"{rate:.5g}"))


def read_price_indexes(series_code: str) -> pd.Series:
    indexes = cpi.series.get_by_id(series_code).indexes
    monthly_indexes = [index for index in indexes if index.period.type == "monthly"]
    return pd.Series({pd.Timestamp(index.date): index.value for index in monthly_indexes})


def build_economic_values() -> pd.DataFrame:
    converter = CurrencyConverter()
    codes = pd.read_csv(DATA_DIRECTORY / "catalogue.csv").groupby("provider_id")["series_code"]
    exchange_rates = {
        code: compute_yuan_rates(converter, code.removeprefix("CNY_PER."))
        for code in codes.get_group("ecb")
    }
    price_indexes = {code: read_price_indexes(code) for code in codes.get_group("bls")}
    return pd.DataFrame(exchange_rates | price_indexes).sort_index().loc[FIRST_MONTH:]


if __name__ == "__main__":
    values = build_economic_values()
    values.to_csv(DATA_DIRECTORY / "economic_values.csv", index_label="month", lineterminator="\n")
    print(f"Wrote {values.shape[1]} series through {values.index[-1]:%Y-%m}")

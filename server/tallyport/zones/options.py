"""The currencies and time zones that a zone can choose from, named in each language."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel.core import get_global
from babel.dates import format_datetime, get_timezone_location, get_timezone_name
from babel.numbers import get_currency_name, get_territory_currencies

from tallyport.enums import Language
from tallyport.zones.schemas import TIME_ZONE_IDS, CurrencyOption, TimeZoneOption

UTC_ID = "UTC"


def list_currencies(today: date) -> list[CurrencyOption]:
    """Return the currencies that are legal tender on `today`, by code."""
    codes = {
        code
        for territory in get_global("territory_currencies")
        for code in get_territory_currencies(territory, today)
    }
    return [
        CurrencyOption(
            code=code,
            names={language: get_currency_name(code, locale=language) for language in Language},
        )
        for code in sorted(codes)
    ]


def list_time_zones(now: datetime) -> list[TimeZoneOption]:
    """Return UTC and the time zones of cities, by ID, with their offsets at `now`."""
    city_zone_ids = [
        zone_id
        for zone_id in get_global("zone_territories")
        if "/" in zone_id and zone_id in TIME_ZONE_IDS
    ]
    return [
        TimeZoneOption(
            id=zone_id,
            names={language: _format_time_zone_name(zone_id, language) for language in Language},
            utc_offset=format_datetime(now, "xxx", ZoneInfo(zone_id), Language.ENGLISH),
        )
        for zone_id in sorted([*city_zone_ids, UTC_ID])
    ]


def _format_time_zone_name(zone_id: str, language: Language) -> str:
    if zone_id == UTC_ID:
        return UTC_ID
    city = get_timezone_location(zone_id, locale=language, return_city=True)
    return f"{city} ({get_timezone_name(zone_id, locale=language)})"

from typing import Annotated
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator, Field

from tallyport.enums import Language, Source
from tallyport.schemas import ApiModel, InputModel, InputText

MAX_ZONE_NAME_LENGTH = 100
MAX_TAX_RATE_NOTE_LENGTH = 500
MAX_TIME_ZONE_LENGTH = 64
CURRENCY_CODE_LENGTH = 3
# "localtime" follows the host's configuration, and "Factory" is a placeholder.
TIME_ZONE_IDS = available_timezones() - {"localtime", "Factory"}


def _validate_currency(code: str) -> str:
    if not is_currency(code.upper()):
        raise ValueError("must be an ISO 4217 currency code, such as CNY")
    return code.upper()


def _validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONE_IDS:
        raise ValueError("must be an IANA time zone, such as Asia/Shanghai")
    return time_zone


def _normalize_sources(sources: list[Source]) -> list[Source]:
    return [source for source in Source if source in sources]


ZoneName = Annotated[InputText, Field(min_length=1, max_length=MAX_ZONE_NAME_LENGTH)]
TaxRateNote = Annotated[InputText, Field(max_length=MAX_TAX_RATE_NOTE_LENGTH)]
CurrencyCode = Annotated[
    InputText, Field(max_length=CURRENCY_CODE_LENGTH), AfterValidator(_validate_currency)
]
TimeZoneId = Annotated[
    InputText, Field(max_length=MAX_TIME_ZONE_LENGTH), AfterValidator(_validate_time_zone)
]
CountedSources = Annotated[
    list[Source], Field(min_length=1, max_length=len(Source)), AfterValidator(_normalize_sources)
]


class ZoneCreate(InputModel):
    name: ZoneName
    currency: CurrencyCode
    time_zone: TimeZoneId
    tax_rate_note: TaxRateNote = ""
    counted_sources: CountedSources = Field(default_factory=lambda: list(Source))


class ZoneUpdate(ApiModel):
    """An omitted or null field is left as it is."""

    name: ZoneName | None = None
    currency: CurrencyCode | None = None
    time_zone: TimeZoneId | None = None
    tax_rate_note: TaxRateNote | None = None
    counted_sources: CountedSources | None = None


class CurrencyOption(ApiModel):
    code: str
    names: dict[Language, str]


class CurrencyList(ApiModel):
    items: list[CurrencyOption]


class TimeZoneOption(ApiModel):
    id: str
    names: dict[Language, str]
    utc_offset: str


class TimeZoneList(ApiModel):
    items: list[TimeZoneOption]

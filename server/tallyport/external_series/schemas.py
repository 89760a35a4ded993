"""Request and response bodies of the external series routes."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from tallyport.enums import DropReason, SeriesKind
from tallyport.schemas import ApiModel, DecimalString, InputText, Page, PageParameters

MAX_SEARCH_LENGTH = 200
# One page holds every bundled series, so the app has the whole list offline.
SERIES_PAGE_SIZE = 600


class SeriesQuery(PageParameters):
    limit: int = Field(default=SERIES_PAGE_SIZE, ge=1, le=SERIES_PAGE_SIZE)
    search: InputText = Field(default="", max_length=MAX_SEARCH_LENGTH)
    """Words that must all occur in the code, or in the label or provider of either language."""


class LocalizedText(ApiModel):
    en: str
    zh: str


class SeriesDescription(ApiModel):
    id: UUID
    series_code: str
    kind: SeriesKind
    label: LocalizedText
    provider: LocalizedText | None
    licence: str | None
    last_synced_at: datetime


class SeriesSummary(SeriesDescription):
    months_count: int
    first_month: str
    last_month: str
    is_used: bool | None
    """Whether the zone's last done run used the series, or null if it did not consider it."""
    drop_reason: DropReason | None


class SeriesPoint(ApiModel):
    month: str
    value: DecimalString | None


class SeriesDetail(SeriesSummary):
    points: list[SeriesPoint]
    """Every month from `firstMonth` to `lastMonth`. A missing value is null."""


class LastRunUsage(ApiModel):
    finished_at: datetime
    variables_used: int
    variables_dropped: int


class SeriesPage(Page[SeriesSummary]):
    last_run: LastRunUsage | None = None

import datetime

from pydantic import Field

from tallyport.analytics.schemas import DirectionValues
from tallyport.enums import Metric, Source
from tallyport.schemas import ApiModel, DecimalString


class LiveTile(DirectionValues):
    metric: Metric
    import_share_percent: DecimalString | None
    change_percent: DecimalString | None
    untimed_value: DecimalString | None = Field(description="Of the records without a time.")


class SourceSubtotal(ApiModel):
    source: Source
    is_counted: bool
    newest_record_at: datetime.datetime | None
    totals: dict[Metric, DirectionValues]


class DaySummary(ApiModel):
    date: datetime.date
    generated_at: datetime.datetime
    day_ends_at: datetime.datetime
    current_hour: int | None = Field(
        description="Changes compare the hours before it. Null unless `date` is today."
    )
    has_records: bool = Field(description="Whether a counted source has records on `date`.")
    newest_record_at: datetime.datetime | None
    tiles: list[LiveTile]
    sources: list[SourceSubtotal]


class HourPoint(DirectionValues):
    hour: int
    previous_day_value: DecimalString | None


class LiveSummary(DaySummary):
    hours: dict[Metric, list[HourPoint]]
    latest_data_date: datetime.date | None

from datetime import date
from enum import StrEnum

from pydantic import Field

from tallyport.analytics.schemas import (
    ComparisonResponse,
    DateRangeResponse,
    DirectionFilter,
    DirectionValues,
    InputDate,
)
from tallyport.enums import Metric, Scope
from tallyport.schemas import ApiModel, DecimalString


class Granularity(StrEnum):
    DAY = "day"
    MONTH = "month"
    YEAR = "year"


class HistoryQuery(ApiModel):
    scope: Scope = Scope.ZONE
    granularity: Granularity
    start_date: InputDate
    end_date: InputDate
    direction: DirectionFilter = DirectionFilter.BOTH
    metric: Metric = Metric.GOODS_VALUE


class HistoryPoint(DirectionValues):
    period: str
    period_on_period_percent: DecimalString | None
    year_on_year_percent: DecimalString | None
    year_earlier_value: DecimalString | None = Field(description="Null while unfinished.")
    is_unfinished: bool
    has_monthly_total: bool = Field(description="A monthly record replaces trade records.")


class HistoryComparisons(ApiModel):
    period_on_period: ComparisonResponse | None = None
    year_on_year: ComparisonResponse | None = None


class HistoryResponse(ApiModel):
    range: DateRangeResponse = Field(description="The requested dates, widened to whole buckets.")
    points: list[HistoryPoint]
    total: DecimalString | None
    import_total: DecimalString | None
    export_total: DecimalString | None
    total_comparisons: HistoryComparisons
    running_comparisons: HistoryComparisons = Field(description="Of the bucket containing today.")
    has_blank_value: bool = Field(description="A monthly record left the metric blank.")
    omits_monthly_totals: bool = Field(description="Day buckets cannot show a monthly record.")


class GranularityCoverage(ApiModel):
    max_bucket_count: int
    data_range: DateRangeResponse | None
    latest_data_date: date | None = Field(description="The last date with data up to today.")


class HistoryCoverage(ApiModel):
    today: date
    scopes: dict[Scope, dict[Granularity, GranularityCoverage]] = Field(
        description="The granularities that each scope supports."
    )

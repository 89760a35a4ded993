"""The request and response of the analysis route."""

from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints

from tallyport.analytics.periods import Period, PeriodType
from tallyport.analytics.schemas import ComparisonResponse, DirectionFilter
from tallyport.enums import Metric, Source
from tallyport.schemas import ApiModel, DecimalString, InputModel, InputText

MAX_CATEGORY_LENGTH = 200

SummaryPeriodType = Literal[PeriodType.MONTH, PeriodType.QUARTER, PeriodType.YEAR]
SummaryPeriodKey = Annotated[
    str,
    StringConstraints(max_length=7, pattern=r"^[0-9]{4}(-Q[1-4]|-[0-9]{2})?$"),
    AfterValidator(lambda key: Period.from_key(key).key),
]
"""The key of a month, quarter or year within the supported dates."""


class Dimension(StrEnum):
    TIME = "time"
    CATEGORY = "category"
    AGE_BAND = "ageBand"


class AnalysisQuery(InputModel):
    period_key: SummaryPeriodKey | None = None
    period_type: SummaryPeriodType = Field(
        default=PeriodType.MONTH, description="The type of the default period, without periodKey."
    )
    dimension: Dimension = Dimension.CATEGORY
    metric: Metric = Metric.GOODS_VALUE
    direction: DirectionFilter = DirectionFilter.BOTH
    source: Source | None = None
    category: InputText | None = Field(default=None, max_length=MAX_CATEGORY_LENGTH)
    compare_whole_period: bool = Field(
        default=False, description="Compare a running period with the whole earlier period."
    )


class AnalysisItem(ApiModel):
    """`changePercent` is from `earlierValue` to `comparedValue`, the compared part of `value`."""

    dimension_value: str
    rank: int | None
    value: DecimalString | None
    share_percent: DecimalString | None
    compared_value: DecimalString | None
    earlier_value: DecimalString | None
    change_percent: DecimalString | None
    year_on_year_percent: DecimalString | None
    is_unfinished: bool
    has_monthly_total: bool


class DecliningCategory(AnalysisItem):
    lost_value: DecimalString


class AnalysisFigures(ApiModel):
    total: DecimalString | None
    previous: ComparisonResponse | None
    year_earlier: ComparisonResponse | None
    day_count: int
    recorded_day_count: int
    excludes_monthly_totals: bool
    items: list[AnalysisItem]
    declining_categories: list[DecliningCategory]


class AnalysisResponse(AnalysisFigures):
    period_key: str
    period_type: PeriodType
    period_keys: list[str]
    previous_period_key: str
    is_running: bool
    dimension: Dimension
    metric: Metric

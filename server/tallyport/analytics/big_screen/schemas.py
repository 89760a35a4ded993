from pydantic import Field

from tallyport.analytics.live.schemas import DaySummary
from tallyport.analytics.schemas import DateRangeResponse, DirectionValues
from tallyport.schemas import ApiModel, DecimalString


class BigScreenTrendPoint(DirectionValues):
    period: str
    is_unfinished: bool


class BigScreenCategory(ApiModel):
    category: str
    value: DecimalString
    share_percent: DecimalString | None


class BigScreenSummary(DaySummary):
    trend_range: DateRangeResponse = Field(description="The dates of `trend` and `topCategories`.")
    trend: list[BigScreenTrendPoint]
    top_categories: list[BigScreenCategory]

"""The figures that a report's text and charts are made from."""

from datetime import date

from tallyport.analytics.analysis.schemas import AnalysisItem, DecliningCategory
from tallyport.analytics.schemas import DateRangeResponse
from tallyport.enums import Metric, Scope, Source
from tallyport.forecast.schemas import ActualMonth, PredictedMonth
from tallyport.schemas import ApiModel, DecimalString


class ReportFigure(ApiModel):
    """`changePercent` is the change on the previous period."""

    value: DecimalString | None
    share_percent: DecimalString | None
    change_percent: DecimalString | None
    year_on_year_percent: DecimalString | None


class ReportTotal(ReportFigure):
    imports: ReportFigure
    exports: ReportFigure


class ReportTrendPoint(ReportFigure):
    period: str
    import_value: DecimalString | None
    export_value: DecimalString | None
    is_unfinished: bool


class RangeCoverage(DateRangeResponse):
    """A day is covered if it has trade records or its month has a monthly total."""

    day_count: int
    recorded_day_count: int
    covered_day_count: int


class ComparisonCoverage(ApiModel):
    current: RangeCoverage
    earlier: RangeCoverage
    is_uneven: bool


class ReportCoverage(ApiModel):
    period: RangeCoverage
    previous: ComparisonCoverage | None
    year_earlier: ComparisonCoverage | None
    year_to_date: ComparisonCoverage | None = None
    data_through_date: date
    has_monthly_totals: bool


class Contribution(ApiModel):
    """The category that moved the goods value furthest in the direction of its change."""

    category: str
    difference: DecimalString
    is_year_on_year: bool


class CategorySummary(ApiModel):
    count: int
    top: list[AnalysisItem]
    remainder: ReportFigure | None
    top_contribution: Contribution | None
    has_previous_period: bool
    declining_count: int
    declining: list[DecliningCategory]


class Outlook(ApiModel):
    scope: Scope
    metric: Metric
    run_date: date
    mape: DecimalString | None
    predicted_total: DecimalString
    change_percent: DecimalString | None
    actuals: list[ActualMonth]
    points: list[PredictedMonth]


class ReportSummary(ApiModel):
    """The trend, categories and age bands are of the goods value."""

    zone_name: str
    currency: str
    time_zone: str
    tax_rate_note: str
    counted_sources: list[Source]
    is_provisional: bool
    coverage: ReportCoverage
    totals: dict[Metric, ReportTotal]
    average_order_value: ReportFigure
    tax_share_percent: DecimalString | None
    year_to_date: dict[Metric, ReportFigure]
    trend: list[ReportTrendPoint]
    categories: CategorySummary
    age_bands: list[AnalysisItem]
    outlook: Outlook | None

"""The requests and responses of the report routes."""

from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from tallyport.analytics.analysis.schemas import SummaryPeriodKey, SummaryPeriodType
from tallyport.analytics.periods import Period, PeriodType
from tallyport.enums import Language
from tallyport.reports.summary_schemas import ReportSummary
from tallyport.schemas import ApiModel, InputModel


class ReportRequest(InputModel):
    period_type: SummaryPeriodType
    period_key: SummaryPeriodKey
    language: Language = Language.ENGLISH

    @model_validator(mode="after")
    def check_period_type(self) -> Self:
        if Period.from_key(self.period_key).type != self.period_type:
            raise ValueError(f"periodKey={self.period_key} is not of periodType={self.period_type}")
        return self


class ReportMetadata(ApiModel):
    id: UUID
    zone_id: UUID
    period_type: PeriodType
    period_key: str
    version: int
    language: Language
    created_by: str
    created_at: datetime
    is_own: bool
    is_provisional: bool
    has_data_changed: bool


class ReportResponse(ReportMetadata):
    content_md: str
    summary: ReportSummary


class ReportPeriodOptions(ApiModel):
    period_keys: list[str]
    default_period_key: str


class ReportPeriodsResponse(ApiModel):
    month: ReportPeriodOptions
    quarter: ReportPeriodOptions
    year: ReportPeriodOptions

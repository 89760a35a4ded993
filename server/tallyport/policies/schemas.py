from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tallyport.models.policies import PolicyLevel
from tallyport.schemas import ApiModel, InputText, Page, PageParameters

MAX_TITLE_LENGTH = 300
MAX_ISSUER_LENGTH = 200
MAX_BODY_LENGTH = 200_000
MAX_KEYWORD_LENGTH = 50
MAX_KEYWORD_COUNT = 20
MAX_VERSION = 2**31 - 1
MIN_ISSUE_DATE = date(1900, 1, 1)
MAX_ISSUE_DATE = date(2100, 12, 31)

Keyword = Annotated[InputText, Field(min_length=1, max_length=MAX_KEYWORD_LENGTH)]


class PolicyContent(ApiModel):
    title: InputText = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    issuer: InputText = Field(min_length=1, max_length=MAX_ISSUER_LENGTH)
    level: PolicyLevel
    issued_on: date = Field(ge=MIN_ISSUE_DATE, le=MAX_ISSUE_DATE)
    body: InputText = Field(min_length=1, max_length=MAX_BODY_LENGTH, description="Markdown")
    keywords: list[Keyword] = Field(default_factory=list, max_length=MAX_KEYWORD_COUNT)


class PolicyUpdate(PolicyContent):
    version: int | None = Field(
        default=None,
        ge=1,
        le=MAX_VERSION,
        description="The version that the edit is based on. Required after another user's edit.",
    )


class PolicySearch(PageParameters):
    keyword: InputText = Field(default="", max_length=MAX_TITLE_LENGTH)
    level: PolicyLevel | None = None
    year: int | None = Field(default=None, ge=MIN_ISSUE_DATE.year, le=MAX_ISSUE_DATE.year)


class PolicySummary(ApiModel):
    id: UUID
    title: str
    issuer: str
    level: PolicyLevel
    issued_on: date
    keywords: list[str]


class PolicyDetail(PolicySummary):
    body: str
    version: int
    created_by: str
    updated_by: str
    updated_at: datetime


class PolicySearchResult(PolicySummary):
    snippet: str


class PolicyPage(Page[PolicySearchResult]):
    highlight_terms: list[str] = Field(description="Normalized search terms and their full forms")
    years: list[int] = Field(description="Every year in which the zone has a policy, newest first")

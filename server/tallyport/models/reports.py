"""Generated reports."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import JSON, UniqueConstraint
from sqlmodel import Field, SQLModel

from tallyport.enums import Language
from tallyport.models.columns import create_enum_type


class Report(SQLModel, table=True):
    """One immutable version of the report of a period."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("zone_id", "period_key", "version"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    zone_id: UUID = Field(foreign_key="zones.id")
    period_key: str
    version: int
    language: Language = Field(sa_type=create_enum_type(Language))
    content_md: str
    summary: dict[str, object] = Field(sa_type=JSON)
    data_checksum: str
    """The checksum of the period's data when the report was generated."""
    author_id: UUID = Field(foreign_key="members.id")
    created_by: str
    created_at: datetime


class ReportSequence(SQLModel, table=True):
    """The last version of a period's report. The number of a deleted version is not reused."""

    __tablename__ = "report_sequences"

    zone_id: UUID = Field(foreign_key="zones.id", primary_key=True)
    period_key: str = Field(primary_key=True)
    last_version: int = 0

"""Monthly series that the forecast uses as external variables."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from tallyport.enums import SeriesKind
from tallyport.models.columns import create_enum_type


class ExternalSeries(SQLModel, table=True):
    """One revision of a series: the bundled one, or the part that one import batch contains.

    A bundled revision has no `zone_id` or `batch_id`, and every zone reads it.
    """

    __tablename__ = "external_series"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    zone_id: UUID | None = Field(default=None, foreign_key="zones.id", index=True)
    batch_id: UUID | None = Field(default=None, foreign_key="import_batches.id", index=True)
    revision: int = 0
    """0 if bundled. For each code and month, the highest revision supplies the value."""
    series_code: str
    kind: SeriesKind = Field(sa_type=create_enum_type(SeriesKind))
    label: str
    chinese_label: str = ""
    provider: str
    chinese_provider: str = ""
    licence: str = ""
    last_synced_at: datetime


class ExternalPoint(SQLModel, table=True):
    """`series_id` has no foreign key: its per-row check would dominate COPY."""

    __tablename__ = "external_points"

    series_id: UUID = Field(primary_key=True)
    month: date = Field(primary_key=True)
    value: Decimal


class BundleVersion(SQLModel, table=True):
    """The single row that identifies the bundled series currently stored."""

    __tablename__ = "bundle_versions"

    fingerprint: str = Field(primary_key=True)

"""Import batches, their previews and rejected rows, and the keys of connected systems."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from tallyport.enums import Source
from tallyport.models.columns import create_enum_type


class ImportType(StrEnum):
    TRADE = "trade"
    CATEGORY_SALES = "categorySales"
    MACRO = "macro"
    EXTERNAL_SERIES = "externalSeries"


class BatchStatus(StrEnum):
    PREVIEWED = "previewed"
    COMMITTED = "committed"
    DELETED = "deleted"


class IngestKey(SQLModel, table=True):
    __tablename__ = "ingest_keys"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    zone_id: UUID = Field(foreign_key="zones.id", index=True)
    name: str
    source: Source = Field(sa_type=create_enum_type(Source))
    key_hash: str = Field(unique=True)
    key_prefix: str
    created_by: str
    created_at: datetime
    last_used_at: datetime | None = None
    revoked_at: datetime | None = None


class ImportBatch(SQLModel, table=True):
    """One file, or the records that one ingest key sent on the zone-local `ingest_date`."""

    __tablename__ = "import_batches"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    zone_id: UUID = Field(foreign_key="zones.id", index=True)
    type: ImportType = Field(sa_type=create_enum_type(ImportType))
    status: BatchStatus = Field(sa_type=create_enum_type(BatchStatus))
    file_name: str
    rows_ok: int = 0
    rows_rejected: int = 0
    start_date: date | None = None
    end_date: date | None = None
    created_by: str
    created_at: datetime
    committed_at: datetime | None = None
    ingest_key_id: UUID | None = Field(default=None, foreign_key="ingest_keys.id")
    ingest_date: date | None = None
    checked_revision: int | None = Field(default=None, sa_type=BigInteger)
    """The revision of the zone's records at the last check for duplicates."""
    notation_json: str = "{}"
    """The file's separator and units, which the CSV of its rejected rows repeats."""


class StagedTable(SQLModel, table=True):
    """The known columns of a previewed file, kept until the commit or the preview's expiry."""

    __tablename__ = "staged_tables"

    batch_id: UUID = Field(foreign_key="import_batches.id", ondelete="CASCADE", primary_key=True)
    compressed_json: bytes


class RejectedRow(SQLModel, table=True):
    """`batch_id` has no foreign key: its per-row check would dominate COPY."""

    __tablename__ = "rejected_rows"

    batch_id: UUID = Field(primary_key=True)
    position: int = Field(primary_key=True)
    row_json: str

"""Import batches."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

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


class ImportBatch(SQLModel, table=True):
    __tablename__ = "import_batches"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    zone_id: UUID = Field(foreign_key="zones.id", index=True)
    type: ImportType = Field(sa_type=create_enum_type(ImportType))
    status: BatchStatus = Field(sa_type=create_enum_type(BatchStatus))
    file_name: str
    rows_ok: int
    rows_rejected: int
    created_by: str
    created_at: datetime
    committed_at: datetime | None = None

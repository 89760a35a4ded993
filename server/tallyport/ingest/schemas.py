"""Bodies of the ingest routes."""

from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field

from tallyport.enums import Source
from tallyport.imports.parsing.grid import MAX_CELL_LENGTH
from tallyport.imports.parsing.rejections import Rejection
from tallyport.models.imports import IngestKey
from tallyport.models.zones import Zone
from tallyport.schemas import ApiModel, InputText

MAX_KEY_NAME_LENGTH = 60
MAX_RECORD_COUNT = 5_000

RecordField = Annotated[InputText, Field(max_length=MAX_CELL_LENGTH)] | None


class IngestKeyRequest(ApiModel):
    name: InputText = Field(min_length=1, max_length=MAX_KEY_NAME_LENGTH)
    source: Source


class IngestKeyResponse(ApiModel):
    id: UUID
    name: str
    source: Source
    key_prefix: str
    created_by: str
    created_at: datetime
    last_used_at: datetime | None

    @classmethod
    def from_ingest_key(cls, ingest_key: IngestKey, zone: Zone) -> Self:
        response = cls.model_validate(ingest_key)
        response.created_at = zone.to_local_time(ingest_key.created_at)
        if ingest_key.last_used_at:
            response.last_used_at = zone.to_local_time(ingest_key.last_used_at)
        return response


class CreatedIngestKey(IngestKeyResponse):
    key: str


class IngestKeyList(ApiModel):
    items: list[IngestKeyResponse]


class IngestRecord(ApiModel):
    """A trade record, validated like a row of a file. A number is a JSON string or number.

    A record that lacks a field other than `source` or `buyerAgeBand` is rejected by itself.
    """

    occurred_at: RecordField = None
    direction: RecordField = None
    source: RecordField = None
    order_count: RecordField = None
    goods_value: RecordField = None
    freight_kg: RecordField = None
    tax_paid: RecordField = None
    category: RecordField = None
    buyer_age_band: RecordField = None
    record_id: RecordField = None


class IngestRequest(ApiModel):
    records: list[IngestRecord] = Field(min_length=1, max_length=MAX_RECORD_COUNT, fail_fast=True)


class RejectedRecord(ApiModel):
    index: int
    record_id: str | None
    errors: list[Rejection]


class IngestResult(ApiModel):
    batch_id: UUID | None
    accepted_count: int
    rejected_count: int
    rejected_records: list[RejectedRecord]

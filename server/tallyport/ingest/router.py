from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from tallyport.dependencies import BearerCredentials, CurrentTime, DatabaseSession, StewardAccess
from tallyport.ingest import keys, service
from tallyport.ingest.exact_json import ExactJsonRoute
from tallyport.ingest.schemas import (
    CreatedIngestKey,
    IngestKeyList,
    IngestKeyRequest,
    IngestRequest,
    IngestResult,
)
from tallyport.models.imports import IngestKey

router = APIRouter(tags=["ingest"], route_class=ExactJsonRoute)


def get_ingest_key(credentials: BearerCredentials, session: DatabaseSession) -> IngestKey:
    return keys.authenticate_ingest_key(session, key=credentials.credentials if credentials else "")


@router.get("/ingest-keys")
def list_ingest_keys(access: StewardAccess, session: DatabaseSession) -> IngestKeyList:
    """List the zone's active ingest keys, newest first."""
    return keys.list_ingest_keys(session, zone=access.zone)


@router.post("/ingest-keys", status_code=HTTPStatus.CREATED)
def create_ingest_key(
    access: StewardAccess, session: DatabaseSession, now: CurrentTime, body: IngestKeyRequest
) -> CreatedIngestKey:
    """Create a key for one source. Only this response contains the key."""
    return keys.create_ingest_key(
        session,
        zone=access.zone,
        name=body.name,
        source=body.source,
        created_by=access.member.email,
        now=now,
    )


@router.delete("/ingest-keys/{key_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_ingest_key(
    access: StewardAccess, session: DatabaseSession, now: CurrentTime, key_id: UUID
) -> None:
    """Revoke a key. The records that it sent remain."""
    keys.revoke_ingest_key(session, zone_id=access.zone.id, key_id=key_id, now=now)


@router.post("/ingest/trade-records")
def ingest_trade_records(
    ingest_key: Annotated[IngestKey, Depends(get_ingest_key)],
    session: DatabaseSession,
    now: CurrentTime,
    body: IngestRequest,
) -> IngestResult:
    """Add records to the zone and source of the ingest key that is sent as the bearer token."""
    return service.ingest_records(session, ingest_key=ingest_key, records=body.records, now=now)

"""Creates, lists, revokes and authenticates the keys of connected systems."""

import hashlib
import secrets
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from tallyport.database import lock_zone
from tallyport.enums import Source
from tallyport.errors import NotFoundError, UnauthenticatedError
from tallyport.ingest.errors import TooManyIngestKeysError
from tallyport.ingest.schemas import CreatedIngestKey, IngestKeyList, IngestKeyResponse
from tallyport.models.imports import IngestKey
from tallyport.models.zones import Zone

KEY_ENTROPY_BYTES = 32
KEY_PREFIX_LENGTH = 8
MAX_KEY_COUNT = 50


def create_ingest_key(
    session: Session, *, zone: Zone, name: str, source: Source, created_by: str, now: datetime
) -> CreatedIngestKey:
    lock_zone(session, zone_id=zone.id)
    if len(list_ingest_keys(session, zone=zone).items) >= MAX_KEY_COUNT:
        raise TooManyIngestKeysError(
            f"The zone already has {MAX_KEY_COUNT} active keys", {"maxKeyCount": MAX_KEY_COUNT}
        )
    key = f"tpk_{secrets.token_urlsafe(KEY_ENTROPY_BYTES)}"
    ingest_key = IngestKey(
        zone_id=zone.id,
        name=name,
        source=source,
        key_hash=hash_key(key),
        key_prefix=key[:KEY_PREFIX_LENGTH],
        created_by=created_by,
        created_at=now,
    )
    session.add(ingest_key)
    return CreatedIngestKey(**dict(IngestKeyResponse.from_ingest_key(ingest_key, zone)), key=key)


def list_ingest_keys(session: Session, *, zone: Zone) -> IngestKeyList:
    ingest_keys = session.exec(
        select(IngestKey)
        .where(IngestKey.zone_id == zone.id, col(IngestKey.revoked_at).is_(None))
        .order_by(col(IngestKey.created_at).desc(), col(IngestKey.name))
    )
    return IngestKeyList(
        items=[IngestKeyResponse.from_ingest_key(key, zone) for key in ingest_keys]
    )


def revoke_ingest_key(session: Session, *, zone_id: UUID, key_id: UUID, now: datetime) -> None:
    ingest_key = session.get(IngestKey, key_id)
    if ingest_key is None or ingest_key.zone_id != zone_id:
        raise NotFoundError(f"The zone has no ingest key with id={key_id}")
    ingest_key.revoked_at = ingest_key.revoked_at or now


def authenticate_ingest_key(session: Session, *, key: str) -> IngestKey:
    ingest_key = session.exec(select(IngestKey).where(IngestKey.key_hash == hash_key(key))).first()
    if ingest_key is None or ingest_key.revoked_at:
        raise UnauthenticatedError("The bearer token is not an active ingest key")
    return ingest_key


def hash_key(key: str) -> str:
    """A fast unsalted hash is sufficient, because a key has 256 random bits."""
    return hashlib.sha256(key.encode()).hexdigest()

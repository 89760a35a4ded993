"""Creating a zone and changing its settings."""

from datetime import datetime

from sqlmodel import Session

from tallyport.database import lock_zone
from tallyport.enums import MemberStatus, Role
from tallyport.members.memberships import has_trade_data
from tallyport.models.accounts import User
from tallyport.models.zones import Member, Zone
from tallyport.zones.errors import ZoneHasDataError
from tallyport.zones.schemas import ZoneCreate, ZoneUpdate


def create_zone(session: Session, *, user: User, request: ZoneCreate, now: datetime) -> Zone:
    """Create a zone with `user` as its steward."""
    zone = Zone(**request.model_dump(by_alias=False), created_at=now)
    session.add(zone)
    session.flush()
    steward = Member(
        zone_id=zone.id,
        user_id=user.id,
        email=user.email,
        role=Role.STEWARD,
        status=MemberStatus.ACTIVE,
    )
    session.add(steward)
    return zone


def update_zone(session: Session, *, zone: Zone, request: ZoneUpdate) -> None:
    lock_zone(session, zone_id=zone.id)
    changes_currency = request.currency not in (None, zone.currency)
    changes_time_zone = request.time_zone not in (None, zone.time_zone)
    if (changes_currency or changes_time_zone) and has_trade_data(session, zone_id=zone.id):
        raise ZoneHasDataError("currency and timeZone cannot change once the zone has data")
    zone.sqlmodel_update(request.model_dump(by_alias=False, exclude_none=True))

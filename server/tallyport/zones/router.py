from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends

from tallyport.auth.allowlist import is_allowlisted
from tallyport.dependencies import (
    CurrentTime,
    CurrentUser,
    DatabaseSession,
    Services,
    StewardAccess,
    get_access_claims,
)
from tallyport.enums import Role
from tallyport.errors import ForbiddenError
from tallyport.members.memberships import build_user_zone
from tallyport.members.schemas import UserZone
from tallyport.models.accounts import User
from tallyport.zones import options, service
from tallyport.zones.schemas import CurrencyList, TimeZoneList, ZoneCreate, ZoneUpdate

router = APIRouter(prefix="/zones", tags=["zones"], dependencies=[Depends(get_access_claims)])


async def authorize_zone_creator(user: CurrentUser, services: Services) -> User:
    if not is_allowlisted(user.email, settings=services.settings):
        raise ForbiddenError("Only an address in SIGNUP_ALLOWLIST may create a zone")
    return user


ZoneCreator = Annotated[User, Depends(authorize_zone_creator)]


@router.post("", status_code=HTTPStatus.CREATED)
def create_zone(
    user: ZoneCreator, request: ZoneCreate, session: DatabaseSession, now: CurrentTime
) -> UserZone:
    """Create a zone with the user as its steward."""
    zone = service.create_zone(session, user=user, request=request, now=now)
    return build_user_zone(session, zone=zone, role=Role.STEWARD)


@router.patch("")
def update_zone(access: StewardAccess, request: ZoneUpdate, session: DatabaseSession) -> UserZone:
    """Change the zone's settings. Currency and time zone are fixed once it has data."""
    service.update_zone(session, zone=access.zone, request=request)
    return build_user_zone(session, zone=access.zone, role=access.member.role)


@router.get("/currencies")
def list_currencies(now: CurrentTime) -> CurrencyList:
    """List the current ISO 4217 currencies."""
    return CurrencyList(items=options.list_currencies(now.date()))


@router.get("/time-zones")
def list_time_zones(now: CurrentTime) -> TimeZoneList:
    """List the IANA time zones with their current UTC offsets."""
    return TimeZoneList(items=options.list_time_zones(now))

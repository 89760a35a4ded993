"""Request dependencies: injected services, the transaction, authentication and authorization."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session, select

from tallyport.clock import Clock
from tallyport.database import Database
from tallyport.enums import MemberStatus, Role
from tallyport.errors import ForbiddenError, UnauthenticatedError
from tallyport.job_queue import JobQueue
from tallyport.mail import MailSender
from tallyport.models.accounts import User
from tallyport.models.zones import Member, Zone
from tallyport.rate_limits import FailedAttemptError
from tallyport.settings import ApiSettings
from tallyport.tokens import AccessClaims, decode_access_token


@dataclass(frozen=True)
class AppServices:
    settings: ApiSettings
    database: Database
    mail_sender: MailSender
    job_queue: JobQueue
    clock: Clock


async def get_services(request: Request) -> AppServices:
    services: AppServices = request.app.state.services
    return services


Services = Annotated[AppServices, Depends(get_services)]


async def get_current_time(services: Services) -> datetime:
    return services.clock()


CurrentTime = Annotated[datetime, Depends(get_current_time)]


async def get_session(request: Request, services: Services) -> AsyncIterator[Session]:
    async with services.database.begin_transaction(use_snapshot=request.method == "GET") as session:
        try:
            yield session
        except FailedAttemptError:
            await run_in_threadpool(session.commit)
            raise


# Function scope commits before the response is sent, so a failed commit is reported as an error.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_signing_secret(services: Services) -> str:
    return services.settings.jwt_secret.get_secret_value()


SigningSecret = Annotated[str, Depends(get_signing_secret)]


async def get_access_claims(
    credentials: BearerCredentials, secret: SigningSecret, now: CurrentTime
) -> AccessClaims:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    return decode_access_token(credentials.credentials, secret=secret, now=now)


CurrentClaims = Annotated[AccessClaims, Depends(get_access_claims)]


def get_current_user(claims: CurrentClaims, session: DatabaseSession) -> User:
    user = session.get(User, claims.user_id)
    if user is None:
        raise UnauthenticatedError(f"No user has id={claims.user_id}")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


@dataclass(frozen=True)
class ZoneAccess:
    zone: Zone
    member: Member


class ZoneAuthorizer:
    """Admits an active member of the zone `zoneId` whose role is one of `allowed_roles`."""

    def __init__(self, *allowed_roles: Role) -> None:
        self.allowed_roles = allowed_roles

    def __call__(
        self,
        claims: CurrentClaims,
        zone_id: Annotated[UUID, Query(alias="zoneId")],
        session: DatabaseSession,
    ) -> ZoneAccess:
        row = session.exec(
            select(Zone, Member)
            .join(Member)
            .where(
                Zone.id == zone_id,
                Member.user_id == claims.user_id,
                Member.status == MemberStatus.ACTIVE,
            )
        ).first()
        if row is None:
            raise ForbiddenError(f"The user is not an active member of zoneId={zone_id}")
        zone, member = row
        if member.role not in self.allowed_roles:
            raise ForbiddenError(f"role={member.role} may not use this route")
        return ZoneAccess(zone=zone, member=member)


MemberAccess = Annotated[ZoneAccess, Depends(ZoneAuthorizer(*Role))]
ReportAuthorAccess = Annotated[
    ZoneAccess, Depends(ZoneAuthorizer(Role.STEWARD, Role.OPERATOR, Role.ENTERPRISE))
]
StewardAccess = Annotated[ZoneAccess, Depends(ZoneAuthorizer(Role.STEWARD))]

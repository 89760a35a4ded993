from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tallyport.dependencies import CurrentTime, DatabaseSession, MemberAccess, StewardAccess
from tallyport.policies import search, service
from tallyport.policies.schemas import (
    PolicyContent,
    PolicyDetail,
    PolicyPage,
    PolicySearch,
    PolicyUpdate,
)

router = APIRouter(prefix="/policies", tags=["policies"])


@router.get("")
def search_policies(
    access: MemberAccess, parameters: Annotated[PolicySearch, Query()], session: DatabaseSession
) -> PolicyPage:
    """List the policies that contain every word of `keyword`: title matches first, then by date."""
    return search.search_policies(session, zone_id=access.zone.id, search=parameters)


@router.post("", status_code=HTTPStatus.CREATED)
def create_policy(
    access: StewardAccess, content: PolicyContent, session: DatabaseSession, now: CurrentTime
) -> PolicyDetail:
    """Add a policy."""
    policy = service.create_policy(session, author=access.member, content=content, now=now)
    return service.build_policy_detail(policy, access.zone)


@router.get("/{policy_id}")
def get_policy(access: MemberAccess, policy_id: UUID, session: DatabaseSession) -> PolicyDetail:
    """Return a policy with its full text."""
    policy = service.get_policy(session, zone_id=access.zone.id, policy_id=policy_id)
    return service.build_policy_detail(policy, access.zone)


@router.put("/{policy_id}")
def update_policy(
    access: StewardAccess,
    policy_id: UUID,
    update: PolicyUpdate,
    session: DatabaseSession,
    now: CurrentTime,
) -> PolicyDetail:
    """Replace a policy's content. An edit that is based on an older version gets 409."""
    policy = service.update_policy(
        session, editor=access.member, policy_id=policy_id, update=update, now=now
    )
    return service.build_policy_detail(policy, access.zone)


@router.delete("/{policy_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_policy(access: StewardAccess, policy_id: UUID, session: DatabaseSession) -> None:
    """Delete a policy."""
    service.delete_policy(session, zone_id=access.zone.id, policy_id=policy_id)

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from tallyport.dependencies import CurrentTime, DatabaseSession, Services, StewardAccess
from tallyport.members import invitations, service
from tallyport.members.schemas import Invitation, MailOptions, RoleChange, ZoneMember
from tallyport.schemas import Page, PageParameters

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
def list_members(
    access: StewardAccess, session: DatabaseSession, page: Annotated[PageParameters, Query()]
) -> Page[ZoneMember]:
    """List the zone's active, invited and removed members."""
    return service.list_members(session, zone_id=access.zone.id, page=page)


@router.post("", status_code=HTTPStatus.CREATED)
def invite_member(
    access: StewardAccess,
    invitation: Invitation,
    session: DatabaseSession,
    services: Services,
    now: CurrentTime,
) -> ZoneMember:
    """Invite an address with a role, and mail the invitation."""
    member = invitations.invite_member(
        session,
        inviter=access.member,
        invitation=invitation,
        mail_sender=services.mail_sender,
        now=now,
    )
    return ZoneMember.model_validate(member)


@router.post("/{member_id}/resend", status_code=HTTPStatus.NO_CONTENT)
def resend_invitation(
    access: StewardAccess,
    member_id: UUID,
    options: Annotated[MailOptions, Body(default_factory=MailOptions)],
    session: DatabaseSession,
    services: Services,
    now: CurrentTime,
) -> None:
    """Mail a pending invitation again."""
    invitations.resend_invitation(
        session,
        inviter=access.member,
        member_id=member_id,
        language=options.language,
        mail_sender=services.mail_sender,
        now=now,
    )


@router.patch("/{member_id}")
def change_member_role(
    access: StewardAccess, member_id: UUID, change: RoleChange, session: DatabaseSession
) -> ZoneMember:
    """Change a member's role. The last steward cannot be demoted."""
    member = service.change_member_role(
        session, steward=access.member, member_id=member_id, role=change.role
    )
    return ZoneMember.model_validate(member)


@router.delete("/{member_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(access: StewardAccess, member_id: UUID, session: DatabaseSession) -> None:
    """Remove a member or withdraw an invitation. The last steward cannot be removed."""
    service.remove_member(session, steward=access.member, member_id=member_id)

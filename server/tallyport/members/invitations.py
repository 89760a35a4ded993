"""Inviting an address to a zone. A failed mail rolls the invitation back."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from tallyport.enums import Language, MemberStatus, Role
from tallyport.mail import MailSender, MailTemplate
from tallyport.members.errors import InvitationNotPendingError, MemberExistsError
from tallyport.members.schemas import Invitation
from tallyport.members.service import get_member
from tallyport.models.zones import Member, Zone
from tallyport.rate_limits import RateLimit

INVITER_LIMIT = RateLimit("invitations_by_user", max_count=50, window=timedelta(hours=1))
RECIPIENT_LIMIT = RateLimit("invitations_to_address", max_count=5, window=timedelta(hours=1))

INVITATION_TEMPLATES = {
    Language.ENGLISH: MailTemplate(
        subject="You are invited to Tallyport",
        body=(
            '{inviter} invited you to "{zone}" on Tallyport. Your role: {role}.\n\n'
            'To join, open the Tallyport app, choose "One-time code" and sign in as {email}.\n'
        ),
    ),
    Language.CHINESE: MailTemplate(
        subject="邀请您加入 Tallyport",
        body=(
            "{inviter} 邀请您在 Tallyport 加入“{zone}”，您的角色为{role}。\n\n"
            "请打开 Tallyport 应用，使用邮箱 {email} 通过验证码登录，即可加入。\n"
        ),
    ),
}
ROLE_NAMES = {
    Role.STEWARD: {Language.ENGLISH: "data steward", Language.CHINESE: "数据管理员"},
    Role.OPERATOR: {Language.ENGLISH: "operator analyst", Language.CHINESE: "运营分析员"},
    Role.ENTERPRISE: {Language.ENGLISH: "enterprise user", Language.CHINESE: "企业用户"},
    Role.GOVERNMENT: {Language.ENGLISH: "government viewer", Language.CHINESE: "政府用户"},
}


def invite_member(
    session: Session,
    *,
    inviter: Member,
    invitation: Invitation,
    mail_sender: MailSender,
    now: datetime,
) -> Member:
    _consume_invitation_quota(session, inviter=inviter, email=invitation.email, now=now)
    member = _save_invitation(session, zone_id=inviter.zone_id, invitation=invitation)
    _mail_invitation(
        session,
        inviter=inviter,
        member=member,
        language=invitation.language,
        mail_sender=mail_sender,
    )
    return member


def resend_invitation(
    session: Session,
    *,
    inviter: Member,
    member_id: UUID,
    language: Language,
    mail_sender: MailSender,
    now: datetime,
) -> None:
    member = get_member(session, zone_id=inviter.zone_id, member_id=member_id)
    if member.status != MemberStatus.INVITED:
        raise InvitationNotPendingError(f"Member id={member_id} has status={member.status}")
    _consume_invitation_quota(session, inviter=inviter, email=member.email, now=now)
    _mail_invitation(
        session, inviter=inviter, member=member, language=language, mail_sender=mail_sender
    )


def _save_invitation(session: Session, *, zone_id: UUID, invitation: Invitation) -> Member:
    """Add a new address to the zone, or reuse the row of a removed one."""
    changes = {"role": invitation.role, "status": MemberStatus.INVITED}
    member = session.scalar(
        insert(Member)
        .values(zone_id=zone_id, email=invitation.email, **changes)
        .on_conflict_do_update(
            index_elements=["zone_id", "email"],
            set_=changes,
            where=col(Member.status) == MemberStatus.REMOVED,
        )
        .returning(Member)
    )
    if member is None:
        raise MemberExistsError(f"email={invitation.email} is already invited or active")
    return member


def _consume_invitation_quota(
    session: Session, *, inviter: Member, email: str, now: datetime
) -> None:
    INVITER_LIMIT.consume_quota(session, subject=inviter.email, now=now)
    RECIPIENT_LIMIT.consume_quota(session, subject=f"{inviter.zone_id}:{email}", now=now)


def _mail_invitation(
    session: Session,
    *,
    inviter: Member,
    member: Member,
    language: Language,
    mail_sender: MailSender,
) -> None:
    template = INVITATION_TEMPLATES[language]
    body = template.body.format(
        inviter=inviter.email,
        zone=session.get_one(Zone, member.zone_id).name,
        role=ROLE_NAMES[member.role][language],
        email=member.email,
    )
    mail_sender.send_mail(recipient=member.email, subject=template.subject, body=body)

"""Listing a zone's members, changing their roles and removing them."""

from uuid import UUID

from sqlmodel import Session, col, func, select

from tallyport.database import lock_zone
from tallyport.enums import MemberStatus, Role
from tallyport.errors import ForbiddenError, NotFoundError
from tallyport.members.errors import LastStewardError
from tallyport.members.schemas import ZoneMember
from tallyport.models.zones import Member
from tallyport.schemas import Page, PageParameters


def list_members(session: Session, *, zone_id: UUID, page: PageParameters) -> Page[ZoneMember]:
    """Return active, then invited, then removed members, each group by address."""
    is_in_zone = col(Member.zone_id) == zone_id
    members = session.exec(
        select(Member)
        .where(is_in_zone)
        .order_by(col(Member.status), col(Member.email))
        .offset(page.offset)
        .limit(page.limit)
    )
    items = [ZoneMember.model_validate(member) for member in members]
    total_count = session.exec(select(func.count()).where(is_in_zone)).one()
    return Page[ZoneMember].from_items(items, total_count=total_count, page=page)


def get_member(session: Session, *, zone_id: UUID, member_id: UUID) -> Member:
    """Return an active or invited member of the zone."""
    member = session.get(Member, member_id)
    if member is None or member.zone_id != zone_id or member.status == MemberStatus.REMOVED:
        raise NotFoundError(f"zoneId={zone_id} has no member with id={member_id}")
    return member


def change_member_role(session: Session, *, steward: Member, member_id: UUID, role: Role) -> Member:
    steward_ids = _lock_stewards(session, steward=steward)
    member = get_member(session, zone_id=steward.zone_id, member_id=member_id)
    if role != Role.STEWARD:
        _check_steward_remains(steward_ids, member_id=member_id)
    member.role = role
    return member


def remove_member(session: Session, *, steward: Member, member_id: UUID) -> None:
    steward_ids = _lock_stewards(session, steward=steward)
    member = get_member(session, zone_id=steward.zone_id, member_id=member_id)
    _check_steward_remains(steward_ids, member_id=member_id)
    member.status = MemberStatus.REMOVED


def _lock_stewards(session: Session, *, steward: Member) -> set[UUID]:
    """Lock the zone and return the IDs of its active stewards, which must include `steward`."""
    lock_zone(session, zone_id=steward.zone_id)
    active_stewards = select(Member.id).filter_by(
        zone_id=steward.zone_id, role=Role.STEWARD, status=MemberStatus.ACTIVE
    )
    steward_ids = set(session.exec(active_stewards))
    if steward.id not in steward_ids:
        raise ForbiddenError("A concurrent request revoked the user's steward role")
    return steward_ids


def _check_steward_remains(steward_ids: set[UUID], *, member_id: UUID) -> None:
    if steward_ids == {member_id}:
        raise LastStewardError(f"Member id={member_id} is the zone's only active steward")

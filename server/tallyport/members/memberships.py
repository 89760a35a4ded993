"""One user's memberships across zones."""

from uuid import UUID

from sqlmodel import Session, col, select, update

from tallyport.enums import MemberStatus, Role
from tallyport.members.schemas import UserZone
from tallyport.models.accounts import User
from tallyport.models.imports import BatchStatus, ImportBatch, ImportType
from tallyport.models.zones import Member, Zone


def get_membership_statuses(session: Session, *, email: str) -> set[MemberStatus]:
    return set(session.exec(select(col(Member.status)).where(Member.email == email)))


def activate_invitations(session: Session, *, user: User) -> None:
    session.exec(
        update(Member)
        .filter_by(email=user.email, status=MemberStatus.INVITED)
        .values(user_id=user.id, status=MemberStatus.ACTIVE)
    )


def list_user_zones(session: Session, *, user_id: UUID) -> list[UserZone]:
    rows = session.exec(
        select(Zone, col(Member.role))
        .join(Member)
        .where(Member.user_id == user_id, Member.status == MemberStatus.ACTIVE)
        .order_by(col(Zone.created_at), col(Zone.name))
    ).all()
    return [build_user_zone(session, zone=zone, role=role) for zone, role in rows]


def build_user_zone(session: Session, *, zone: Zone, role: Role) -> UserZone:
    return UserZone(
        id=zone.id,
        name=zone.name,
        currency=zone.currency,
        time_zone=zone.time_zone,
        tax_rate_note=zone.tax_rate_note,
        counted_sources=zone.counted_sources,
        has_data=has_trade_data(session, zone_id=zone.id),
        role=role,
    )


def has_trade_data(session: Session, *, zone_id: UUID) -> bool:
    """Whether the zone holds figures that depend on its currency and time zone."""
    batch_ids = select(ImportBatch.id).where(
        ImportBatch.zone_id == zone_id,
        ImportBatch.status == BatchStatus.COMMITTED,
        ImportBatch.type != ImportType.EXTERNAL_SERIES,
    )
    return session.exec(select(batch_ids.exists())).one()

"""Inserts and commits the rows that tests start from."""

from uuid import uuid4

from tallyport.enums import MemberStatus, Role, Source
from tallyport.models.accounts import User
from tallyport.models.zones import Member, Zone
from tests.fakes import DEFAULT_TIME


def save_row(session, row):
    session.add(row)
    session.commit()
    return row


def create_zone(session, **overrides):
    defaults = {
        "name": "Test Zone",
        "currency": "CNY",
        "time_zone": "Asia/Shanghai",
        "counted_sources": list(Source),
        "created_at": DEFAULT_TIME,
    }
    return save_row(session, Zone(**defaults | overrides))


def create_user(session, email=None):
    email = email or f"user-{uuid4().hex[:8]}@example.com"
    return save_row(session, User(email=email, created_at=DEFAULT_TIME))


def create_member(session, zone, *, role=Role.STEWARD, status=MemberStatus.ACTIVE, user=None):
    user = user or create_user(session)
    member = Member(zone_id=zone.id, user_id=user.id, email=user.email, role=role, status=status)
    return save_row(session, member)

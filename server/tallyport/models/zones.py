"""Zones and their members."""

from datetime import datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, UniqueConstraint
from sqlmodel import Field, SQLModel

from tallyport.enums import MemberStatus, Role, Source
from tallyport.models.columns import create_enum_type


class Zone(SQLModel, table=True):
    __tablename__ = "zones"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    currency: str = Field(max_length=3)
    time_zone: str
    tax_rate_note: str = ""
    counted_sources: list[Source] = Field(sa_type=ARRAY(create_enum_type(Source)))
    created_at: datetime

    def to_local_time(self, instant: datetime) -> datetime:
        return instant.astimezone(ZoneInfo(self.time_zone))


class Member(SQLModel, table=True):
    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("zone_id", "email"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    zone_id: UUID = Field(foreign_key="zones.id")
    user_id: UUID | None = Field(default=None, foreign_key="users.id", index=True)
    email: str = Field(index=True)
    role: Role = Field(sa_type=create_enum_type(Role))
    status: MemberStatus = Field(sa_type=create_enum_type(MemberStatus))

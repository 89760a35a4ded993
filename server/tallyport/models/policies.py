"""The policy library and its search index."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from tallyport.models.columns import create_enum_type


class PolicyLevel(StrEnum):
    NATIONAL = "national"
    LOCAL = "local"


class Policy(SQLModel, table=True):
    __tablename__ = "policies"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    zone_id: UUID = Field(foreign_key="zones.id", index=True)
    title: str
    issuer: str
    level: PolicyLevel = Field(sa_type=create_enum_type(PolicyLevel))
    issued_on: date
    body: str
    keywords: list[str] = Field(sa_type=ARRAY(String))
    version: int = 1
    created_by: str
    updated_by: str
    updated_at: datetime


class PolicySearchEntry(SQLModel, table=True):
    """A policy's text in searchable form, rewritten whenever the policy is saved."""

    __tablename__ = "policy_search_entries"
    __table_args__ = (Index("ix_policy_search_entries_ngrams", "ngrams", postgresql_using="gin"),)

    policy_id: UUID = Field(foreign_key="policies.id", ondelete="CASCADE", primary_key=True)
    zone_id: UUID = Field(foreign_key="zones.id")
    plain_body: str
    normalized_title: str
    normalized_text: str
    """Body, title and keywords. The body is first, so its offsets equal those of `plain_body`."""
    ngrams: list[int] = Field(sa_type=ARRAY(BigInteger))

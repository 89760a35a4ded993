from typing import Annotated
from uuid import UUID

import email_validator
from pydantic import AfterValidator, EmailStr, Field

from tallyport.enums import Language, MemberStatus, Role, Source
from tallyport.schemas import ApiModel

MAX_EMAIL_LENGTH = 254

# Intranet and staging mail servers use these domains, which email-validator refuses by default.
email_validator.SPECIAL_USE_DOMAIN_NAMES.remove("local")
email_validator.SPECIAL_USE_DOMAIN_NAMES.remove("test")

EmailAddress = Annotated[EmailStr, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(str.lower)]


class MailOptions(ApiModel):
    language: Language = Language.ENGLISH


class Invitation(MailOptions):
    email: EmailAddress
    role: Role


class RoleChange(ApiModel):
    role: Role


class ZoneMember(ApiModel):
    id: UUID
    user_id: UUID | None
    email: str
    role: Role
    status: MemberStatus


class UserZone(ApiModel):
    """A zone's settings, with the user's role in it."""

    id: UUID
    name: str
    currency: str
    time_zone: str
    tax_rate_note: str
    counted_sources: list[Source]
    has_data: bool
    role: Role

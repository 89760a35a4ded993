from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from tallyport.members.schemas import EmailAddress, MailOptions, UserZone
from tallyport.schemas import ApiModel, InputText

CODE_LENGTH = 6
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_TOKEN_LENGTH = 1024

Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH, pattern=r"^[^\x00]*$")]
"""Unlike `InputText`, a password is not trimmed."""


class PasswordCredentials(ApiModel):
    email: EmailAddress
    password: Password


class CodeRequest(MailOptions):
    email: EmailAddress


class CodeCredentials(ApiModel):
    email: EmailAddress
    code: InputText = Field(min_length=CODE_LENGTH, max_length=CODE_LENGTH)


class RefreshCredentials(ApiModel):
    refresh_token: InputText = Field(max_length=MAX_TOKEN_LENGTH)


class PasswordChange(ApiModel):
    new_password: Password = Field(min_length=MIN_PASSWORD_LENGTH)
    current_password: Password | None = None


class Tokens(ApiModel):
    access_token: str
    refresh_token: str


class Profile(ApiModel):
    id: UUID
    email: str
    has_password: bool
    can_create_zone: bool
    zones: list[UserZone]

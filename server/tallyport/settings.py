"""Settings, read from environment variables. Each process loads only those that it needs."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32


class DatabaseSettings(BaseSettings):
    # A validation error names the environment variable and omits its value.
    model_config = SettingsConfigDict(
        alias_generator=str.upper, validate_by_name=True, hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class WorkerSettings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://")


class ApiSettings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=MIN_JWT_SECRET_LENGTH)
    signup_allowlist: str
    """Comma-separated e-mail addresses, `@domain` entries, or `*`."""


class ProductionSettings(ApiSettings, WorkerSettings):
    smtp_url: str = Field(pattern=r"^smtps?://")
    mail_from: str = Field(min_length=1)

"""Creates and migrates the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from tallyport.database import CONNECT_TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]


class LocalSettings(BaseSettings):
    """A developer's settings, from the environment or the repository's `.env` file."""

    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: str = "postgresql:///tallyport_dev"
    redis_url: str | None = None
    smtp_url: str | None = None
    mail_from: str = "tallyport@example.com"


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    """Avoid FORCE, with which only a superuser can drop a database that autovacuum is using."""
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new migrated database on the developer's server, and drop it on exit."""
    name = f"{name_prefix}_{uuid4().hex[:8]}"
    url = make_url(LocalSettings().database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)

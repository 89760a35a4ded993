"""Creates, migrates and seeds the development database."""

import sys

import psycopg
from sqlalchemy import make_url

from dev.server.demo.seed import seed_demo_zone
from scripts.databases import LocalSettings, create_database_if_missing, migrate_database
from tallyport.clock import get_system_time
from tallyport.database import create_database_engine
from tallyport.external_series.bundled import sync_bundled_series


def prepare_database(database_url: str) -> None:
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            f"Cannot open {make_url(database_url)}. Start PostgreSQL, or set DATABASE_URL in .env"
            f" to an address whose user may create databases ({cause})."
        )
    migrate_database(database_url)
    engine = create_database_engine(database_url)
    sync_bundled_series(engine, now=get_system_time())
    seed_demo_zone(engine, now=get_system_time())


if __name__ == "__main__":
    prepare_database(LocalSettings().database_url)

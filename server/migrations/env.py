"""Runs the migrations against `DATABASE_URL`, or the `database_url` that the caller passes."""

from alembic import context
from sqlmodel import SQLModel

import tallyport.models  # noqa: F401 (registers the tables)
from tallyport.database import create_database_engine
from tallyport.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()

"""Bulk inserts with PostgreSQL's COPY."""

from collections.abc import Iterable, Sequence

from psycopg import sql
from sqlmodel import Session, SQLModel


def copy_rows(
    session: Session,
    *,
    table: type[SQLModel],
    columns: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    """Insert `rows`, whose values follow the order of `columns`, in the session's transaction."""
    session.flush()
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(str(table.__tablename__)), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    with session.connection().connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(row)

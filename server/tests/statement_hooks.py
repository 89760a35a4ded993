"""Runs test code between two SQL statements of a request."""

from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def call_before_statement(app, statement_text, hook):
    """Call `hook(cursor)` just before the app runs a statement that contains `statement_text`."""

    def call_hook(connection, cursor, statement, *arguments):
        if statement_text in statement:
            hook(cursor)

    engine = app.state.services.database.engine
    event.listen(engine, "before_cursor_execute", call_hook)
    try:
        yield
    finally:
        event.remove(engine, "before_cursor_execute", call_hook)


def terminate_connection_before(app, statement_text):
    def terminate_connection(cursor):
        cursor.execute("SELECT pg_terminate_backend(pg_backend_pid())")

    return call_before_statement(app, statement_text, terminate_connection)

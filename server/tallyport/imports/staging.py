"""Keeps a parsed file between its preview and its commit, which any API process may serve."""

import zlib
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import Session

from tallyport.imports.parsing.table import ParsedTable
from tallyport.models.imports import StagedTable

PARSED_TABLE_ADAPTER = TypeAdapter(ParsedTable)


def stage_table(session: Session, *, batch_id: UUID, parsed: ParsedTable) -> None:
    # PostgreSQL would otherwise compress the value with a slower algorithm.
    compressed_json = zlib.compress(PARSED_TABLE_ADAPTER.dump_json(parsed), zlib.Z_BEST_SPEED)
    session.add(StagedTable(batch_id=batch_id, compressed_json=compressed_json))


def pop_staged_table(session: Session, *, batch_id: UUID) -> ParsedTable:
    staged_table = session.get_one(StagedTable, batch_id)
    session.delete(staged_table)
    return PARSED_TABLE_ADAPTER.validate_json(zlib.decompress(staged_table.compressed_json))

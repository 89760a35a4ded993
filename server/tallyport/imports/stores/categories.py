"""Keeps one spelling for each of a zone's categories."""

from uuid import UUID

from sqlmodel import Session, col, delete, select

from tallyport.bulk_copy import copy_rows
from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.spelling import unify_spelling
from tallyport.imports.parsing.table import ParsedTable
from tallyport.imports.parsing.text import build_name_key
from tallyport.models.aggregates import MonthlyCategoryAggregate
from tallyport.models.records import Category


def unify_category_spelling(session: Session, *, zone_id: UUID, parsed: ParsedTable) -> None:
    names = parsed.list_distinct_values(Column.CATEGORY)
    unify_spelling(
        parsed, Column.CATEGORY, _read_stored_names(session, zone_id=zone_id, names=names)
    )


def list_new_categories(session: Session, *, zone_id: UUID, parsed: ParsedTable) -> list[str]:
    """Return the categories that the zone lacks. Their spelling must have been unified."""
    names = parsed.list_distinct_values(Column.CATEGORY)
    stored_names = _read_stored_names(session, zone_id=zone_id, names=names)
    return [name for name in names if name not in stored_names]


def add_categories(session: Session, *, zone_id: UUID, parsed: ParsedTable) -> None:
    names = list_new_categories(session, zone_id=zone_id, parsed=parsed)
    copy_rows(
        session,
        table=Category,
        columns=["zone_id", "key", "name"],
        rows=((zone_id, build_name_key(name), name) for name in names),
    )


def delete_unused_categories(session: Session, *, zone_id: UUID) -> None:
    used_names = (
        select(MonthlyCategoryAggregate.category)
        .where(MonthlyCategoryAggregate.zone_id == zone_id)
        .distinct()
    )
    is_unused = col(Category.name).not_in(used_names)
    session.exec(delete(Category).where(col(Category.zone_id) == zone_id, is_unused))


def _read_stored_names(session: Session, *, zone_id: UUID, names: list[str]) -> set[str]:
    keys = set(map(build_name_key, names))
    statement = select(Category.name).where(
        Category.zone_id == zone_id, col(Category.key).in_(keys)
    )
    return set(session.exec(statement))

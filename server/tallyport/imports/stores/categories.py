"""Keeps one spelling for each of a zone's categories."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import Session, col, delete, select

from tallyport.bulk_copy import copy_rows
from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.table import ParsedTable
from tallyport.imports.parsing.text import build_name_key
from tallyport.models.aggregates import CategoryAgeBandAggregate
from tallyport.models.records import Category


def unify_category_spelling(session: Session, *, zone_id: UUID, parsed: ParsedTable) -> None:
    """Spell each category as the zone does, or else as its first row in `parsed` does."""
    key_by_name = _build_category_keys(parsed)
    name_by_key = _read_category_names(session, zone_id=zone_id, keys=key_by_name.values())
    spellings = {name: name_by_key.setdefault(key, name) for name, key in key_by_name.items()}
    names = parsed.values[Column.CATEGORY]
    parsed.values[Column.CATEGORY] = [name and spellings.get(name, name) for name in names]


def list_new_categories(session: Session, *, zone_id: UUID, parsed: ParsedTable) -> list[str]:
    key_by_name = _build_category_keys(parsed)
    name_by_key = _read_category_names(session, zone_id=zone_id, keys=key_by_name.values())
    return [name for name, key in key_by_name.items() if key not in name_by_key]


def add_categories(session: Session, *, zone_id: UUID, parsed: ParsedTable) -> None:
    names = list_new_categories(session, zone_id=zone_id, parsed=parsed)
    copy_rows(
        session,
        table=Category,
        columns=["zone_id", "key", "name"],
        rows=((zone_id, build_name_key(name), name) for name in names),
    )


def delete_unused_categories(session: Session, *, zone_id: UUID) -> None:
    # A scalar subquery stops at a category's first aggregate, where NOT EXISTS may scan them all.
    first_use = (
        select(col(CategoryAgeBandAggregate.local_date))
        .where(
            CategoryAgeBandAggregate.zone_id == zone_id,
            CategoryAgeBandAggregate.category == Category.name,
        )
        .order_by(col(CategoryAgeBandAggregate.local_date))
        .limit(1)
        .scalar_subquery()
    )
    session.exec(delete(Category).where(col(Category.zone_id) == zone_id, first_use.is_(None)))


def _build_category_keys(parsed: ParsedTable) -> dict[str, str]:
    names = dict.fromkeys(parsed.list_valid_values(Column.CATEGORY))
    return {name: build_name_key(name) for name in names}


def _read_category_names(session: Session, *, zone_id: UUID, keys: Iterable[str]) -> dict[str, str]:
    statement = select(Category.key, Category.name).where(
        Category.zone_id == zone_id, col(Category.key).in_(set(keys))
    )
    return dict(session.exec(statement).all())

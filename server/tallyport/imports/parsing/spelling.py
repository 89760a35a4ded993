"""Treats names that differ only in case, spacing or character width as one name."""

from collections.abc import Iterable

from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.table import ParsedTable
from tallyport.imports.parsing.text import build_name_key


def unify_spelling(parsed: ParsedTable, column: Column, stored_names: Iterable[str]) -> None:
    """Spell each name in `column` as `stored_names` does, or else as its first valid row does."""
    name_by_key = {build_name_key(name): name for name in stored_names}
    spellings: dict[str | None, str] = {
        name: name_by_key.setdefault(build_name_key(name), name)
        for name in parsed.list_distinct_values(column)
    }
    parsed.values[column] = [spellings.get(name, name) for name in parsed.values[column]]

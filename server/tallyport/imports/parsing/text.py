"""Normalizes cells, and parses names, identifiers and keywords."""

import re
import unicodedata
from collections.abc import Iterable, Mapping
from enum import StrEnum
from typing import TypeVar

from tallyport.imports.parsing.rejections import Cause, InvalidCellError
from tallyport.text import FULL_WIDTH_TRANSLATION

EnumT = TypeVar("EnumT", bound=StrEnum)

MAX_CATEGORY_LENGTH = 100
MAX_RECORD_ID_LENGTH = 100
MAX_SERIES_TEXT_LENGTH = 200

FORMULA_PREFIXES = tuple("=+-@＝＋－＠")
ZERO_WIDTH_TRANSLATION = dict.fromkeys(map(ord, "\u200b\u200e\u200f\u202c\u202d\u2060\ufeff"), "")
CELL_TRANSLATION = FULL_WIDTH_TRANSLATION | ZERO_WIDTH_TRANSLATION | {0xFFE5: "¥", 0x2212: "-"}
# A name keeps its full-width punctuation, which is correct in Chinese.
NAME_TRANSLATION = ZERO_WIDTH_TRANSLATION | {
    code: character for code, character in FULL_WIDTH_TRANSLATION.items() if character.isalnum()
}
KEYWORD_PUNCTUATION_PATTERN = re.compile(r"[-_~–—〜.。*:]")
INVALID_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\ufffd]")
NEGATIVE_NUMBER_PATTERN = re.compile(r"-\d[\d.,]*")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?[Ee]\+\d+")


def escape_formula(cell: str) -> str:
    """Prefix an apostrophe where a spreadsheet would evaluate `cell`."""
    is_formula = cell.startswith(FORMULA_PREFIXES) and not NEGATIVE_NUMBER_PATTERN.fullmatch(cell)
    return f"'{cell}" if is_formula else cell


def unescape_cell(cell: str) -> str:
    """Remove the markers that keep a cell as text in a spreadsheet: `'=1+1` and `="007"`."""
    if cell.startswith("'") and cell.startswith(FORMULA_PREFIXES, 1):
        return cell[1:]
    if cell.startswith('="') and cell.endswith('"'):
        return cell[2:-1]
    return cell


def normalize_cell(cell: str) -> str:
    """Return `cell` in lower case, with half-width characters and single spaces."""
    if not cell.isascii():
        cell = cell.translate(CELL_TRANSLATION)
    return " ".join(cell.lower().split())


def build_name_key(name: str) -> str:
    """Return a key that is equal for names that differ only in case, spacing or width."""
    return "".join(unicodedata.normalize("NFKC", normalize_cell(name)).casefold().split())


def normalize_keyword(cell: str) -> str:
    return KEYWORD_PUNCTUATION_PATTERN.sub("", build_name_key(cell))


def index_keywords(aliases: Mapping[EnumT, Iterable[str]]) -> dict[str, EnumT]:
    """Map the normalized value and aliases of each enum member to that member."""
    return {
        normalize_keyword(keyword): member
        for member, keywords in aliases.items()
        for keyword in (member.value, *keywords)
    }


def parse_keyword(cell: str, keywords: Mapping[str, EnumT]) -> EnumT:
    member = keywords.get(normalize_keyword(cell))
    if member is None:
        raise InvalidCellError(Cause.UNKNOWN_VALUE)
    return member


def parse_name(cell: str, max_length: int) -> str:
    if not cell.isascii():
        cell = unicodedata.normalize("NFC", cell.translate(NAME_TRANSLATION))
    name = " ".join(cell.split())
    if not name:
        raise InvalidCellError(Cause.BLANK_VALUE)
    if len(name) > max_length:
        raise InvalidCellError(Cause.TEXT_TOO_LONG)
    if INVALID_CHARACTER_PATTERN.search(name):
        raise InvalidCellError(Cause.INVALID_TEXT)
    return name


def parse_record_id(cell: str) -> str:
    # Exports prefix a long numeric ID with one of these characters to keep it as text.
    record_id = parse_name(cell.lstrip("'`"), MAX_RECORD_ID_LENGTH)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(record_id):
        raise InvalidCellError(Cause.ROUNDED_NUMBER)
    return record_id

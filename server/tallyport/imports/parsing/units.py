"""Reads the units that headers and notes state, such as 万元 and 吨."""

import re
from collections.abc import Iterable
from decimal import Decimal

from tallyport.imports.errors import UnsupportedUnitError
from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.text import normalize_cell

# Each word maps to the power of ten by which it scales a column.
MAGNITUDE_EXPONENTS = {
    **dict.fromkeys(("千", "thousand", "thousands"), 3),
    **dict.fromkeys(("百万", "million", "millions"), 6),
    **dict.fromkeys(("十亿", "billion", "billions"), 9),
    "万": 4,
    "千万": 7,
    "亿": 8,
    "万亿": 12,
}
WEIGHT_EXPONENTS = {
    **dict.fromkeys(("kg", "kgs", "kilograms", "公斤", "千克"), 0),
    **dict.fromkeys(("t", "tonne", "tonnes", "吨"), 3),
    **dict.fromkeys(("g", "grams", "克"), -3),
}
COUNT_WORDS = ("orders", "count", "单", "票", "笔", "个")
CURRENCY_WORDS = {
    "CNY": ("¥", "cn¥", "元", "人民币", "rmb", "yuan"),
    "USD": ("$", "us$", "美元", "美金", "dollars"),
    "EUR": ("€", "欧元", "euros"),
    "HKD": ("$", "hk$", "港元", "港币"),
    "JPY": ("¥", "jp¥", "円", "日元"),
    "GBP": ("£", "英镑"),
    "KRW": ("₩", "韩元"),
    "SGD": ("$", "s$", "新加坡元"),
    "AUD": ("$", "a$", "澳元"),
    "CAD": ("$", "ca$", "加元"),
}
MONEY_COLUMNS = (Column.GOODS_VALUE, Column.TAX_PAID)

UNIT_NOTE_PATTERN = re.compile(
    r"(?:单位|币种|币制|\bunits?|\bcurrency)[ :]+([^:]+)|\(([^()\d]+)\)|\bin ([^\d]+)"
)
WORD_SEPARATOR_PATTERN = re.compile(r"[\s,;.、。/()\[\]]+")


def join_alternatives(words: Iterable[str]) -> str:
    """Return a regular expression that matches the longest of `words`."""
    return "|".join(map(re.escape, sorted(words, key=len, reverse=True)))


def list_currency_words(*currencies: str) -> list[str]:
    return [word for code in currencies for word in (code.lower(), *CURRENCY_WORDS.get(code, ()))]


def get_unit_scale(unit: str, column: Column, currency: str) -> Decimal:
    """Return the factor from `unit` to orders, kilograms or `currency`."""
    base_exponents = _get_base_exponents(column, currency)
    compact_unit = normalize_cell(unit).replace(" ", "")
    words = re.findall(join_alternatives(MAGNITUDE_EXPONENTS | base_exponents), compact_unit)
    magnitudes = [MAGNITUDE_EXPONENTS[word] for word in words if word in MAGNITUDE_EXPONENTS]
    bases = {base_exponents[word] for word in words if word in base_exponents}
    if "".join(words) != compact_unit or len(magnitudes) > 1 or len(bases) > 1:
        raise UnsupportedUnitError(
            f"unit={unit!r} of column={column} is unknown or is not in currency={currency}",
            {"unit": unit, "column": column, "currency": currency},
        )
    return Decimal(10) ** (sum(magnitudes) + sum(bases))


def find_unit_words(text: str, column: Column) -> list[str]:
    """Return the distinct words of `text` that are units of `column`, in any currency."""
    magnitude = join_alternatives(MAGNITUDE_EXPONENTS)
    base = join_alternatives(_get_base_exponents(column, *CURRENCY_WORDS))
    words = dict.fromkeys(WORD_SEPARATOR_PATTERN.split(normalize_cell(text)))
    pattern = re.compile(f"({base})?({magnitude})?({base}){{0,2}}")
    return [word for word in words if word and pattern.fullmatch(word)]


def find_noted_unit(notes: Iterable[str], column: Column) -> str:
    """Return the unit that titles or footnotes such as 单位：万元 state for `column`, or ""."""
    words = []
    for note in notes:
        for groups in UNIT_NOTE_PATTERN.findall(normalize_cell(note)):
            for phrase in re.split(r"[,;、/]", "".join(groups)):
                phrase_words = find_unit_words(phrase, column)
                # A magnitude without a base unit, as in "in thousands", refers to money.
                if column in MONEY_COLUMNS or set(phrase_words) - set(MAGNITUDE_EXPONENTS):
                    words += phrase_words
    return " ".join(dict.fromkeys(words))


def _get_base_exponents(column: Column, *currencies: str) -> dict[str, int]:
    if column is Column.FREIGHT_KG:
        return WEIGHT_EXPONENTS
    words = list_currency_words(*currencies) if column in MONEY_COLUMNS else COUNT_WORDS
    return dict.fromkeys(words, 0)

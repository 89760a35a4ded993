"""Reads the units that headers and notes state, such as 万元 and 吨."""

import re
from collections.abc import Iterable
from decimal import Decimal

from tallyport.imports.errors import UnsupportedUnitError
from tallyport.imports.parsing.columns import METRIC_COLUMNS, Column
from tallyport.imports.parsing.text import normalize_cell

# Each word maps to the power of ten by which it scales a column.
MAGNITUDE_EXPONENTS = {
    **dict.fromkeys(("千", "thousand", "thousands", "1000", "'000"), 3),
    **dict.fromkeys(("百万", "million", "millions", "mn"), 6),
    **dict.fromkeys(("十亿", "billion", "billions", "bn"), 9),
    **dict.fromkeys(("万", "10000", "10k", "tenthousand", "tenthousands"), 4),
    **dict.fromkeys(("亿", "100million", "hundredmillion"), 8),
    "千万": 7,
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

# A note that states one of these refuses the file, where an unknown word would be ignored.
UNSUPPORTED_UNIT_PATTERNS = {
    **dict.fromkeys(MONEY_COLUMNS, r"\D{1,4}元"),
    Column.FREIGHT_KG: "tons?|lbs?|斤",
}

UNIT_PHRASE = r"((?:10+)?[^:()【】\d]+(?:(?<=[a-z'])1?0+\b)?)"
# The lookahead finds overlapping statements, as in 金额单位为万元，重量单位为吨.
UNIT_NOTE_PATTERN = re.compile(
    rf"(?=(?:单 ?位|币种|币制|\bunits?|\bcurrency)[ :均为]+{UNIT_PHRASE}"  # 单位：万元
    rf"|(?:金额|货值|重量):(?!\d){UNIT_PHRASE}"  # 金额：万元, not the sum 金额：1000元
    rf"|[(【](?![a-z]\)|\d+(?:orders|[单票笔个])){UNIT_PHRASE}[)】]"  # (万元), not (g) or (10单)
    r"|以(\w+?)(?:为单位|计)"  # 以万元为单位
    r"|^([^\d ,:][^ ,:]+)$"  # 万元 alone
    rf"|\bin (?=[a-z]{{3}}){UNIT_PHRASE})"  # in thousands of USD
)
NUMERAL_SEPARATOR_PATTERN = re.compile(
    r"(?<=\d),(?=000)|(?<=0) "  # 10,000 yuan
    r"|(?<=\b[a-z]{3}) (?=10,?000$)"  # RMB 10,000
    r"|(?:(?<=\bten)|(?<=\bhundred))(?:s of)?[ -]"  # ten thousand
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
    compact_unit = _normalize_unit(unit).replace(" ", "")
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
    if column in UNSUPPORTED_UNIT_PATTERNS:
        base += f"|{UNSUPPORTED_UNIT_PATTERNS[column]}"
    words = dict.fromkeys(WORD_SEPARATOR_PATTERN.split(_normalize_unit(text)))
    pattern = re.compile(rf"((10+|ten|hundred)(?=\D))?({base})?({magnitude})?({base}){{0,2}}")
    return [word for word in words if word and pattern.fullmatch(word)]


def find_noted_unit(notes: Iterable[str], column: Column) -> str:
    """Return the unit that titles or footnotes such as 单位：万元 state for `column`, or ""."""
    phrases = [
        phrase
        for note in notes
        for groups in UNIT_NOTE_PATTERN.findall(_normalize_unit(note))
        for phrase in re.split(r"[,;、/]", "".join(groups))
        if _is_unit_phrase_for(phrase, column)
    ]
    return " ".join(find_unit_words(" ".join(phrases), column))


def _is_unit_phrase_for(phrase: str, column: Column) -> bool:
    """A phrase that names no base unit, such as "thousands", refers to money."""
    named_columns = [
        candidate
        for candidate in METRIC_COLUMNS
        if set(find_unit_words(phrase, candidate)) - set(MAGNITUDE_EXPONENTS)
    ]
    return column in (named_columns or MONEY_COLUMNS)


def _normalize_unit(text: str) -> str:
    """Normalize `text`, joining a numeral such as "10,000 yuan" into one word."""
    return NUMERAL_SEPARATOR_PATTERN.sub("", normalize_cell(text))


def _get_base_exponents(column: Column, *currencies: str) -> dict[str, int]:
    if column is Column.FREIGHT_KG:
        return WEIGHT_EXPONENTS
    words = list_currency_words(*currencies) if column in MONEY_COLUMNS else COUNT_WORDS
    return dict.fromkeys(words, 0)

"""The text operations of policy search. Pure: no database and no HTTP."""

import re

from tallyport.policies.errors import KeywordTooShortError, TooManySearchWordsError
from tallyport.text import FULL_WIDTH_TRANSLATION

MIN_KEYWORD_LENGTH = 2
MAX_SEARCH_WORD_COUNT = 30
MAX_NGRAM_LENGTH = 2

FULL_FORM_BY_ABBREVIATION = {
    "电商": "电子商务",
    "综保区": "综合保税区",
    "综试区": "综合试验区",
    "自贸区": "自由贸易试验区",
    "自贸": "自由贸易",
    "外贸": "对外贸易",
}
CJK_CHARACTER_PATTERN = re.compile(
    r"[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\U00020000-\U0003ffff]"
)
MARKDOWN_LINK_PATTERN = re.compile(r"!?\[([^\[\]]*)\]\(https?://[^()\s]*\)")
MARKDOWN_MARKER_PATTERN = re.compile(
    r"""
    ^\ {0,8}(\#{1,6}|[>*+-])\   # heading, quote or bullet
    | ^[-|:\ ]{3,}\r?$          # rule or table separator
    | \*\* | ` | \|             # bold, code or table cell
    """,
    re.MULTILINE | re.VERBOSE,
)
# U+0130 is the only character that `str.lower` turns into two.
NORMALIZATION_TABLE = FULL_WIDTH_TRANSLATION | {ord("İ"): "i"}


def strip_markdown(markdown: str) -> str:
    """Return the visible text of `markdown` on one line."""
    text = MARKDOWN_MARKER_PATTERN.sub("", MARKDOWN_LINK_PATTERN.sub(r"\1", markdown))
    return " ".join(text.split())


def normalize_text(text: str) -> str:
    """Convert to lower case and half width. Every character keeps its offset."""
    return text.translate(NORMALIZATION_TABLE).lower()


def parse_search_terms(keyword: str) -> list[list[str]]:
    """Return, for each distinct word of `keyword`, the normalized forms that match it."""
    if 0 < len(keyword) < MIN_KEYWORD_LENGTH and not CJK_CHARACTER_PATTERN.search(keyword):
        raise KeywordTooShortError(
            f"keyword needs 1 CJK character or {MIN_KEYWORD_LENGTH} other characters"
        )
    words = dict.fromkeys(normalize_text(keyword).split())
    if len(words) > MAX_SEARCH_WORD_COUNT:
        raise TooManySearchWordsError(
            f"keyword has {len(words)} words; the limit is {MAX_SEARCH_WORD_COUNT}",
            {"maxWordCount": MAX_SEARCH_WORD_COUNT},
        )
    return [list(dict.fromkeys([_expand_abbreviations(word), word])) for word in words]


def _expand_abbreviations(word: str) -> str:
    for abbreviation, full_form in FULL_FORM_BY_ABBREVIATION.items():
        word = word.replace(abbreviation, full_form)
    return word


def extract_ngrams(text: str) -> set[int]:
    """Return every substring of up to `MAX_NGRAM_LENGTH` characters, each packed into 64 bits."""
    ngrams = {
        text[index : index + length]
        for length in range(1, MAX_NGRAM_LENGTH + 1)
        for index in range(len(text))
    }
    return {int.from_bytes(ngram.encode("utf-32-be")) for ngram in ngrams}

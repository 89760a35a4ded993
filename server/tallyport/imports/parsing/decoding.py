"""Turns a file's bytes into text."""

import math
from encodings.aliases import aliases
from enum import StrEnum

from charset_normalizer import CharsetMatch, from_bytes

from tallyport.imports.errors import BinaryFileError, WrongEncodingError


class Encoding(StrEnum):
    UTF_8 = "utf-8"
    UTF_16 = "utf-16"
    GB18030 = "gb18030"
    WINDOWS_1252 = "windows-1252"

    @classmethod
    def _missing_(cls, value: object) -> "Encoding | None":
        """Accept the other usual names of each encoding, such as GBK, UTF8 and cp1252."""
        name = str(value).lower().replace("-", "_")
        codec = aliases.get(name, name)
        return cls.GB18030 if codec in ("gbk", "gb2312") else ENCODING_BY_CODEC.get(codec)


ENCODING_BY_CODEC = {
    "utf_8": Encoding.UTF_8,
    "utf_16": Encoding.UTF_16,
    "utf_16_le": Encoding.UTF_16,
    "gb18030": Encoding.GB18030,
    "cp1252": Encoding.WINDOWS_1252,
}
CODECS = list(ENCODING_BY_CODEC)


def detect_encoding(content: bytes) -> Encoding:
    # The default threshold rejects valid text that has full-width letters or digits.
    matches = from_bytes(content, cp_isolation=CODECS, threshold=math.inf)
    if not matches:
        raise BinaryFileError(f"The file is not text in any of the encodings {CODECS}")
    return ENCODING_BY_CODEC[min(matches, key=_rank_match).encoding]


def _rank_match(match: CharsetMatch) -> tuple[bool, float, int]:
    """The library's own order can rank Windows-1252 above valid UTF-8 or equally likely GB18030."""
    return match.encoding != "utf_8", match.chaos, CODECS.index(match.encoding)


def decode_content(content: bytes, encoding: Encoding) -> str:
    try:
        text = content.decode(encoding)
    except UnicodeError as error:
        raise WrongEncodingError(
            f"The file is not valid in encoding={encoding}", {"encoding": encoding}
        ) from error
    if "\x00" in text:
        raise BinaryFileError("The file contains NUL characters; save it as CSV")
    return text.lstrip("\ufeff")

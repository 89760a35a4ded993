"""A file saved in any of the usual ways gives the same values as the clean file."""

import pytest

from tests.imports.factories import build_trade_csv
from tests.imports.parsing.pipeline import list_rejections, list_valid_rows, parse_file

CLEAN_FILES = {
    "trade": build_trade_csv(
        {"goodsValue": "12345.6", "category": "母婴用品"}, {"category": "美妆个护"}
    ),
    "categorySales": (
        "occurredAt,category,orderCount,goodsValue\n"
        "2026-03-01,母婴用品,3,12345.6\n2026-03-02,美妆个护,1,88\n"
    ),
    "macro": "月份,范围,进出口类型,货值\n2026-01,zone,进口,12345.6\n2026-02,macro,出口,88\n",
    "externalSeries": "seriesCode,month,value\n消费价格指数,2026-01,-0.5\n商城访问量,2026-02,88\n",
}


def map_lines(text, transform_line):
    return "".join(f"{transform_line(line)}\n" for line in text.splitlines())


def map_header(text, transform_header):
    header, body = text.split("\n", 1)
    return f"{transform_header(header)}\n{body}"


def widen_characters(text):
    return "".join(
        chr(ord(character) + 0xFEE0) if character.isascii() and character.isalnum() else character
        for character in text
    )


FILE_FORMS = {
    "byte order mark": lambda text: text.encode("utf-8-sig"),
    "UTF-16": lambda text: text.replace(",", "\t").encode("utf-16"),
    "GBK": lambda text: text.encode("gbk"),
    "semicolons": lambda text: text.replace(",", ";"),
    "decimal commas": lambda text: text.replace(",", ";").replace(".", ","),
    "separator line": lambda text: "sep=;\n" + text.replace(",", ";"),
    "CRLF": lambda text: text.replace("\n", "\r\n"),
    "CR": lambda text: text.replace("\n", "\r"),
    "title rows": lambda text: "\n月度导出\nExported,2026-04-01\n\n" + text,
    "footnotes": lambda text: text + "注：初步统计\n数据来源：海关\n",
    "blank rows": lambda text: text.replace("\n", "\n\n  \n,,,\n"),
    "trailing separator": lambda text: map_lines(text, "{},".format),
    "trailing separator except in the header": lambda text: map_header(
        map_lines(text, "{},".format), lambda header: header.rstrip(",")
    ),
    "reversed columns": lambda text: map_lines(text, lambda line: ",".join(line.split(",")[::-1])),
    "unknown column": lambda text: map_lines(text, '"a; b, c",{}'.format),
    "quoted cells": lambda text: map_lines(text.replace(",", '","'), '"{}"'.format),
    "spaces": lambda text: text.replace(",", " , "),
    "tabs inside cells": lambda text: text.replace(",", "\t,"),
    "upper-case header": lambda text: map_header(text, str.upper),
    "full-width characters": widen_characters,
    "full-width characters in GBK": lambda text: widen_characters(text).encode("gbk"),
}


@pytest.mark.parametrize("form", FILE_FORMS)
@pytest.mark.parametrize("import_type", CLEAN_FILES)
def test_file_form_gives_the_values_of_the_clean_file(import_type, form):
    clean_text = CLEAN_FILES[import_type]

    parsed = parse_file(FILE_FORMS[form](clean_text), import_type)

    assert list_rejections(parsed) == []
    assert list_valid_rows(parsed) == list_valid_rows(parse_file(clean_text, import_type))


def test_windows_1252_text_is_decoded():
    content = build_trade_csv({"category": "Crème brûlée"}).encode("cp1252")

    assert parse_file(content).values["category"] == ["Crème brûlée"]


def test_chinese_headers_and_values_equal_the_english_ones():
    content = (
        "申报日期,进出口标记,数据来源,票数,货值（元）,毛重(公斤),综合税,商品品类,年龄段\n"
        "20260301090500,I,通关,1,100,2,9,Toys,25～34岁\n"
    )

    assert list_valid_rows(parse_file(content)) == list_valid_rows(parse_file(build_trade_csv()))


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("18岁以下", "<18"),
        ("18至24岁", "18-24"),
        ("55岁及以上", "55+"),
        ("未知", "unknown"),
        ("30-39", "unknown"),
        ("", "unknown"),
    ],
)
def test_age_band_is_recognised_or_unknown(cell, expected):
    assert parse_file(build_trade_csv({"buyerAgeBand": cell})).values["buyerAgeBand"] == [expected]


@pytest.mark.parametrize("category", ["NA", "null", "007", "奶粉（婴儿）", "Total care"])
def test_category_stays_text(category):
    parsed = parse_file(build_trade_csv({"category": category}))

    assert parsed.list_valid_values("category") == [category]


@pytest.mark.parametrize("cell", ["007", "'007", '="007"', "\t007"])
def test_text_marker_is_removed_from_a_record_id(cell):
    assert parse_file(build_trade_csv({"recordId": cell})).values["recordId"] == ["007"]


def test_dates_and_timestamps_mix_in_one_column():
    content = build_trade_csv({"occurredAt": "2025-03-01"}, {"occurredAt": "2025-03-02T10:00:00"})

    assert parse_file(content).values["occurredAt"] == ["2025-03-01", "2025-03-02T10:00:00+08:00"]

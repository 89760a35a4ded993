"""The wording of rejections in the CSV of rejected rows."""

from tallyport.enums import Language
from tallyport.imports.parsing.rejections import Cause

ANNOTATION_HEADERS = {
    Language.ENGLISH: ("Line", "Problem", "Conflicts with (line or file)"),
    Language.CHINESE: ("行号", "未通过原因", "重复的行号或文件"),
}

ENGLISH_CAUSE_MESSAGES = {
    Cause.BLANK_VALUE: "This cell must not be empty.",
    Cause.INVALID_NUMBER: "This is not a number. Write it like 1234.56.",
    Cause.AMBIGUOUS_NUMBER: "This could be thousands or decimals. Write it like 1234 or 1.2340.",
    Cause.ROUNDED_NUMBER: "The spreadsheet dropped digits. Format the column to show them all.",
    Cause.NEGATIVE_NUMBER: "The number must be 0 or more.",
    Cause.NUMBER_TOO_LARGE: "The number has too many digits.",
    Cause.FRACTIONAL_COUNT: "The order count must be a whole number.",
    Cause.CURRENCY_MISMATCH: "The amount is not in the zone's currency.",
    Cause.INVALID_DATE: "This is not a date. Write it like 2026-03-01 or 2026-03-01 09:05.",
    Cause.INVALID_MONTH: "This is not a month. Write it like 2026-03.",
    Cause.YEAR_NOT_FIRST: "Day and month could be confused. Put the year first: 2026-03-01.",
    Cause.YEAR_OUT_OF_RANGE: "The year is too far in the past or the future.",
    Cause.NONEXISTENT_TIME: "The zone's clocks skipped this time for daylight saving.",
    Cause.UNKNOWN_VALUE: "This value is not recognised. The template shows the accepted ones.",
    Cause.TEXT_TOO_LONG: "The text is too long.",
    Cause.INVALID_TEXT: "The text has unreadable characters. Check the file's encoding.",
    Cause.TOTAL_ROW: "A total row would count the other rows twice.",
    Cause.EXTRA_CELLS: "The row has more cells than the header. Correct it in the original file.",
    Cause.DUPLICATE_ROW: (
        "Another row has the same time, direction, source and category."
        " If they are separate sales, give each its own recordId."
    ),
    Cause.DUPLICATE_RECORD_ID: "This source already has a record with this recordId.",
    Cause.DUPLICATE_MONTH: "This month already has a figure.",
    Cause.SOURCE_MISMATCH: "The key that sent this record belongs to another source.",
}

CHINESE_CAUSE_MESSAGES = {
    Cause.BLANK_VALUE: "不能为空。",
    Cause.INVALID_NUMBER: "不是有效数字，请写成 1234.56 的形式。",
    Cause.AMBIGUOUS_NUMBER: "无法判断是千位分隔符还是小数点，请写成 1234 或 1.2340 的形式。",
    Cause.ROUNDED_NUMBER: "表格软件省略了部分位数，请将该列设为显示全部位数。",
    Cause.NEGATIVE_NUMBER: "不能小于 0。",
    Cause.NUMBER_TOO_LARGE: "数字位数过多。",
    Cause.FRACTIONAL_COUNT: "单量必须是整数。",
    Cause.CURRENCY_MISMATCH: "币种与园区币种不一致。",
    Cause.INVALID_DATE: "不是有效日期，请写成 2026-03-01 或 2026-03-01 09:05 的形式。",
    Cause.INVALID_MONTH: "不是有效月份，请写成 2026-03 的形式。",
    Cause.YEAR_NOT_FIRST: "无法区分月和日，请将年份写在最前，如 2026-03-01。",
    Cause.YEAR_OUT_OF_RANGE: "年份过早或过晚。",
    Cause.NONEXISTENT_TIME: "园区所在时区因夏令时跳过了该时刻。",
    Cause.UNKNOWN_VALUE: "无法识别该值，可用的值见模板。",
    Cause.TEXT_TOO_LONG: "文字过长。",
    Cause.INVALID_TEXT: "含有无法识别的字符，请检查文件编码。",
    Cause.TOTAL_ROW: "合计行会造成重复统计。",
    Cause.EXTRA_CELLS: "该行的单元格多于表头，请在原文件中更正。",
    Cause.DUPLICATE_ROW: (
        "与另一行的时间、进出口类型、数据来源和品类相同。"
        "如为不同交易，请分别填写记录编号（recordId）。"
    ),
    Cause.DUPLICATE_RECORD_ID: "该数据来源已有相同记录编号（recordId）的记录。",
    Cause.DUPLICATE_MONTH: "该月份已有数据。",
    Cause.SOURCE_MISMATCH: "发送该记录的密钥属于其他数据来源。",
}

CAUSE_MESSAGES = {
    Language.ENGLISH: ENGLISH_CAUSE_MESSAGES,
    Language.CHINESE: CHINESE_CAUSE_MESSAGES,
}

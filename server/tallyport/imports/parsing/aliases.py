"""Other spellings of headers and values. Case, spacing, width and punctuation are ignored."""

import re

from tallyport.enums import AgeBand, Direction, Scope, Source
from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.text import index_keywords

# The first alias is the header in Chinese templates and exports.
HEADER_ALIASES = {
    Column.OCCURRED_AT: ("时间", "日期", "申报日期", "放行时间", "下单时间", "发生时间", "date"),
    Column.MONTH: ("月份", "时间", "日期", "数据年月", "年月", "date", "observation date"),
    Column.SCOPE: ("范围", "数据范围", "统计范围"),
    Column.DIRECTION: ("进出口类型", "进出口标记", "进出口方向", "方向"),
    Column.SOURCE: ("数据来源", "来源"),
    Column.ORDER_COUNT: ("单量", "订单数", "订单量", "票数", "orders"),
    Column.GOODS_VALUE: ("货值", "销售额"),
    Column.FREIGHT_KG: ("货运量", "毛重", "重量", "freight volume"),
    Column.TAX_PAID: ("税款", "税额", "综合税", "已缴税款"),
    Column.CATEGORY: ("品类", "商品品类", "商品类别"),
    Column.BUYER_AGE_BAND: ("年龄段", "age band"),
    Column.RECORD_ID: ("记录编号", "记录ID"),
    Column.SERIES_CODE: ("指标代码", "序列代码"),
    Column.VALUE: ("数值", "指标值"),
    Column.LABEL: ("指标名称", "名称"),
    Column.PROVIDER: ("发布机构", "数据来源", "来源"),
}

DIRECTION_KEYWORDS = index_keywords(
    {Direction.IMPORT: ("进口", "I", "imports"), Direction.EXPORT: ("出口", "E", "exports")}
)
SOURCE_KEYWORDS = index_keywords(
    {Source.CUSTOMS: ("海关", "通关"), Source.WAREHOUSE: ("仓储", "仓库"), Source.MALL: ("商城",)}
)
SCOPE_KEYWORDS = index_keywords(
    {
        Scope.MACRO: ("宏观", "宏观数据", "全国"),
        Scope.ZONE: ("园区", "本区", "综保区", "综合保税区"),
        Scope.NEW_RETAIL: ("新零售", "跨境新零售"),
    }
)
AGE_BAND_KEYWORDS = index_keywords(
    {
        AgeBand.UNDER_18: ("18以下", "未满18", "under 18", "0-17"),
        AgeBand.FROM_18_TO_24: (),
        AgeBand.FROM_25_TO_34: (),
        AgeBand.FROM_35_TO_44: (),
        AgeBand.FROM_45_TO_54: (),
        AgeBand.FROM_55: ("55及以上", "55以上", "≥55", ">=55", "55 and over"),
    }
)
AGE_BAND_FILLER_PATTERN = re.compile(r"周?岁|至|到|to|years")

TOTAL_LABEL_PATTERN = re.compile(
    r"((grand|sub)?[ -]?totals?|sum|\D{0,50}([合总小]\s*计|汇\s*总))[:：]?", re.IGNORECASE
)
MISSING_VALUE_MARKERS = {"", ".", "..", "...", "…", "-", "--", "—", "na", "n/a", "#n/a", "nan"}

"""Example rows of each import type, in the order of `TableSchema.columns`."""

from tallyport.enums import Language
from tallyport.models.imports import ImportType

TEMPLATE_ROWS = {
    (ImportType.TRADE, Language.ENGLISH): (
        "2026-03-01 09:05,import,customs,3,612.40,4.2,55.73,Mother and baby,25-34,C-0001",
        "2026-03-01 10:30,export,warehouse,1,88.00,0.6,0,Clothing,unknown,W-0001",
        "2026-03-02,import,mall,2,399.00,1.1,36.31,Beauty,18-24,M-0001",
    ),
    (ImportType.TRADE, Language.CHINESE): (
        "2026-03-01 09:05,进口,海关,3,612.40,4.2,55.73,母婴用品,25-34岁,C-0001",
        "2026-03-01 10:30,出口,仓储,1,88.00,0.6,0,服装鞋包,未知,W-0001",
        "2026-03-02,进口,商城,2,399.00,1.1,36.31,美妆个护,18-24岁,M-0001",
    ),
    (ImportType.CATEGORY_SALES, Language.ENGLISH): (
        "2026-03-01,import,120,24860.50,96.5,2262.31,Mother and baby,25-34,",
        "2026-03-01,import,85,17320.00,21.4,1576.12,Beauty,18-24,",
    ),
    (ImportType.CATEGORY_SALES, Language.CHINESE): (
        "2026-03-01,进口,120,24860.50,96.5,2262.31,母婴用品,25-34岁,",
        "2026-03-01,进口,85,17320.00,21.4,1576.12,美妆个护,18-24岁,",
    ),
    (ImportType.MACRO, Language.ENGLISH): (
        "2026-01,zone,import,820000,164000000.00,910000,14920000.00",
        "2026-01,newRetail,import,96000,19200000.00,,",
        "2026-01,macro,export,,98000000000.00,,",
    ),
    (ImportType.MACRO, Language.CHINESE): (
        "2026-01,园区,进口,820000,164000000.00,910000,14920000.00",
        "2026-01,新零售,进口,96000,19200000.00,,",
        "2026-01,宏观,出口,,98000000000.00,,",
    ),
    (ImportType.EXTERNAL_SERIES, Language.ENGLISH): (
        "MALL_VISITS,2026-01,48200,Mall visits,Mall operator",
        "MALL_VISITS,2026-02,39650,Mall visits,Mall operator",
    ),
    (ImportType.EXTERNAL_SERIES, Language.CHINESE): (
        "MALL_VISITS,2026-01,48200,商城访问量,商城运营方",
        "MALL_VISITS,2026-02,39650,商城访问量,商城运营方",
    ),
}

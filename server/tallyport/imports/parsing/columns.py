"""The columns of each import type."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from tallyport.enums import AgeBand, Direction, Source
from tallyport.models.imports import ImportType


class Column(StrEnum):
    """The known columns, in the order in which they are shown and exported."""

    SERIES_CODE = "seriesCode"
    OCCURRED_AT = "occurredAt"
    MONTH = "month"
    SCOPE = "scope"
    DIRECTION = "direction"
    SOURCE = "source"
    ORDER_COUNT = "orderCount"
    GOODS_VALUE = "goodsValue"
    FREIGHT_KG = "freightKg"
    TAX_PAID = "taxPaid"
    CATEGORY = "category"
    BUYER_AGE_BAND = "buyerAgeBand"
    RECORD_ID = "recordId"
    VALUE = "value"
    LABEL = "label"
    PROVIDER = "provider"

    @property
    def field_name(self) -> str:
        """The column's name in the record tables."""
        return self.name.lower()


METRIC_COLUMNS = (Column.ORDER_COUNT, Column.GOODS_VALUE, Column.FREIGHT_KG, Column.TAX_PAID)
NUMBER_COLUMNS = (*METRIC_COLUMNS, Column.VALUE)


@dataclass(frozen=True)
class TableSchema:
    required_columns: tuple[Column, ...]
    optional_columns: tuple[Column, ...]
    defaults: Mapping[Column, str | None]
    """The value of an absent column or a blank cell. Any other blank cell is rejected."""

    @property
    def columns(self) -> list[Column]:
        accepted_columns = self.required_columns + self.optional_columns
        return [column for column in Column if column in accepted_columns]


TABLE_SCHEMAS = {
    ImportType.TRADE: TableSchema(
        required_columns=(
            Column.OCCURRED_AT,
            Column.DIRECTION,
            Column.SOURCE,
            *METRIC_COLUMNS,
            Column.CATEGORY,
            Column.BUYER_AGE_BAND,
        ),
        optional_columns=(Column.RECORD_ID,),
        defaults={Column.BUYER_AGE_BAND: AgeBand.UNKNOWN, Column.RECORD_ID: None},
    ),
    ImportType.CATEGORY_SALES: TableSchema(
        required_columns=(
            Column.OCCURRED_AT,
            Column.CATEGORY,
            Column.ORDER_COUNT,
            Column.GOODS_VALUE,
        ),
        optional_columns=(
            Column.BUYER_AGE_BAND,
            Column.DIRECTION,
            Column.FREIGHT_KG,
            Column.TAX_PAID,
            Column.RECORD_ID,
        ),
        defaults={
            Column.SOURCE: Source.MALL,
            Column.BUYER_AGE_BAND: AgeBand.UNKNOWN,
            Column.DIRECTION: Direction.IMPORT,
            Column.FREIGHT_KG: "0",
            Column.TAX_PAID: "0",
            Column.RECORD_ID: None,
        },
    ),
    ImportType.MACRO: TableSchema(
        required_columns=(Column.MONTH, Column.SCOPE, Column.DIRECTION, Column.GOODS_VALUE),
        optional_columns=(Column.ORDER_COUNT, Column.FREIGHT_KG, Column.TAX_PAID),
        defaults={Column.ORDER_COUNT: None, Column.FREIGHT_KG: None, Column.TAX_PAID: None},
    ),
    ImportType.EXTERNAL_SERIES: TableSchema(
        required_columns=(Column.SERIES_CODE, Column.MONTH, Column.VALUE),
        optional_columns=(Column.LABEL, Column.PROVIDER),
        defaults={Column.LABEL: "", Column.PROVIDER: ""},
    ),
}

"""Request and response types that the analytics routes and reports share."""

from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Self, TypedDict

from pydantic import Field

from tallyport.analytics.arithmetic import round_value
from tallyport.analytics.comparisons import Comparison
from tallyport.analytics.periods import MAX_DATE, MIN_DATE
from tallyport.analytics.series import Total
from tallyport.enums import Direction, Metric
from tallyport.schemas import ApiModel, DecimalString

InputDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]


class DirectionFilter(StrEnum):
    IMPORT = "import"
    EXPORT = "export"
    BOTH = "both"

    def to_direction(self) -> Direction | None:
        return None if self == DirectionFilter.BOTH else Direction(self)


class DateRangeResponse(ApiModel):
    start_date: date
    end_date: date


class DirectionValues(ApiModel):
    value: DecimalString | None
    import_value: DecimalString | None
    export_value: DecimalString | None


class RoundedTotal(TypedDict):
    """The keyword arguments of `DirectionValues` and its subclasses."""

    value: Decimal | None
    import_value: Decimal | None
    export_value: Decimal | None


def round_total(total: Total, metric: Metric) -> RoundedTotal:
    return {
        "value": round_value(total.value, metric),
        "import_value": round_value(total.import_value, metric),
        "export_value": round_value(total.export_value, metric),
    }


class ComparisonResponse(ApiModel):
    current_range: DateRangeResponse
    earlier_range: DateRangeResponse
    current_value: DecimalString | None
    earlier_value: DecimalString | None
    change_percent: DecimalString | None

    @classmethod
    def from_comparison(cls, comparison: Comparison | None, metric: Metric) -> Self | None:
        if comparison is None:
            return None
        return cls(
            current_range=DateRangeResponse.model_validate(comparison.current_range),
            earlier_range=DateRangeResponse.model_validate(comparison.earlier_range),
            current_value=round_value(comparison.current.value, metric),
            earlier_value=round_value(comparison.earlier.value, metric),
            change_percent=comparison.change_percent,
        )

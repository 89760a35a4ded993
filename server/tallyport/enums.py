"""Enumerations that several features share."""

from enum import StrEnum


class Role(StrEnum):
    STEWARD = "steward"
    OPERATOR = "operator"
    ENTERPRISE = "enterprise"
    GOVERNMENT = "government"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Direction(StrEnum):
    IMPORT = "import"
    EXPORT = "export"


class Source(StrEnum):
    CUSTOMS = "customs"
    WAREHOUSE = "warehouse"
    MALL = "mall"


class AgeBand(StrEnum):
    UNDER_18 = "<18"
    FROM_18_TO_24 = "18-24"
    FROM_25_TO_34 = "25-34"
    FROM_35_TO_44 = "35-44"
    FROM_45_TO_54 = "45-54"
    FROM_55 = "55+"
    UNKNOWN = "unknown"


class Scope(StrEnum):
    MACRO = "macro"
    ZONE = "zone"
    NEW_RETAIL = "newRetail"


class Metric(StrEnum):
    GOODS_VALUE = "goodsValue"
    ORDER_COUNT = "orderCount"
    FREIGHT_KG = "freightKg"
    TAX_PAID = "taxPaid"

    @property
    def column_name(self) -> str:
        """The metric's column in the record and aggregate tables."""
        return self.name.lower()


class Language(StrEnum):
    ENGLISH = "en"
    CHINESE = "zh"

    @classmethod
    def _missing_(cls, value: object) -> "Language | None":
        """Accept a language tag with a region or script, such as zh-CN."""
        return next((member for member in cls if str(value).startswith(f"{member}-")), None)


class SeriesKind(StrEnum):
    """Origin of an external series, in the order in which a forecast prefers them."""

    IMPORTED = "imported"
    ECONOMIC = "economic"
    CALENDAR = "calendar"


class DropReason(StrEnum):
    MISSING_VALUES = "missingValues"
    NO_VARIATION = "noVariation"
    SERIES_LIMIT = "seriesLimit"
    CONSTANT_HISTORY = "constantHistory"


class EstimatorName(StrEnum):
    GAUSSIAN_PROCESS = "gaussianProcess"
    EXPONENTIAL_SMOOTHING = "exponentialSmoothing"
    NEURAL_NETWORK = "neuralNetwork"
    GRADIENT_BOOSTING = "gradientBoosting"
    CONSTANT = "constant"

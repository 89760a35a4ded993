"""Column types that several tables share."""

from enum import StrEnum

from sqlalchemy import Enum

MAX_ENUM_VALUE_LENGTH = 32


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a VARCHAR type that stores the values of `enum_class`, as the API spells them."""
    return Enum(
        enum_class,
        native_enum=False,
        length=MAX_ENUM_VALUE_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )

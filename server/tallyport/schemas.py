"""Base classes and field types of request and response bodies."""

from decimal import Decimal
from typing import Annotated, Generic, Self, TypeVar

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    model_validator,
)
from pydantic.alias_generators import to_camel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_PAGE_OFFSET = 1_000_000

ItemT = TypeVar("ItemT")

InputText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
"""Trimmed text without NUL, which PostgreSQL cannot store. Each field adds its `max_length`."""

DecimalString = Annotated[
    Decimal, PlainSerializer(lambda value: f"{value:f}", return_type=str, when_used="json")
]
"""An exact decimal, serialized as a string without an exponent."""


class ApiModel(BaseModel):
    """A body with snake_case attributes and camelCase JSON names."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class InputModel(ApiModel):
    """A body or query in which a null or empty field is the same as an omitted one."""

    @model_validator(mode="before")
    @classmethod
    def drop_empty_fields(cls, data: object) -> object:
        if not isinstance(data, dict):
            return data
        return {name: value for name, value in data.items() if value not in (None, "")}


class PageParameters(InputModel):
    offset: int = Field(default=0, ge=0, le=MAX_PAGE_OFFSET)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    total_count: int
    next_offset: int | None

    @classmethod
    def from_items(cls, items: list[ItemT], *, total_count: int, page: PageParameters) -> Self:
        end_offset = page.offset + page.limit
        next_offset = end_offset if end_offset < total_count else None
        return cls(items=items, total_count=total_count, next_offset=next_offset)

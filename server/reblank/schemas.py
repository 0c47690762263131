"""The base class and the field types of request and response bodies."""

import re
from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, PlainSerializer
from pydantic.alias_generators import to_camel

TIMESTAMP_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,3})?Z")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        allow_inf_nan=False,
    )


def check_timestamp_format(value: object) -> object:
    """Reject the numbers and local times that pydantic would accept as a datetime."""
    if isinstance(value, datetime) or (
        isinstance(value, str) and TIMESTAMP_PATTERN.fullmatch(value)
    ):
        return value
    raise ValueError("expected a UTC timestamp such as 2026-01-31T08:30:00.000Z")


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    datetime,
    BeforeValidator(check_timestamp_format),
    PlainSerializer(format_timestamp, when_used="json"),
]


class Language(StrEnum):
    ENGLISH = "en"
    CHINESE = "zh"


class Subject(StrEnum):
    CHINESE = "chinese"
    MATH = "math"
    ENGLISH = "english"
    PHYSICS = "physics"
    CHEMISTRY = "chemistry"
    BIOLOGY = "biology"
    HISTORY = "history"
    GEOGRAPHY = "geography"
    POLITICS = "politics"
    OTHER = "other"


class Rectangle(ApiModel):
    """A rectangle in fractions of the image's width and height."""

    x: float
    y: float
    width: float
    height: float

"""Base classes and field types shared by request and response schemas."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel


class RequestModel(BaseModel):
    """Unknown fields are ignored, so a body cannot set `orgId`, `number` or `createdBy`."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain a NUL character")
    return text


def constrain_text(min_length: int, max_length: int) -> StringConstraints:
    """Lengths count Unicode code points, after trimming."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


# PostgreSQL cannot store NUL. Use as `Annotated[str, constrain_text(1, 80), NoNul]`.
NoNul = AfterValidator(reject_nul)
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

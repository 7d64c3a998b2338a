import re

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL stores neither NUL nor unpaired surrogates, both of which JSON can carry.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    """Base of every request, response and event. Its JSON field names are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        use_attribute_docstrings=True,
        hide_input_in_errors=True,
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_characters(cls, value: object) -> object:
        if isinstance(value, str) and UNSTORABLE_CHARACTER_PATTERN.search(value):
            raise ValueError("contains NUL or an unpaired surrogate")
        return value

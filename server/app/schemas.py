from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_EPOCH_MS = 32_503_680_000_000  # 3000-01-01
UUID_PATTERN = r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
ENTRY_ID_PATTERN = r"(zh|en)[0-9]{5}"

Language = Literal["zh", "en"]
EpochMs = Annotated[int, Field(ge=0, le=MAX_EPOCH_MS)]
RecordId = Annotated[str, StringConstraints(pattern=f"^{UUID_PATTERN}$")]
EntryId = Annotated[str, StringConstraints(pattern=f"^{ENTRY_ID_PATTERN}$")]
CardId = Annotated[str, StringConstraints(pattern=f"^({ENTRY_ID_PATTERN}|{UUID_PATTERN})$")]
# PostgreSQL cannot store NUL. Applying a pattern also rejects lone surrogates.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
NonBlankText = Annotated[str, StringConstraints(pattern=r"^\s*[^\s\x00][^\x00]*$")]


class ApiModel(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class EmptyResponse(ApiModel):
    pass

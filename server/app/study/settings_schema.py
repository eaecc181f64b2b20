from datetime import date
from typing import Annotated, Any, Literal, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    Field,
    StringConstraints,
    TypeAdapter,
    model_validator,
)

from app.schemas import Language, NonBlankText
from app.sync.base import SyncedRecord

Level = Annotated[int, Field(ge=1, le=6)]
IsoDate = Annotated[
    str, StringConstraints(pattern=r"^\d{4}-\d{2}-\d{2}$"), AfterValidator(date.fromisoformat)
]


class Exam(BaseModel, extra="forbid"):
    date: IsoDate
    level: Level


SETTING_TYPES: dict[str, Any] = {
    "targets": Annotated[list[Language], Field(min_length=1, max_length=2)],
    "zhLevel": Level,
    "enLevel": Literal["A1", "A2", "B1", "B2", "C1", "C2"],
    "hskSyllabus": Literal["hskV3", "hskV2"],
    "dailyGoal": Annotated[int, Field(ge=5, le=50)],
    "newCardsPaused": bool,
    "zhExam": Exam | None,
    "enExam": Exam | None,
    "reminderTime": Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")],
    "notificationsEnabled": bool,
    "timezone": Annotated[NonBlankText, Field(max_length=64)],
    "theme": Literal["system", "light", "dark"],
}
SETTING_ADAPTERS = {key: TypeAdapter(value_type) for key, value_type in SETTING_TYPES.items()}


class SettingRecord(SyncedRecord):
    """One setting. `id` is the setting's key."""

    value: Any

    @model_validator(mode="after")
    def validate_value(self) -> Self:
        if self.id not in SETTING_ADAPTERS:
            raise ValueError(f"id must be one of {list(SETTING_ADAPTERS)}")
        SETTING_ADAPTERS[self.id].validate_python(self.value, strict=True)
        return self

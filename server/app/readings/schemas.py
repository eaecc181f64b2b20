from typing import Self

from pydantic import model_validator

from app.schemas import ApiModel, Language, Text
from app.words.schemas import HEADWORD_ADAPTERS


class ReadingQuery(ApiModel):
    lang: Language
    headword: Text

    @model_validator(mode="after")
    def validate_headword(self) -> Self:
        HEADWORD_ADAPTERS[self.lang].validate_python(self.headword)
        return self


class ReadingResponse(ApiModel):
    reading: str | None

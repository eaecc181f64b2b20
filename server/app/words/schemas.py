from typing import Annotated, Self

from pydantic import Field, StringConstraints, TypeAdapter, model_validator

from app.schemas import ApiModel, EntryId, EpochMs, Language, NonBlankText, RecordId, Text
from app.sync.base import SyncedRecord

Meaning = Annotated[NonBlankText, Field(max_length=500)]
ChineseHeadword = Annotated[str, StringConstraints(pattern=r"^\p{Script=Han}{1,8}$")]
EnglishHeadword = Annotated[
    str,
    StringConstraints(max_length=40, pattern=r"^['-]*\p{Script=Latin}[\p{Script=Latin} '-]*$"),
]
HEADWORD_ADAPTERS: dict[Language, TypeAdapter[str]] = {
    "zh": TypeAdapter(ChineseHeadword),
    "en": TypeAdapter(EnglishHeadword),
}


def get_card_id(word_id: str | None, entry_id: str | None) -> str:
    card_id = word_id or entry_id
    if card_id is None or (word_id and entry_id):
        raise ValueError("exactly one of wordId and entryId must be set")
    return card_id


class WordExample(ApiModel):
    text: Annotated[NonBlankText, Field(max_length=300)]
    mn: Annotated[Text, Field(max_length=300)]


class HeadwordFields(ApiModel):
    lang: Language
    headword: Text

    @model_validator(mode="after")
    def validate_headword(self) -> Self:
        HEADWORD_ADAPTERS[self.lang].validate_python(self.headword)
        return self


class WordRecord(HeadwordFields, SyncedRecord):
    id: RecordId
    reading: Annotated[Text, Field(max_length=100)]
    meaning_mn: Meaning
    examples: Annotated[list[WordExample], Field(max_length=3)]
    source_entry_id: EntryId | None
    created_at: EpochMs


class GroupRecord(SyncedRecord):
    id: RecordId
    name: Annotated[NonBlankText, Field(max_length=40)]
    lang: Language
    created_at: EpochMs


class GroupWordRecord(SyncedRecord):
    group_id: RecordId
    word_id: RecordId | None
    entry_id: EntryId | None
    created_at: EpochMs

    @model_validator(mode="after")
    def validate_id(self) -> Self:
        expected_id = f"{self.group_id}:{get_card_id(self.word_id, self.entry_id)}"
        if self.id != expected_id:
            raise ValueError(f"id must be {expected_id}")
        return self

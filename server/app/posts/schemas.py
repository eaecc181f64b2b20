from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints, model_validator

from app.schemas import ApiModel, CardId, Language, RecordId, Text
from app.words.schemas import WordExample

MAX_POST_LENGTH = 500

ReportReason = Literal["spam", "harassment", "inappropriate", "other"]


class AttachedWord(ApiModel):
    entry_id: str | None = Field(default=None, description="Null for the author's own word.")
    lang: Language
    headword: str
    reading: str
    meaning_mn: str
    examples: list[WordExample] = Field(default_factory=list)


class AttachedResult(ApiModel):
    game: str
    score: int
    correct: int
    total: int
    xp: int


class PostCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="A retry with the same id posts once.")
    text: Annotated[Text, StringConstraints(strip_whitespace=True, max_length=MAX_POST_LENGTH)]
    attached_word_id: CardId | None = None
    attached_result_id: RecordId | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if self.attached_word_id and self.attached_result_id:
            raise ValueError("at most one of attachedWordId and attachedResultId may be set")
        if not (self.text or self.attached_word_id or self.attached_result_id):
            raise ValueError("text must not be blank in a post without an attachment")
        return self


class CreatedPost(ApiModel):
    id: UUID


class ReportCreate(ApiModel):
    reason: ReportReason


class FeedPost(ApiModel):
    id: UUID
    user_id: UUID
    username: str
    text: str
    attached_word: AttachedWord | None
    attached_result: AttachedResult | None
    likes: int
    is_liked: bool
    is_reported: bool
    hidden: bool = Field(description="Only its author sees a hidden post.")
    created_at: datetime


class FeedPage(ApiModel):
    posts: list[FeedPost]
    next_cursor: int | None

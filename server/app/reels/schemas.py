from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.schemas import ApiModel, Language, NonBlankText, Text

MAX_TITLE_LENGTH = 60
MAX_BODY_LENGTH = 1000

ReelTag = Literal["tip", "culture", "grammar"]
RemainingCount = Annotated[
    int | None, Field(description="Reels that a free user can still open today; null for premium.")
]


class ReelText(ApiModel):
    """The fields that an author writes."""

    title: Annotated[NonBlankText, Field(max_length=MAX_TITLE_LENGTH)]
    body: Annotated[Text, Field(max_length=MAX_BODY_LENGTH)]
    tag: ReelTag
    lang: Language


class ReelContent(ApiModel):
    body: str = Field(description="Markdown.")
    video_url: str | None = Field(description="Relative to the API's address.")


class ReelLikeState(ApiModel):
    likes: int
    is_liked: bool


class FeedReel(ReelLikeState):
    id: UUID
    title: str
    tag: ReelTag
    lang: Language
    published_at: datetime
    content: ReelContent | None = Field(description="Null until a free user views the reel today.")


class ReelQuery(ApiModel):
    lang: Language | None = None
    tag: ReelTag | None = None
    cursor: Annotated[Text, Field(max_length=300)] | None = None


class ReelPage(ApiModel):
    reels: list[FeedReel]
    next_cursor: str | None
    remaining_count: RemainingCount


class ReelViewResult(ApiModel):
    content: ReelContent
    remaining_count: RemainingCount


class ReelLikeUpdate(ApiModel):
    is_liked: bool

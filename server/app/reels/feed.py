"""Orders the feed: unseen reels from the newest, then seen ones from the least recently viewed."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field, ValidationError
from sqlmodel import Session, and_, col, func, or_, select, tuple_
from sqlmodel.sql.expression import Select

from app.clock import get_current_time
from app.errors import ApiError
from app.reels.allowance import get_allowance
from app.reels.models import Reel, ReelLike, ReelView
from app.reels.schemas import FeedReel, ReelPage, ReelQuery
from app.reels.service import build_content
from app.settings import Settings
from app.users.models import User

PAGE_REEL_COUNT = 20
MIN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(3000, 1, 1, tzinfo=UTC)
LAST_VIEW_TIME = func.coalesce(col(ReelView.viewed_at), MIN_TIME)

CursorTime = Annotated[AwareDatetime, Field(ge=MIN_TIME, le=MAX_TIME)]


class FeedCursor(BaseModel):
    """The time of the first page, and the sort key of the last reel sent."""

    started_at: CursorTime
    viewed_at: CursorTime
    published_at: CursorTime
    reel_id: UUID


def parse_cursor(cursor: str) -> FeedCursor:
    try:
        return FeedCursor.model_validate_json(cursor)
    except ValidationError:
        raise ApiError(422, "invalid_request", "cursor must be a page's nextCursor") from None


def build_feed_statement(
    user_id: UUID, query: ReelQuery, started_at: datetime, cursor: FeedCursor | None
) -> Select[Reel, datetime, bool]:
    is_liked = select(ReelLike).where(ReelLike.user_id == user_id, ReelLike.reel_id == Reel.id)
    statement = (
        select(Reel, LAST_VIEW_TIME, is_liked.exists())
        .outerjoin(ReelView, and_(ReelView.user_id == user_id, ReelView.reel_id == Reel.id))
        # A view moves its reel to the end of the order, where a later page would repeat it.
        .where(col(Reel.published_at) <= started_at, started_at >= LAST_VIEW_TIME)
    )
    if query.lang:
        statement = statement.where(Reel.lang == query.lang)
    if query.tag:
        statement = statement.where(Reel.tag == query.tag)
    if cursor:
        is_older = tuple_(Reel.published_at, Reel.id) < (cursor.published_at, cursor.reel_id)
        statement = statement.where(
            cursor.viewed_at <= LAST_VIEW_TIME, or_(cursor.viewed_at < LAST_VIEW_TIME, is_older)
        )
    return statement


def get_feed_page(session: Session, settings: Settings, user: User, query: ReelQuery) -> ReelPage:
    cursor = parse_cursor(query.cursor) if query.cursor else None
    now = get_current_time()
    # The client sends the cursor, and a future `started_at` would select scheduled reels.
    started_at = min(cursor.started_at, now) if cursor else now
    allowance = get_allowance(session, user)
    is_at_limit = allowance.remaining_count == 0

    statement = build_feed_statement(user.id, query, started_at, cursor)
    if is_at_limit:
        # Today's reels are the only ones that can be opened, so they lead a single page.
        statement = statement.order_by(col(Reel.id).not_in(allowance.viewed_reel_ids))
    statement = statement.order_by(
        LAST_VIEW_TIME, col(Reel.published_at).desc(), col(Reel.id).desc()
    )
    rows = session.exec(statement.limit(PAGE_REEL_COUNT + 1)).all()

    reels = [
        FeedReel(
            **reel.model_dump(),
            is_liked=is_liked,
            content=(
                build_content(settings, reel, user.id) if allowance.is_unlocked(reel.id) else None
            ),
        )
        for reel, _, is_liked in rows[:PAGE_REEL_COUNT]
    ]
    next_cursor = None
    if len(rows) > PAGE_REEL_COUNT and not is_at_limit:
        _, viewed_at, _ = rows[PAGE_REEL_COUNT - 1]
        next_cursor = FeedCursor(
            started_at=started_at,
            viewed_at=viewed_at,
            published_at=reels[-1].published_at,
            reel_id=reels[-1].id,
        ).model_dump_json()
    return ReelPage(reels=reels, next_cursor=next_cursor, remaining_count=allowance.remaining_count)

"""The editor's actions. The caller checks the editor role; each write commits."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import union
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, exists, func, select

from app.database import acquire_advisory_lock
from app.errors import ApiError
from app.posts.feed import commit_feed_change
from app.posts.models import BlockedWord, Post, PostingSuspension, PostReport
from app.posts.schemas import ReportReason
from app.posts.word_matching import normalize_text
from app.users.models import User

MAX_LISTED_POST_COUNT = 100
MAX_BLOCKED_WORD_COUNT = 2000
MAX_BLOCKED_WORD_LENGTH = 50


@dataclass(frozen=True)
class ReportedPost:
    post: Post
    username: str | None
    reason_counts: Counter[ReportReason]
    is_author_suspended: bool


def list_reported_posts(session: Session) -> list[ReportedPost]:
    """List the posts that await review: hidden ones first, then the oldest."""
    # A hidden post has no reports left if its reporters deleted their accounts.
    post_ids = union(select(PostReport.post_id), select(Post.id).where(col(Post.hidden)))
    reasons = select(func.array_agg(PostReport.reason)).where(PostReport.post_id == Post.id)
    is_suspended = exists().where(col(PostingSuspension.user_id) == Post.user_id)
    rows = session.exec(
        select(Post, col(User.username), reasons.scalar_subquery(), is_suspended)
        .join(User, col(User.id) == Post.user_id)
        .where(col(Post.id).in_(post_ids))
        .order_by(col(Post.hidden).desc(), col(Post.sequence))
        .limit(MAX_LISTED_POST_COUNT)
    )
    return [
        ReportedPost(post, username, Counter(post_reasons), is_author_suspended)
        for post, username, post_reasons, is_author_suspended in rows
    ]


def restore_post(session: Session, post_id: UUID) -> None:
    """Show the post again and clear its reports. Does nothing if the post was deleted."""
    if post := session.get(Post, post_id, with_for_update=True, populate_existing=True):
        post.hidden = False
        session.exec(delete(PostReport).where(col(PostReport.post_id) == post_id))
        commit_feed_change(session, post.user_id)


def remove_post(session: Session, post_id: UUID) -> None:
    if post := session.get(Post, post_id, with_for_update=True):
        session.delete(post)
        commit_feed_change(session, post.user_id)


def suspend_posting(session: Session, user_id: UUID) -> None:
    """Refuse the user's new posts. Does nothing if the account was deleted."""
    user_ids = select(User.id).where(User.id == user_id)
    session.exec(
        insert(PostingSuspension).from_select(["user_id"], user_ids).on_conflict_do_nothing()
    )
    session.commit()


def unsuspend_posting(session: Session, user_id: UUID) -> None:
    session.exec(delete(PostingSuspension).where(col(PostingSuspension.user_id) == user_id))
    session.commit()


def list_suspended_users(session: Session) -> list[User]:
    return list(session.exec(select(User).join(PostingSuspension).order_by(col(User.username))))


def list_blocked_words(session: Session) -> list[str]:
    return list(session.exec(select(BlockedWord.word).order_by(BlockedWord.word)))


def replace_blocked_words(session: Session, words: Iterable[str]) -> None:
    """Store `words` in lower case, without blanks and duplicates."""
    unique_words = {normalize_text(word) for word in words} - {""}
    if len(unique_words) > MAX_BLOCKED_WORD_COUNT:
        message = f"at most {MAX_BLOCKED_WORD_COUNT} words; got {len(unique_words)}"
        raise ApiError(422, "too_many_blocked_words", message)
    for word in unique_words:
        if len(word) > MAX_BLOCKED_WORD_LENGTH or not word.isprintable():
            message = f"at most {MAX_BLOCKED_WORD_LENGTH} printable characters; got {word!a}"
            raise ApiError(422, "invalid_blocked_word", message)
    acquire_advisory_lock(session, "blocked_words")
    session.exec(delete(BlockedWord))
    session.add_all(BlockedWord(word=word) for word in unique_words)
    session.commit()

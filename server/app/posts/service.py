from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, func, select

from app.errors import ApiError
from app.friends.service import list_friend_ids
from app.posts.attachments import copy_result, copy_word, list_authored_texts
from app.posts.feed import commit_feed_change
from app.posts.models import Post, PostingSuspension, PostLike, PostReport
from app.posts.moderation import list_blocked_words
from app.posts.schemas import PostCreate, ReportReason
from app.posts.word_matching import find_blocked_word

HIDING_REPORT_COUNT = 3


class PostNotFoundError(ApiError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__(404, "post_not_found", f"post {post_id} is not available")


def reject_blocked_words(session: Session, texts: list[str], error_code: str) -> None:
    blocked_words = list_blocked_words(session)
    for text in texts:
        if word := find_blocked_word(text, blocked_words):
            raise ApiError(422, error_code, f"{word!r} is a blocked word")


def publish_post(session: Session, user_id: UUID, body: PostCreate) -> None:
    if session.get(PostingSuspension, user_id):
        raise ApiError(403, "posting_suspended", "an editor suspended this account's posting")
    reject_blocked_words(session, [body.text], "blocked_word")
    post = Post(id=body.id, user_id=user_id, text=body.text)
    if body.attached_word_id:
        word = copy_word(session, user_id, body.attached_word_id)
        reject_blocked_words(session, list_authored_texts(word), "blocked_word_in_attachment")
        post.attached_word = word.model_dump()
    if body.attached_result_id:
        post.attached_result = copy_result(session, user_id, body.attached_result_id).model_dump()
    values = post.model_dump(exclude={"sequence"})
    session.exec(insert(Post).values(values).on_conflict_do_nothing())
    commit_feed_change(session, user_id)


def lock_visible_post(session: Session, viewer_id: UUID, post_id: UUID) -> Post:
    """Lock a post of the viewer's feed. Any other post is reported as missing."""
    post = session.get(Post, post_id, with_for_update=True)
    if post is None:
        raise PostNotFoundError(post_id)
    is_shared = not post.hidden and post.user_id in list_friend_ids(session, viewer_id)
    if post.user_id != viewer_id and not is_shared:
        raise PostNotFoundError(post_id)
    return post


def set_like(session: Session, user_id: UUID, post_id: UUID, *, is_liked: bool) -> None:
    post = lock_visible_post(session, user_id, post_id)
    like = session.get(PostLike, (post_id, user_id))
    if is_liked and like is None:
        session.add(PostLike(post_id=post_id, user_id=user_id))
    elif like and not is_liked:
        session.delete(like)
    commit_feed_change(session, post.user_id)


def add_report(session: Session, user_id: UUID, post_id: UUID, reason: ReportReason) -> None:
    post = lock_visible_post(session, user_id, post_id)
    if post.user_id == user_id:
        raise ApiError(403, "forbidden", "an author cannot report their own post")
    session.merge(PostReport(post_id=post_id, user_id=user_id, reason=reason))
    report_count = session.exec(select(func.count()).where(PostReport.post_id == post_id)).one()
    post.hidden = report_count >= HIDING_REPORT_COUNT
    commit_feed_change(session, post.user_id)


def delete_own_post(session: Session, user_id: UUID, post_id: UUID) -> None:
    post = lock_visible_post(session, user_id, post_id)
    if post.user_id != user_id:
        raise ApiError(403, "forbidden", "only its author can delete a post")
    session.delete(post)
    commit_feed_change(session, user_id)

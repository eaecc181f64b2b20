from uuid import UUID

from sqlalchemy import ARRAY, Uuid, exists, func, literal, select, true
from sqlmodel import Session

from app.database import get_table
from app.friends.service import list_friend_ids
from app.live.notifications import notify_users
from app.posts.models import Post, PostLike, PostReport
from app.posts.schemas import FeedPage, FeedPost
from app.users.models import User

PAGE_SIZE = 20

posts = get_table(Post)
likes = get_table(PostLike)
reports = get_table(PostReport)
users = get_table(User)


def commit_feed_change(session: Session, author_id: UUID) -> None:
    """Commit, and refresh each feed that shows the posts of `author_id`."""
    notify_users(session, "feed", [author_id, *list_friend_ids(session, author_id)])
    session.commit()


def get_feed_page(session: Session, viewer_id: UUID, cursor: int | None) -> FeedPage:
    author_ids = literal([viewer_id, *list_friend_ids(session, viewer_id)], ARRAY(Uuid))
    authors = func.unnest(author_ids).table_valued("id").render_derived()
    # One short index scan per author, so that the cost is independent of other users' posts.
    author_posts = (
        select(posts)
        .where(
            posts.c.user_id == authors.c.id,
            ~posts.c.hidden | (posts.c.user_id == viewer_id),
            true() if cursor is None else posts.c.sequence < cursor,
        )
        .order_by(posts.c.sequence.desc())
        .limit(PAGE_SIZE + 1)
        .lateral()
    )
    page = (
        select(author_posts)
        .select_from(authors.join(author_posts, true()))
        .order_by(author_posts.c.sequence.desc())
        .limit(PAGE_SIZE + 1)
        .subquery()
    )
    statement = select(
        page,
        select(users.c.username).where(users.c.id == page.c.user_id).label("username"),
        select(func.count()).where(likes.c.post_id == page.c.id).label("likes"),
        exists()
        .where(likes.c.post_id == page.c.id, likes.c.user_id == viewer_id)
        .label("is_liked"),
        exists()
        .where(reports.c.post_id == page.c.id, reports.c.user_id == viewer_id)
        .label("is_reported"),
    ).order_by(page.c.sequence.desc())
    rows = session.connection().execute(statement).all()
    return FeedPage(
        posts=[FeedPost.model_validate(row) for row in rows[:PAGE_SIZE]],
        next_cursor=rows[PAGE_SIZE - 1].sequence if len(rows) > PAGE_SIZE else None,
    )

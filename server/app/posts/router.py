from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentUser
from app.dependencies import SessionDep
from app.friends.dependencies import NamedUser
from app.posts.feed import get_feed_page
from app.posts.schemas import CreatedPost, FeedPage, PostCreate, ReportCreate
from app.posts.service import add_report, delete_own_post, publish_post, set_like
from app.rate_limits.service import RateLimit, enforce_rate_limit
from app.schemas import EmptyResponse

POST_LIMIT = RateLimit("post", 60, timedelta(hours=1))
LIKE_LIMIT = RateLimit("post_like", 600, timedelta(minutes=10))
REPORT_LIMIT = RateLimit("post_report", 60, timedelta(hours=1))

router = APIRouter(prefix="/posts", tags=["posts"])


@router.get("")
def list_posts(
    user: CurrentUser,
    session: SessionDep,
    cursor: Annotated[int | None, Query(ge=0, lt=2**53)] = None,
) -> FeedPage:
    return get_feed_page(session, user.id, cursor)


@router.post("")
def create_post(body: PostCreate, user: NamedUser, session: SessionDep) -> CreatedPost:
    enforce_rate_limit(session, POST_LIMIT, user.id)
    publish_post(session, user.id, body)
    return CreatedPost(id=body.id)


@router.delete("/{post_id}")
def delete_post(post_id: UUID, user: CurrentUser, session: SessionDep) -> EmptyResponse:
    delete_own_post(session, user.id, post_id)
    return EmptyResponse()


@router.put("/{post_id}/like")
def like_post(post_id: UUID, user: CurrentUser, session: SessionDep) -> EmptyResponse:
    enforce_rate_limit(session, LIKE_LIMIT, user.id)
    set_like(session, user.id, post_id, is_liked=True)
    return EmptyResponse()


@router.delete("/{post_id}/like")
def unlike_post(post_id: UUID, user: CurrentUser, session: SessionDep) -> EmptyResponse:
    enforce_rate_limit(session, LIKE_LIMIT, user.id)
    set_like(session, user.id, post_id, is_liked=False)
    return EmptyResponse()


@router.post("/{post_id}/report")
def report_post(
    post_id: UUID, body: ReportCreate, user: CurrentUser, session: SessionDep
) -> EmptyResponse:
    enforce_rate_limit(session, REPORT_LIMIT, user.id)
    add_report(session, user.id, post_id, body.reason)
    return EmptyResponse()

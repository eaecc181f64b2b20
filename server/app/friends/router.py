from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentUser
from app.dependencies import SessionDep
from app.friends import service
from app.friends.dependencies import NamedUser
from app.friends.models import ACCEPTED, PENDING
from app.friends.profiles import get_friends_overview, search_profiles
from app.friends.schemas import FriendsOverview, UserSearchResults
from app.rate_limits.service import RateLimit, enforce_rate_limit
from app.schemas import EmptyResponse, Text

SEARCH_LIMIT = RateLimit("user_search", 600, timedelta(minutes=10))
REQUEST_LIMIT = RateLimit("friend_request", 100, timedelta(hours=1))
BLOCK_LIMIT = RateLimit("user_block", 100, timedelta(days=1))

router = APIRouter(tags=["friends"])


@router.get("/friends")
def get_friends(user: CurrentUser, session: SessionDep) -> FriendsOverview:
    return get_friends_overview(session, user.id)


@router.get("/friends/search")
def search_users(
    query: Annotated[Text, Query(max_length=100)], user: CurrentUser, session: SessionDep
) -> UserSearchResults:
    enforce_rate_limit(session, SEARCH_LIMIT, user.id)
    return UserSearchResults(users=search_profiles(session, user.id, query))


@router.put("/friends/requests/{user_id}")
def send_friend_request(user_id: UUID, user: NamedUser, session: SessionDep) -> EmptyResponse:
    enforce_rate_limit(session, REQUEST_LIMIT, user.id)
    service.send_request(session, user.id, user_id)
    return EmptyResponse()


@router.delete("/friends/requests/{user_id}")
def delete_friend_request(user_id: UUID, user: CurrentUser, session: SessionDep) -> EmptyResponse:
    """Decline a received request, or cancel a sent one."""
    service.delete_friendship(session, user.id, user_id, PENDING)
    return EmptyResponse()


@router.put("/friends/{user_id}")
def accept_friend_request(user_id: UUID, user: CurrentUser, session: SessionDep) -> EmptyResponse:
    service.accept_request(session, user.id, user_id)
    return EmptyResponse()


@router.delete("/friends/{user_id}")
def remove_friend(user_id: UUID, user: CurrentUser, session: SessionDep) -> EmptyResponse:
    service.delete_friendship(session, user.id, user_id, ACCEPTED)
    return EmptyResponse()


@router.put("/blocks/{user_id}")
def block_user(user_id: UUID, user: CurrentUser, session: SessionDep) -> EmptyResponse:
    enforce_rate_limit(session, BLOCK_LIMIT, user.id)
    service.create_block(session, user.id, user_id)
    return EmptyResponse()


@router.delete("/blocks/{user_id}")
def unblock_user(user_id: UUID, user: CurrentUser, session: SessionDep) -> EmptyResponse:
    service.delete_block(session, user.id, user_id)
    return EmptyResponse()

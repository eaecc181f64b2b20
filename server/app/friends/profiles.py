"""Reads what one user may see of others."""

import unicodedata
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, and_, col, or_, select

from app.clock import get_current_time
from app.friends.models import ACCEPTED, PENDING, Friendship, UserBlock
from app.friends.schemas import FriendsOverview, PublicProfile, Relationship, UserSummary
from app.friends.service import list_friend_ids
from app.leagues.models import RANKING_ORDER, LeagueMember
from app.leagues.rules import get_week_start
from app.study.schemas import MIN_UTC_OFFSET_HOURS
from app.users.models import User

MAX_SEARCH_RESULT_COUNT = 20
MAX_LISTED_REQUEST_COUNT = 100


def get_public_streak(user: User) -> int:
    """Return 0 once the streak has lapsed in every timezone, so that it reveals none."""
    earliest_date = (get_current_time() + timedelta(hours=MIN_UTC_OFFSET_HOURS)).date()
    is_current = user.last_study_date and (earliest_date - user.last_study_date).days <= 1
    return user.streak if is_current else 0


def list_blocked_users(session: Session, user_id: UUID) -> list[UserSummary]:
    rows = session.exec(
        select(User.id, User.username)
        .join(UserBlock, col(UserBlock.blocked_user_id) == User.id)
        .where(UserBlock.user_id == user_id)
        .order_by(col(User.username))
    )
    return [UserSummary.model_validate(row) for row in rows]


def get_relationships(
    session: Session, viewer_id: UUID, user_ids: Collection[UUID]
) -> dict[UUID, Relationship]:
    relationships: dict[UUID, Relationship] = {viewer_id: "self"}
    is_sent = and_(Friendship.user_a == viewer_id, col(Friendship.user_b).in_(user_ids))
    is_received = and_(Friendship.user_b == viewer_id, col(Friendship.user_a).in_(user_ids))
    for friendship in session.exec(select(Friendship).where(or_(is_sent, is_received))):
        is_accepted = friendship.status == ACCEPTED
        if friendship.user_a == viewer_id:
            relationships[friendship.user_b] = "friend" if is_accepted else "requestSent"
        else:
            relationships[friendship.user_a] = "friend" if is_accepted else "requestReceived"
    is_blocked = and_(UserBlock.user_id == viewer_id, col(UserBlock.blocked_user_id).in_(user_ids))
    for blocked_user_id in session.exec(select(UserBlock.blocked_user_id).where(is_blocked)):
        relationships[blocked_user_id] = "blocked"
    return relationships


def list_profiles(
    session: Session, viewer_id: UUID, user_ids: Collection[UUID]
) -> list[PublicProfile]:
    """List `user_ids` by weekly XP, except users who have no username or blocked the viewer."""
    relationships = get_relationships(session, viewer_id, user_ids)
    blocker_ids = select(UserBlock.user_id).where(UserBlock.blocked_user_id == viewer_id)
    is_current_membership = and_(
        LeagueMember.user_id == User.id,
        LeagueMember.week_start == get_week_start(get_current_time()),
    )
    rows = session.exec(
        select(User, LeagueMember.weekly_xp)
        .outerjoin(LeagueMember, is_current_membership)
        .where(col(User.id).in_(user_ids), col(User.id).not_in(blocker_ids))
        .order_by(*RANKING_ORDER, col(User.username))
    )
    return [
        PublicProfile(
            id=user.id,
            username=user.username,
            weekly_xp=weekly_xp or 0,
            streak=get_public_streak(user),
            league_tier=user.league_tier,
            relationship=relationships.get(user.id, "none"),
        )
        for user, weekly_xp in rows
        if user.username
    ]


def get_friends_overview(session: Session, user_id: UUID) -> FriendsOverview:
    is_pending = Friendship.status == PENDING
    sender_ids = (
        select(Friendship.user_a)
        .where(Friendship.user_b == user_id, is_pending)
        .order_by(col(Friendship.created_at).desc())
        .limit(MAX_LISTED_REQUEST_COUNT)
    )
    user_ids = [
        user_id,
        *list_friend_ids(session, user_id),
        *session.exec(sender_ids),
        *session.exec(select(Friendship.user_b).where(Friendship.user_a == user_id, is_pending)),
    ]
    profiles = list_profiles(session, user_id, user_ids)

    def filter_profiles(*relationships: Relationship) -> list[PublicProfile]:
        return [profile for profile in profiles if profile.relationship in relationships]

    return FriendsOverview(
        ranking=filter_profiles("self", "friend"),
        received_requests=filter_profiles("requestReceived"),
        sent_requests=filter_profiles("requestSent"),
        blocked_users=list_blocked_users(session, user_id),
    )


def search_profiles(session: Session, viewer_id: UUID, query: str) -> list[PublicProfile]:
    """List the users whose username starts with `query`, in alphabetical order."""
    prefix = unicodedata.normalize("NFKC", query).strip().removeprefix("@").lower()
    if not prefix:
        return []
    user_ids = session.exec(
        select(User.id)
        # "~" sorts after every character of a username.
        .where(col(User.username) >= prefix, col(User.username) < f"{prefix}~")
        .where(User.id != viewer_id)
        .order_by(col(User.username))
        .limit(MAX_SEARCH_RESULT_COUNT)
    ).all()
    return sorted(list_profiles(session, viewer_id, user_ids), key=lambda user: user.username)

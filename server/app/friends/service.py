"""Friend requests, friendships and blocks. Repeating a change has no further effect."""

from uuid import UUID

from sqlalchemy import union_all
from sqlmodel import Session, col, func, select, tuple_

from app.database import acquire_advisory_lock
from app.errors import ApiError
from app.friends.models import ACCEPTED, PENDING, Friendship, UserBlock
from app.live.notifications import ALL_TOPICS, notify_users
from app.users.models import User

MAX_FRIEND_COUNT = 500
MAX_SENT_REQUEST_COUNT = 100


def list_friend_ids(session: Session, user_id: UUID) -> list[UUID]:
    is_accepted = Friendship.status == ACCEPTED
    statement = union_all(
        select(Friendship.user_b).where(Friendship.user_a == user_id, is_accepted),
        select(Friendship.user_a).where(Friendship.user_b == user_id, is_accepted),
    )
    return list(session.scalars(statement))


def lock_pair(session: Session, user_id: UUID, other_id: UUID) -> Friendship | None:
    """Serialize the changes of both users, and return their friendship or request."""
    # A fixed order avoids deadlocks.
    for locked_id in sorted((user_id, other_id)):
        acquire_advisory_lock(session, f"friendships:{locked_id}")
    pair = tuple_(col(Friendship.user_a), col(Friendship.user_b))
    is_pair = pair.in_([(user_id, other_id), (other_id, user_id)])
    return session.exec(select(Friendship).where(is_pair)).first()


def commit_pair_change(session: Session, user_id: UUID, other_id: UUID) -> None:
    for topic in ALL_TOPICS:
        notify_users(session, topic, [user_id, other_id])
    session.commit()


class UserNotFoundError(ApiError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__(404, "user_not_found", f"user {user_id} is not available")


def validate_other_user(session: Session, user_id: UUID, other_id: UUID) -> None:
    # FOR KEY SHARE keeps the account from being deleted before a row refers to it.
    other_user = session.get(User, other_id, with_for_update={"read": True, "key_share": True})
    if other_id == user_id or other_user is None or other_user.username is None:
        raise UserNotFoundError(other_id)


def accept_friendship(session: Session, friendship: Friendship) -> None:
    for user_id in (friendship.user_a, friendship.user_b):
        if len(list_friend_ids(session, user_id)) >= MAX_FRIEND_COUNT:
            raise ApiError(409, "friend_limit", f"a user has at most {MAX_FRIEND_COUNT} friends")
    friendship.status = ACCEPTED


def send_request(session: Session, user_id: UUID, recipient_id: UUID) -> None:
    """Request a friendship, or accept it if `recipient_id` has already requested it."""
    friendship = lock_pair(session, user_id, recipient_id)
    validate_other_user(session, user_id, recipient_id)
    for block_key in ((user_id, recipient_id), (recipient_id, user_id)):
        if session.get(UserBlock, block_key):
            raise UserNotFoundError(recipient_id)
    if friendship is None:
        sent_count = session.exec(
            select(func.count()).where(Friendship.user_a == user_id, Friendship.status == PENDING)
        ).one()
        if sent_count >= MAX_SENT_REQUEST_COUNT:
            message = f"a user has at most {MAX_SENT_REQUEST_COUNT} unanswered requests"
            raise ApiError(409, "friend_request_limit", message)
        session.add(Friendship(user_a=user_id, user_b=recipient_id))
    elif friendship.status == PENDING and friendship.user_b == user_id:
        accept_friendship(session, friendship)
    commit_pair_change(session, user_id, recipient_id)


def accept_request(session: Session, user_id: UUID, sender_id: UUID) -> None:
    friendship = lock_pair(session, user_id, sender_id)
    if friendship is None or friendship.user_b != user_id:
        raise ApiError(404, "friend_request_not_found", f"user {sender_id} has sent no request")
    if friendship.status == PENDING:
        accept_friendship(session, friendship)
    commit_pair_change(session, user_id, sender_id)


def delete_friendship(session: Session, user_id: UUID, other_id: UUID, status: str) -> None:
    """Delete the pair's row if it has `status`, so that a late cancellation does not unfriend."""
    friendship = lock_pair(session, user_id, other_id)
    if friendship and friendship.status == status:
        session.delete(friendship)
        commit_pair_change(session, user_id, other_id)


def create_block(session: Session, user_id: UUID, blocked_user_id: UUID) -> None:
    friendship = lock_pair(session, user_id, blocked_user_id)
    validate_other_user(session, user_id, blocked_user_id)
    if friendship:
        session.delete(friendship)
    session.merge(UserBlock(user_id=user_id, blocked_user_id=blocked_user_id))
    commit_pair_change(session, user_id, blocked_user_id)


def delete_block(session: Session, user_id: UUID, blocked_user_id: UUID) -> None:
    lock_pair(session, user_id, blocked_user_id)
    if block := session.get(UserBlock, (user_id, blocked_user_id)):
        session.delete(block)
        commit_pair_change(session, user_id, blocked_user_id)

"""Sample users for `npm run dev`: they fill the league, post, and accept friend requests."""

from uuid import uuid5

from sqlmodel import Session, col, select

from app.clock import get_current_time, to_epoch_ms
from app.friends.models import PENDING, Friendship
from app.friends.service import accept_request
from app.leagues.rules import LEAGUE_TIMEZONE
from app.posts.schemas import PostCreate
from app.posts.service import publish_post
from app.progress.xp import MAX_GAME_XP
from app.study.schemas import GameResultRecord
from app.sync.schemas import PushedChanges, SyncRequest
from app.sync.service import exchange_changes
from app.users.models import User
from app.users.service import get_or_create_user, set_username

SAMPLE_USERNAMES = [f"sample_{number:02d}" for number in range(1, MAX_GAME_XP + 1)]
ACCEPT_INTERVAL_SECONDS = 10


def sync_daily_game(session: Session, user: User, xp: int) -> str:
    now = get_current_time().astimezone(LEAGUE_TIMEZONE)
    result = GameResultRecord(
        id=str(uuid5(user.id, now.date().isoformat())),
        updated_at=0,
        deleted=False,
        at=to_epoch_ms(now),
        local_date=now.date(),
        game="falling",
        lang="zh",
        score=xp * 10,
        correct=xp,
        total=xp + 3,
        xp=xp,
    )
    changes = PushedChanges(game_results=[result])
    exchange_changes(session, user, SyncRequest(cursor=user.last_sequence, changes=changes))
    return result.id


def seed_sample_users(session: Session) -> None:
    """Give each sample user two posts and today's game. Repeating it adds no duplicates."""
    for number, username in enumerate(SAMPLE_USERNAMES, start=1):
        user = get_or_create_user(session, f"{username}@example.com")
        set_username(session, user, username)
        result_id = sync_daily_game(session, user, xp=number)
        for post in (
            PostCreate(text="Өнөөдөр энэ үгийг цээжиллээ.", attached_word_id=f"zh{number:04d}0"),
            PostCreate(text="Миний оноог давж чадах уу?", attached_result_id=result_id),
        ):
            post.id = uuid5(user.id, post.text)
            publish_post(session, user.id, post)


def accept_sample_requests(session: Session) -> None:
    requests = session.exec(
        select(Friendship.user_b, Friendship.user_a)
        .join(User, col(User.id) == Friendship.user_b)
        .where(Friendship.status == PENDING, col(User.username).in_(SAMPLE_USERNAMES))
    ).all()
    for recipient_id, sender_id in requests:
        accept_request(session, recipient_id, sender_id)

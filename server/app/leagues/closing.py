"""Stores the results of finished weeks.

A week's XP cannot change after its end, so a result is the same whenever it is stored. A member's
row is written only under that user's row lock.
"""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlmodel import Session, col, select

from app.clock import get_current_time
from app.leagues.models import RANKING_ORDER, LeagueGroup, LeagueMember
from app.leagues.rules import calculate_next_tier, get_week_start
from app.live.notifications import notify_users
from app.users.models import User
from app.users.service import lock_users


def list_ranked_members(session: Session, group_id: UUID) -> Sequence[LeagueMember]:
    return session.exec(
        select(LeagueMember)
        .where(LeagueMember.group_id == group_id)
        .order_by(*RANKING_ORDER)
        .execution_options(populate_existing=True)
    ).all()


def find_previous_membership(
    session: Session, user_id: UUID, week_start: date
) -> LeagueMember | None:
    return session.exec(
        select(LeagueMember)
        .where(LeagueMember.user_id == user_id, LeagueMember.week_start < week_start)
        .order_by(col(LeagueMember.week_start).desc())
        .limit(1)
    ).first()


def store_results(session: Session, group_id: UUID, locked_users: Collection[User]) -> None:
    """Store the rank and next tier of each of `locked_users` who has none in the group yet."""
    tier = session.get_one(LeagueGroup, group_id).tier
    users_by_id = {user.id: user for user in locked_users}
    members = list_ranked_members(session, group_id)
    for rank, member in enumerate(members, start=1):
        if member.user_id in users_by_id and member.final_rank is None:
            member.final_rank = rank
            member.next_tier = calculate_next_tier(tier, rank, len(members))
            users_by_id[member.user_id].league_tier = member.next_tier


def close_group(session: Session, group_id: UUID) -> None:
    user_ids = [member.user_id for member in list_ranked_members(session, group_id)]
    users = lock_users(session, user_ids)
    session.get_one(LeagueGroup, group_id).is_closed = True
    store_results(session, group_id, users)
    notify_users(session, "league", user_ids)
    notify_users(session, "friends", user_ids)
    session.commit()


def close_finished_weeks(session: Session) -> None:
    """Close every open group of every past week, one transaction per group."""
    week_start = get_week_start(get_current_time())
    open_group_ids = select(LeagueGroup.id).where(
        ~col(LeagueGroup.is_closed), LeagueGroup.week_start < week_start
    )
    for group_id in session.exec(open_group_ids).all():
        close_group(session, group_id)

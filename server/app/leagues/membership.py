"""Updates a user's membership of the current league week from their synced records."""

from datetime import date, datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Executable
from sqlmodel import Session, bindparam, select

from app.database import acquire_advisory_lock
from app.friends.service import list_friend_ids
from app.leagues.closing import find_previous_membership, store_results
from app.leagues.models import LeagueGroup, LeagueMember
from app.leagues.rules import GROUP_SIZE, get_week_start
from app.leagues.weekly_xp import calculate_weekly_xp
from app.live.notifications import notify_users
from app.users.models import User


@cache
def select_member_ids() -> Executable:
    return select(LeagueMember.user_id).where(LeagueMember.group_id == bindparam("group_id"))


def assign_group(session: Session, user: User, week_start: date) -> UUID:
    # The tier depends on the previous result, which the closing job may not have stored yet.
    if previous_membership := find_previous_membership(session, user.id, week_start):
        store_results(session, previous_membership.group_id, [user])
    acquire_advisory_lock(session, f"league:{week_start}:{user.league_tier}")
    group = session.exec(
        select(LeagueGroup).where(
            LeagueGroup.week_start == week_start,
            LeagueGroup.tier == user.league_tier,
            LeagueGroup.member_count < GROUP_SIZE,
        )
    ).first() or LeagueGroup(week_start=week_start, tier=user.league_tier)
    group.member_count += 1
    session.add(group)
    session.flush()
    return group.id


def update_membership(session: Session, user: User, now: datetime) -> None:
    """Recalculate the weekly XP of `user`, whose row the caller has locked."""
    week_start = get_week_start(now)
    weekly_xp = calculate_weekly_xp(session, user, now)
    member = session.get(LeagueMember, (user.id, week_start))
    if weekly_xp == (member.weekly_xp if member else 0):
        return

    if member is None:
        member = LeagueMember(
            user_id=user.id,
            week_start=week_start,
            group_id=assign_group(session, user, week_start),
            weekly_xp=weekly_xp,
            xp_reached_at=now,
        )
        session.add(member)
    elif weekly_xp == 0:
        session.delete(member)
    else:
        member.weekly_xp, member.xp_reached_at = weekly_xp, now

    member_ids = session.connection().scalars(select_member_ids(), {"group_id": member.group_id})
    notify_users(session, "league", {user.id, *member_ids.all()})
    notify_users(session, "friends", [user.id, *list_friend_ids(session, user.id)])

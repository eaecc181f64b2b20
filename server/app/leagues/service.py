from datetime import date
from uuid import UUID

from sqlmodel import Session

from app.clock import get_current_time, to_epoch_ms
from app.friends.profiles import list_profiles
from app.leagues.closing import find_previous_membership, list_ranked_members, store_results
from app.leagues.models import LeagueGroup, LeagueMember
from app.leagues.rules import (
    WEEK,
    count_demotions,
    count_promotions,
    get_start_time,
    get_week_start,
)
from app.leagues.schemas import League, LeagueResult, LeagueStanding
from app.users.models import User
from app.users.service import lock_user


def load_unseen_result(session: Session, user: User, week_start: date) -> LeagueResult | None:
    """Return the latest result if it is unseen, storing it first if the closing job is late."""
    member = find_previous_membership(session, user.id, week_start)
    if member is None or member.is_result_seen:
        return None
    if member.final_rank is None:
        lock_user(session, user)
        store_results(session, member.group_id, [user])
        session.commit()
    tier = session.get_one(LeagueGroup, member.group_id).tier
    return LeagueResult.model_validate(member.model_dump() | {"tier": tier})


def list_standings(session: Session, user_id: UUID, week_start: date) -> list[LeagueStanding]:
    membership = session.get(LeagueMember, (user_id, week_start))
    if membership is None:
        return []
    members = list_ranked_members(session, membership.group_id)
    member_ids = [member.user_id for member in members]
    profiles = {profile.id: profile for profile in list_profiles(session, user_id, member_ids)}
    return [
        LeagueStanding(rank=rank, weekly_xp=member.weekly_xp, profile=profiles.get(member.user_id))
        for rank, member in enumerate(members, start=1)
    ]


def load_league(session: Session, user: User) -> League:
    now = get_current_time()
    week_start = get_week_start(now)
    unseen_result = load_unseen_result(session, user, week_start)
    standings = list_standings(session, user.id, week_start)
    return League(
        tier=user.league_tier,
        remaining_ms=to_epoch_ms(get_start_time(week_start + WEEK)) - to_epoch_ms(now),
        standings=standings,
        promotion_count=count_promotions(user.league_tier, len(standings)),
        demotion_count=count_demotions(user.league_tier, len(standings)),
        unseen_result=unseen_result,
    )


def mark_result_seen(session: Session, user_id: UUID, week_start: date) -> None:
    member = session.get(LeagueMember, (user_id, week_start))
    if member and member.final_rank is not None:
        member.is_result_seen = True
        session.commit()

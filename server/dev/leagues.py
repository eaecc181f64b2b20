"""Lets a test close a league week without affecting the groups of other tests."""

from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.clock import get_current_time
from app.dependencies import SessionDep
from app.leagues.closing import close_finished_weeks, list_ranked_members
from app.leagues.models import LeagueGroup, LeagueMember
from app.leagues.rules import GROUP_SIZE, WEEK, get_week_start
from app.schemas import ApiModel, EmptyResponse
from app.users.models import User

router = APIRouter(prefix="/dev/league")


class GroupCreate(ApiModel):
    user_ids: list[UUID]
    tier: int


@router.post("/group")
def create_test_group(body: GroupCreate, session: SessionDep) -> EmptyResponse:
    """Move members of this week's league to a new group that nobody else can join."""
    week_start = get_week_start(get_current_time())
    group = LeagueGroup(week_start=week_start, tier=body.tier, member_count=GROUP_SIZE)
    session.add(group)
    for user_id in body.user_ids:
        session.get_one(User, user_id).league_tier = body.tier
        session.get_one(LeagueMember, (user_id, week_start)).group_id = group.id
    session.commit()
    return EmptyResponse()


@router.post("/close")
def close_test_group(user: CurrentUser, session: SessionDep) -> EmptyResponse:
    """Move the user's group to the previous week, and run the closing job."""
    week_start = get_week_start(get_current_time())
    group_id = session.get_one(LeagueMember, (user.id, week_start)).group_id
    session.get_one(LeagueGroup, group_id).week_start -= WEEK
    for member in list_ranked_members(session, group_id):
        member.week_start -= WEEK
    session.commit()
    close_finished_weeks(session)
    return EmptyResponse()

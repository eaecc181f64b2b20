from datetime import date

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.dependencies import SessionDep
from app.leagues.schemas import League
from app.leagues.service import load_league, mark_result_seen
from app.schemas import EmptyResponse

router = APIRouter(prefix="/league", tags=["league"])


@router.get("")
def get_league(user: CurrentUser, session: SessionDep) -> League:
    return load_league(session, user)


@router.put("/results/{week_start}/seen")
def acknowledge_league_result(
    week_start: date, user: CurrentUser, session: SessionDep
) -> EmptyResponse:
    mark_result_seen(session, user.id, week_start)
    return EmptyResponse()

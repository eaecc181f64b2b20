from fastapi import APIRouter
from sqlmodel import select

from app.dependencies import SessionDep
from app.schemas import EmptyResponse

router = APIRouter(tags=["health"])


@router.get("/health")
def check_health(session: SessionDep) -> EmptyResponse:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    session.exec(select(1))
    return EmptyResponse()

from fastapi import APIRouter
from sqlmodel import col, update

from app.auth.dependencies import CurrentUser
from app.clock import get_current_time
from app.dependencies import ServicesDep, SessionDep
from app.schemas import EmptyResponse
from app.subscriptions.models import Subscription
from app.subscriptions.tasks import REFRESH_TASK_NAME

router = APIRouter(prefix="/dev")


@router.post("/subscription-refresh")
def request_refresh(user: CurrentUser, session: SessionDep, services: ServicesDep) -> EmptyResponse:
    """Make the signed-in user's subscriptions due, and enqueue the refresh job."""
    session.exec(
        update(Subscription)
        .where(col(Subscription.user_id) == user.id)
        .values(next_refresh_at=get_current_time())
    )
    session.commit()
    services.job_queue.send_task(REFRESH_TASK_NAME)
    return EmptyResponse()

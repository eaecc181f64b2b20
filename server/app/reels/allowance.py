"""The daily limit of free users."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlmodel import Session, select

from app.clock import get_current_time
from app.errors import ApiError
from app.reels.models import ReelView
from app.study.models import Setting
from app.users.models import User

FREE_DAILY_REEL_COUNT = 5
DEFAULT_TIMEZONE_NAME = "Asia/Ulaanbaatar"
TIMEZONE_NAMES = available_timezones()


class ReelLimitError(ApiError):
    def __init__(self) -> None:
        message = f"a free user can view {FREE_DAILY_REEL_COUNT} reels per local date"
        super().__init__(403, "reel_limit_reached", message)


@dataclass(frozen=True)
class Allowance:
    is_premium: bool
    local_date: date
    viewed_reel_ids: frozenset[UUID]

    @property
    def remaining_count(self) -> int | None:
        if self.is_premium:
            return None
        return max(FREE_DAILY_REEL_COUNT - len(self.viewed_reel_ids), 0)

    def is_unlocked(self, reel_id: UUID) -> bool:
        return self.is_premium or reel_id in self.viewed_reel_ids


def get_local_date(session: Session, user_id: UUID) -> date:
    setting = session.get(Setting, {"user_id": user_id, "id": "timezone"})
    timezone_name = DEFAULT_TIMEZONE_NAME
    if setting and not setting.deleted and setting.value in TIMEZONE_NAMES:
        timezone_name = setting.value
    return get_current_time().astimezone(ZoneInfo(timezone_name)).date()


def get_allowance(session: Session, user: User) -> Allowance:
    local_date = get_local_date(session, user.id)
    # Later dates count too, so that moving the timezone back to yesterday grants nothing.
    reel_ids = session.exec(
        select(ReelView.reel_id).where(
            ReelView.user_id == user.id, ReelView.local_date >= local_date
        )
    )
    return Allowance(user.has_premium(), local_date, frozenset(reel_ids))

import math
from dataclasses import dataclass
from datetime import timedelta
from functools import cache

from sqlalchemy import Executable, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, case, col, update

from app.clock import get_current_time
from app.errors import ApiError
from app.hashing import hash_text
from app.rate_limits.models import RateLimitWindow


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta

    def build_key(self, subject: object) -> str:
        return hash_text(f"{self.name}:{subject}")


@cache
def build_window_upsert() -> Executable:
    """Build the statement that counts a request in the window that is open at `now`."""
    count_column = col(RateLimitWindow.request_count)
    expiry_column = col(RateLimitWindow.expires_at)
    is_open = expiry_column > bindparam("now")
    statement = insert(RateLimitWindow).values(request_count=1)
    return statement.on_conflict_do_update(
        index_elements=["key"],
        set_={
            "request_count": case((is_open, count_column + 1), else_=1),
            "expires_at": case((is_open, expiry_column), else_=statement.excluded.expires_at),
        },
    ).returning(count_column, expiry_column)


def count_request(session: Session, limit: RateLimit, subject: object) -> None:
    """Count one request by `subject` in the open transaction, and raise 429 past `limit`."""
    now = get_current_time()
    parameters = {"key": limit.build_key(subject), "now": now, "expires_at": now + limit.window}
    request_count, expires_at = (
        session.connection().execute(build_window_upsert(), parameters).one()
    )
    if request_count > limit.max_request_count:
        raise ApiError(
            429,
            "rate_limited",
            f"{limit.name} allows {limit.max_request_count} requests per {limit.window}",
            {"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )


def enforce_rate_limit(session: Session, limit: RateLimit, subject: object) -> None:
    """Like `count_request`, but commits `session`, so that a request that fails counts too."""
    count_request(session, limit, subject)
    session.commit()


def decrement_request_count(session: Session, limit: RateLimit, subject: object) -> None:
    """Revert one `enforce_rate_limit` call. Commits `session`."""
    session.exec(
        update(RateLimitWindow)
        .where(col(RateLimitWindow.key) == limit.build_key(subject))
        .values(request_count=RateLimitWindow.request_count - 1)
    )
    session.commit()

"""Deletes the rows that would otherwise accumulate without bound."""

from sqlmodel import Session, SQLModel, delete, text

from app.admin.models import EditorSession
from app.auth.models import AuthSession, SignInCode
from app.clock import get_current_time
from app.database import get_table
from app.oauth.models import OAuthCode, OAuthRequest
from app.rate_limits.models import RateLimitWindow
from app.sync.models import PastRevision
from app.users.models import AccountTombstone

EXPIRING_MODELS: tuple[type[SQLModel], ...] = (
    AccountTombstone,
    AuthSession,
    EditorSession,
    OAuthCode,
    OAuthRequest,
    PastRevision,
    RateLimitWindow,
    SignInCode,
)


def delete_expired_rows(session: Session) -> None:
    for table in map(get_table, EXPIRING_MODELS):
        session.exec(delete(table).where(table.c.expires_at <= get_current_time()))
        session.commit()


def delete_delivered_messages(session: Session) -> None:
    """Celery's database broker hides a delivered message and never deletes it."""
    session.connection().execute(text("DELETE FROM kombu_message WHERE NOT visible"))
    session.commit()

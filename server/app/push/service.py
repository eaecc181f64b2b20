from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete

from app.auth.models import AuthSession
from app.auth.sessions import InvalidTokenError
from app.push.models import PushToken
from app.push.schemas import PushTokenUpdate


def replace_push_token(
    session: Session, auth_session: AuthSession, update: PushTokenUpdate
) -> None:
    """Make `update.token` the only token of `auth_session`, taking it from any other session."""
    values = {
        "platform": update.platform,
        "user_id": auth_session.user_id,
        "session_id": auth_session.id,
    }
    session.exec(delete(PushToken).where(col(PushToken.session_id) == auth_session.id))
    try:
        session.exec(
            insert(PushToken)
            .values(token=update.token, **values)
            .on_conflict_do_update(index_elements=["token"], set_=values)
        )
    except IntegrityError:
        # auth_session was revoked after this request was authenticated.
        raise InvalidTokenError from None
    session.commit()

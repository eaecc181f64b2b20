from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, select

from app.oauth.models import OAuthIdentity
from app.oauth.provider import ProviderIdentity
from app.users.service import get_or_create_user


def link_identity(session: Session, provider_id: str, identity: ProviderIdentity) -> UUID:
    """Return the id of the user of `identity`. Only a verified address joins an e-mail account."""
    if linked_identity := session.get(OAuthIdentity, (provider_id, identity.subject)):
        linked_identity.refresh_token = identity.refresh_token or linked_identity.refresh_token
        return linked_identity.user_id
    email = identity.verified_email
    user = get_or_create_user(
        session, email.lower() if email else f"{provider_id}:{identity.subject}"
    )
    session.exec(
        insert(OAuthIdentity)
        .values(
            provider=provider_id,
            subject=identity.subject,
            user_id=user.id,
            refresh_token=identity.refresh_token,
        )
        .on_conflict_do_nothing()
    )
    return user.id


def list_refresh_tokens(session: Session, user_id: UUID) -> list[tuple[str, str]]:
    """Return `(provider id, refresh token)` pairs."""
    identities = session.exec(select(OAuthIdentity).where(OAuthIdentity.user_id == user_id))
    return [(row.provider, row.refresh_token) for row in identities if row.refresh_token]

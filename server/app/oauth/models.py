from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class OAuthIdentity(SQLModel, table=True):
    __tablename__ = "oauth_identities"

    provider: str = Field(primary_key=True)
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    refresh_token: str | None


class OAuthRequest(SQLModel, table=True):
    """An authorization request that awaits the provider's callback."""

    __tablename__ = "oauth_requests"

    state: str = Field(primary_key=True)
    provider: str
    nonce: str
    code_verifier: str
    redirect_url: str
    app_verifier_hash: str
    expires_at: datetime


class OAuthCode(SQLModel, table=True):
    """A one-time code that the app exchanges for a session."""

    __tablename__ = "oauth_codes"

    code_hash: str = Field(primary_key=True)
    app_verifier_hash: str
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime

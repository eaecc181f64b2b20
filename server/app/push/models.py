from uuid import UUID

from sqlmodel import Field, SQLModel


class PushToken(SQLModel, table=True):
    """A device's APNs or FCM token. Signing out on that device deletes it."""

    __tablename__ = "push_tokens"

    token: str = Field(primary_key=True)
    platform: str
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    session_id: UUID = Field(foreign_key="auth_sessions.id", ondelete="CASCADE", index=True)

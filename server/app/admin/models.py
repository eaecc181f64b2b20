from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class EditorRole(SQLModel, table=True):
    __tablename__ = "editor_roles"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")


class EditorSession(SQLModel, table=True):
    """One browser signed in at /admin."""

    __tablename__ = "editor_sessions"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime

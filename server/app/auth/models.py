from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class SignInCode(SQLModel, table=True):
    __tablename__ = "sign_in_codes"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int
    expires_at: datetime


class AuthSession(SQLModel, table=True):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime

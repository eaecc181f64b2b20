from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class CachedExplanation(SQLModel, table=True):
    __tablename__ = "explanations"

    # A hash of `user_id` and `entry`, so an edited entry gets a new explanation.
    cache_key: str = Field(primary_key=True)
    # Set for an own word. A dictionary entry's explanation is shared.
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # A SourceEntry.
    entry: dict[str, Any] = Field(sa_type=JSONB)
    # An Explanation, once it is generated.
    content: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    # Without `content`, the job is pending before this time and has failed from then on.
    deadline: datetime

from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitWindow(SQLModel, table=True):
    __tablename__ = "rate_limit_windows"

    # A digest, so that the table holds no user id, e-mail address or IP address.
    key: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime = Field(index=True)

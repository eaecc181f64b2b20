"""The fields that every synced record has, in its table and in its JSON form."""

from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlmodel import Field, SQLModel

from app.schemas import ApiModel, EpochMs


class SyncedRow(SQLModel):
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    id: str = Field(primary_key=True)
    updated_at: int = Field(sa_type=BigInteger)
    deleted: bool
    sequence: int = Field(sa_type=BigInteger)


def create_sequence_index(table_name: str) -> Index:
    return Index(f"ix_{table_name}_sequence", "user_id", "sequence")


class SyncedRecord(ApiModel):
    id: str
    updated_at: EpochMs
    deleted: bool

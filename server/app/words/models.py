from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.sync.base import SyncedRow, create_sequence_index


class Word(SyncedRow, table=True):
    __tablename__ = "words"
    __table_args__ = (create_sequence_index("words"),)

    lang: str
    headword: str
    reading: str
    meaning_mn: str
    examples: list[dict[str, str]] = Field(sa_type=JSONB)
    source_entry_id: str | None
    created_at: int = Field(sa_type=BigInteger)


class Group(SyncedRow, table=True):
    __tablename__ = "groups"
    __table_args__ = (create_sequence_index("groups"),)

    name: str
    lang: str
    created_at: int = Field(sa_type=BigInteger)


class GroupWord(SyncedRow, table=True):
    __tablename__ = "group_words"
    __table_args__ = (create_sequence_index("group_words"),)

    group_id: str
    word_id: str | None
    entry_id: str | None
    created_at: int = Field(sa_type=BigInteger)

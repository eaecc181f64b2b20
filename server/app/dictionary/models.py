from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class DictEntry(SQLModel, table=True):
    __tablename__ = "dict_entries"

    id: str = Field(primary_key=True)
    lang: str
    headword: str
    reading: str
    # One object per sense: part_of_speech, meaning_mn, example, example_mn.
    senses: list[dict[str, str]] = Field(sa_type=JSONB)

import csv
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from sqlmodel import Session, delete, insert

from app.dictionary.models import DictEntry

READING_COLUMNS = {"zh": "pinyin", "en": "ipa"}
SENSE_COLUMNS = ("part_of_speech", "meaning_mn", "example", "example_mn")


def read_content_rows(language_directory: Path) -> Iterator[dict[str, str]]:
    paths = sorted(language_directory.glob("*.tsv"))
    if not paths:
        raise FileNotFoundError(f"no .tsv files in {language_directory}")
    for path in paths:
        with path.open(encoding="utf-8-sig", newline="") as file:
            yield from csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE)


def replace_dictionary(session: Session, content_directory: Path) -> int:
    """Load every entry of `content_directory` in one transaction and return the entry count."""
    entries: dict[str, dict[str, Any]] = {}
    for lang, reading_column in READING_COLUMNS.items():
        for row in read_content_rows(content_directory / lang):
            entry = entries.setdefault(
                row["id"],
                {
                    "id": row["id"],
                    "lang": lang,
                    "headword": row["headword"],
                    "reading": row[reading_column],
                    "senses": [],
                },
            )
            entry["senses"].append({column: row[column] for column in SENSE_COLUMNS})
    session.exec(delete(DictEntry))
    session.exec(insert(DictEntry), params=list(entries.values()))
    session.commit()
    return len(entries)

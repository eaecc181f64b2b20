"""Loads the reels of content/reels/<lang>/<tag>.toml."""

import tomllib
from datetime import timedelta
from itertools import chain, zip_longest
from pathlib import Path
from typing import get_args
from uuid import NAMESPACE_URL, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from app.clock import get_current_time
from app.reels.models import Reel
from app.reels.schemas import ReelTag, ReelText
from app.schemas import Language


def read_reel_file(content_directory: Path, lang: Language, tag: ReelTag) -> list[Reel]:
    path = content_directory / "reels" / lang / f"{tag}.toml"
    return [
        Reel(
            id=uuid5(NAMESPACE_URL, f"toti:reels/{lang}/{slug}"),
            **ReelText(lang=lang, tag=tag, **fields).model_dump(),
        )
        for slug, fields in tomllib.loads(path.read_text(encoding="utf-8-sig")).items()
    ]


def insert_starter_reels(session: Session, content_directory: Path) -> int:
    """Publish the reels that the database lacks and return their count. Others stay unchanged."""
    reels_by_file = [
        read_reel_file(content_directory, lang, tag)
        for tag in get_args(ReelTag)
        for lang in get_args(Language)
    ]
    # Descending times make the feed alternate between the files and keep each file's order.
    reels = [reel for reel in chain.from_iterable(zip_longest(*reels_by_file)) if reel]
    now = get_current_time()
    rows = [
        reel.model_dump() | {"published_at": now - timedelta(seconds=index)}
        for index, reel in enumerate(reels)
    ]
    statement = insert(Reel).values(rows).on_conflict_do_nothing().returning(col(Reel.id))
    inserted_count = len(session.exec(statement).all())
    session.commit()
    return inserted_count

import json
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from app.ai.models import CachedExplanation
from app.ai.schemas import Explanation, ExplanationResponse, SourceEntry
from app.ai.tasks import GENERATION_TASK_NAME
from app.clock import get_current_time
from app.dictionary.models import DictEntry
from app.errors import ApiError
from app.hashing import hash_text
from app.words.models import Word

# A job that no worker has started after this long counts as failed, and can be requested again.
JOB_START_TIMEOUT = timedelta(minutes=5)


@dataclass(frozen=True)
class ExplanationSource:
    entry: SourceEntry
    # None for a dictionary entry.
    owner_id: UUID | None

    @property
    def cache_key(self) -> str:
        entry_json = json.dumps(self.entry.model_dump(), sort_keys=True)
        return hash_text(f"{self.owner_id}:{entry_json}")


def convert_word(word: Word) -> SourceEntry:
    sense = {"meaning_mn": word.meaning_mn}
    if word.examples:
        sense |= {"example": word.examples[0]["text"], "example_mn": word.examples[0]["mn"]}
    return SourceEntry.model_validate(word.model_dump() | {"senses": [sense]})


def get_source(session: Session, user_id: UUID, card_id: str) -> ExplanationSource:
    if entry := session.get(DictEntry, card_id):
        return ExplanationSource(SourceEntry.model_validate(entry), owner_id=None)
    word = session.get(Word, {"user_id": user_id, "id": card_id})
    if word is None or word.deleted:
        raise ApiError(404, "word_not_found", f"cardId {card_id} names no entry or own word")
    return ExplanationSource(convert_word(word), owner_id=user_id)


def read_explanation(session: Session, source: ExplanationSource) -> ExplanationResponse:
    """The status is failed whenever there is neither a result nor a running job."""
    cached = session.get(CachedExplanation, source.cache_key)
    if cached and cached.content:
        explanation = Explanation.model_validate(cached.content)
        return ExplanationResponse(status="ready", explanation=explanation)
    is_pending = cached is not None and cached.deadline > get_current_time()
    return ExplanationResponse(status="pending" if is_pending else "failed")


def start_generation(session: Session, job_queue: Celery, source: ExplanationSource) -> None:
    """Enqueue one job, however many requests for `source` arrive at once."""
    now = get_current_time()
    key_column = col(CachedExplanation.cache_key)
    claimed_row = session.exec(
        insert(CachedExplanation)
        .values(
            cache_key=source.cache_key,
            user_id=source.owner_id,
            entry=source.entry.model_dump(),
            deadline=now + JOB_START_TIMEOUT,
        )
        .on_conflict_do_update(
            index_elements=["cache_key"],
            set_={"deadline": now + JOB_START_TIMEOUT},
            where=col(CachedExplanation.deadline) <= now,
        )
        .returning(key_column)
    ).first()
    session.commit()
    if claimed_row is None:
        return
    try:
        job_queue.send_task(GENERATION_TASK_NAME, args=[source.cache_key])
    except OperationalError:
        session.exec(delete(CachedExplanation).where(key_column == source.cache_key))
        session.commit()
        raise ApiError(503, "broker_unavailable", "job broker is unavailable") from None

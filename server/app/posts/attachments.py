"""Copies a post's attachment from the server's own records."""

from uuid import UUID

from sqlmodel import Session

from app.dictionary.models import DictEntry
from app.errors import ApiError
from app.posts.schemas import AttachedResult, AttachedWord
from app.study.models import GameResult
from app.words.models import Word


class AttachmentNotFoundError(ApiError):
    def __init__(self, record_id: str) -> None:
        super().__init__(404, "attachment_not_found", f"the author has no record {record_id}")


def copy_word(session: Session, user_id: UUID, card_id: str) -> AttachedWord:
    if entry := session.get(DictEntry, card_id):
        meaning = "; ".join(dict.fromkeys(sense["meaning_mn"] for sense in entry.senses))
        return AttachedWord.model_validate(
            entry.model_dump() | {"entry_id": entry.id, "meaning_mn": meaning}
        )
    word = session.get(Word, (user_id, card_id))
    if word is None or word.deleted:
        raise AttachmentNotFoundError(card_id)
    return AttachedWord.model_validate(word)


def copy_result(session: Session, user_id: UUID, result_id: str) -> AttachedResult:
    result = session.get(GameResult, (user_id, result_id))
    if result is None or result.deleted:
        raise AttachmentNotFoundError(result_id)
    return AttachedResult.model_validate(result)


def list_authored_texts(word: AttachedWord) -> list[str]:
    """List the texts of `word` that its author typed. A dictionary entry has none."""
    if word.entry_id:
        return []
    example_texts = [text for example in word.examples for text in (example.text, example.mn)]
    return [word.headword, word.reading, word.meaning_mn, *example_texts]

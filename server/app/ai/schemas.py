import re
from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, Field

from app.schemas import ApiModel, CardId, Language

CYRILLIC_LETTER = re.compile(r"[\u0400-\u04ff]")


def validate_text(text: str) -> str:
    if not text.strip() or "\x00" in text:
        raise ValueError("text must not be blank or hold NUL")
    return text.strip()


def validate_mongolian_text(text: str) -> str:
    if not CYRILLIC_LETTER.search(text):
        raise ValueError("text must hold Cyrillic letters")
    return text


# These are validators, not patterns: model servers compile the JSON schema into a grammar, and
# support few regular expressions.
GeneratedText = Annotated[str, Field(max_length=800), AfterValidator(validate_text)]
MongolianText = Annotated[GeneratedText, AfterValidator(validate_mongolian_text)]


class SourceEntry(ApiModel):
    """What the model is told about a dictionary entry or an own word."""

    lang: Language
    headword: str
    reading: str
    senses: list[dict[str, str]]


class ConfusedWord(ApiModel):
    headword: GeneratedText
    difference: MongolianText


class ExplanationExample(ApiModel):
    text: GeneratedText
    pinyin: Annotated[GeneratedText | None, BeforeValidator(lambda value: value or None)]
    mn: MongolianText


class Explanation(ApiModel):
    usage: MongolianText
    memory_aid: MongolianText
    confused_words: list[ConfusedWord] = Field(max_length=3)
    examples: list[ExplanationExample] = Field(min_length=1, max_length=3)


class ExplanationRequest(ApiModel):
    card_id: CardId


class ExplanationResponse(ApiModel):
    status: Literal["pending", "ready", "failed"]
    explanation: Explanation | None = None


class AiStatus(ApiModel):
    is_available: bool

"""A chat-completions endpoint that fills a template from the entry in the prompt."""

import json
from typing import Any

from fastapi import APIRouter
from pydantic import BaseModel

CONFUSED_WORDS = {
    "zh": {"headword": "东西", "difference": "«Юм, эд зүйл» гэсэн ерөнхий утгатай үг."},
    "en": {"headword": "thing", "difference": "«Юм, эд зүйл» гэсэн ерөнхий утгатай үг."},
}

router = APIRouter(prefix="/v1")


class ChatRequest(BaseModel):
    model: str
    messages: list[dict[str, str]]
    response_format: dict[str, Any]


def build_explanation(entry: dict[str, Any]) -> dict[str, Any]:
    headword, meaning = entry["headword"], entry["senses"][0]["meaning_mn"]
    examples = {
        "zh": {"text": f"我会写“{headword}”。", "pinyin": f"Wǒ huì xiě “{entry['reading']}”."},
        "en": {"text": f"I can write “{headword}”.", "pinyin": ""},
    }
    return {
        "usage": f"{headword} нь «{meaning}» гэсэн утгатай. Ярианд ч, бичигт ч хэрэглэнэ.",
        "memoryAid": f"«{meaning}» гэж бодох бүрдээ {headword} гэж гурван удаа чанга хэлээрэй.",
        "confusedWords": [CONFUSED_WORDS[entry["lang"]]],
        "examples": [examples[entry["lang"]] | {"mn": f"Би «{meaning}» гэж бичиж чадна."}],
    }


@router.post("/chat/completions")
def create_chat_completion(body: ChatRequest) -> dict[str, Any]:
    explanation = build_explanation(json.loads(body.messages[-1]["content"]))
    message = {"role": "assistant", "content": json.dumps(explanation, ensure_ascii=False)}
    return {
        "id": "chatcmpl-stand-in",
        "object": "chat.completion",
        "model": body.model,
        "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
    }

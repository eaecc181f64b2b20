from datetime import timedelta
from typing import TypeVar

import httpx2
from pydantic import BaseModel, Field

from app.ai.settings import LanguageModelSettings

MAX_REPLY_TOKENS = 2048
TEMPERATURE = 0.4

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class ChatMessage(BaseModel):
    content: str


class ChatChoice(BaseModel):
    message: ChatMessage


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


class LanguageModel:
    """Client of a chat-completions endpoint."""

    def __init__(self, settings: LanguageModelSettings) -> None:
        self.timeout = timedelta(seconds=settings.timeout_seconds)
        self._model_name = settings.name
        self._http_client = httpx2.Client(
            base_url=settings.api_url, timeout=settings.timeout_seconds
        )
        if settings.api_key:
            api_key = settings.api_key.get_secret_value()
            self._http_client.headers["Authorization"] = f"Bearer {api_key}"

    def generate_reply(self, instructions: str, message: str, reply_type: type[ReplyT]) -> ReplyT:
        """Raise httpx2.HTTPError, or ValidationError for an empty, truncated or invalid reply."""
        schema = {"name": reply_type.__name__, "schema": reply_type.model_json_schema()}
        response = self._http_client.post(
            "chat/completions",
            json={
                "model": self._model_name,
                "messages": [
                    {"role": "system", "content": instructions},
                    {"role": "user", "content": message},
                ],
                "response_format": {"type": "json_schema", "json_schema": schema},
                "max_tokens": MAX_REPLY_TOKENS,
                "temperature": TEMPERATURE,
            },
        )
        completion = ChatCompletion.model_validate_json(response.raise_for_status().content)
        return reply_type.model_validate_json(completion.choices[0].message.content)

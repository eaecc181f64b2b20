"""Publishes changes to every API process through PostgreSQL's NOTIFY."""

from collections.abc import Iterable
from typing import Literal, get_args
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import Session, text

CHANNEL = "live_updates"
# A NOTIFY payload holds at most 8,000 bytes.
MAX_RECIPIENTS_PER_PAYLOAD = 150
NOTIFY_STATEMENT = text("SELECT pg_notify(:channel, :payload)")

Topic = Literal["friends", "league", "feed"]
ALL_TOPICS: tuple[Topic, ...] = get_args(Topic)


class Notification(BaseModel):
    topic: Topic
    user_ids: list[UUID]


def notify_users(session: Session, topic: Topic, user_ids: Iterable[UUID]) -> None:
    """Tell the sockets of `user_ids` that `topic` changed, when `session` commits."""
    recipient_ids = list(user_ids)
    for start in range(0, len(recipient_ids), MAX_RECIPIENTS_PER_PAYLOAD):
        batch = recipient_ids[start : start + MAX_RECIPIENTS_PER_PAYLOAD]
        payload = Notification(topic=topic, user_ids=batch).model_dump_json()
        session.connection().execute(NOTIFY_STATEMENT, {"channel": CHANNEL, "payload": payload})

"""The reel form holds its values as typed, so that a rejected form is shown again unchanged."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import BinaryIO

from fastapi import Request
from pydantic import ValidationError
from starlette.datastructures import UploadFile

from app.admin.rendering import EDITOR_TIMEZONE, format_time
from app.clock import get_current_time
from app.errors import ApiError
from app.reels.models import Reel
from app.reels.schemas import ReelText
from app.reels.video_files import validate_video


@dataclass(frozen=True)
class ReelForm:
    title: str = ""
    body: str = ""
    tag: str = "tip"
    lang: str = "zh"
    status: str = "draft"
    scheduled_at: str = ""
    video: BinaryIO | None = None
    should_remove_video: bool = False

    def get_text_fields(self) -> dict[str, str]:
        return {"title": self.title, "body": self.body, "tag": self.tag, "lang": self.lang}

    def parse_scheduled_time(self) -> datetime | None:
        try:
            local_time = datetime.fromisoformat(self.scheduled_at)
            return local_time.replace(tzinfo=EDITOR_TIMEZONE).astimezone(UTC)
        except (ValueError, OverflowError):
            return None


def create_reel_form(reel: Reel) -> ReelForm:
    scheduled_at = format_time(reel.published_at) if reel.published_at else ""
    return ReelForm(reel.title, reel.body, reel.tag, reel.lang, reel.get_status(), scheduled_at)


async def read_reel_form(request: Request) -> AsyncIterator[ReelForm]:
    """Replaces Form parameters, which would read an upload before the session is checked."""
    async with request.form() as form:

        def read_text(name: str) -> str:
            return str(form.get(name, "")).replace("\r\n", "\n").replace("\0", "").strip()

        video = form.get("video")
        yield ReelForm(
            title=" ".join(read_text("title").split()),
            body=read_text("body"),
            tag=read_text("tag"),
            lang=read_text("lang"),
            status=read_text("status"),
            scheduled_at=read_text("scheduled_at"),
            video=video.file if isinstance(video, UploadFile) and video.filename else None,
            should_remove_video="remove_video" in form,
        )


def validate_reel_form(form: ReelForm, reel: Reel | None) -> dict[str, str]:
    """Return an error code for each invalid field. `reel` is None for a new reel."""
    error_codes = {}
    try:
        ReelText.model_validate(form.get_text_fields())
    except ValidationError as error:
        field_names = [str(detail["loc"][0]) for detail in error.errors()]
        error_codes = {name: f"invalid_{name}" for name in field_names}

    keeps_video = reel and reel.video_name and not form.should_remove_video
    if not (form.body or form.video or keeps_video):
        error_codes["body"] = "empty_reel"

    scheduled_time = form.parse_scheduled_time()
    if form.status == "scheduled" and not (scheduled_time and scheduled_time > get_current_time()):
        error_codes["scheduled_at"] = "invalid_scheduled_at"

    if form.video:
        if error_codes:
            # A page cannot restore the value of a file input.
            error_codes["video"] = "video_discarded"
        try:
            validate_video(form.video)
        except ApiError as error:
            error_codes["video"] = error.code
    return error_codes


def apply_reel_form(form: ReelForm, reel: Reel) -> None:
    reel.sqlmodel_update(form.get_text_fields())
    if form.status == "scheduled":
        reel.published_at = form.parse_scheduled_time()
    elif form.status != "published":
        reel.published_at = None
    elif reel.get_status() != "published":
        reel.published_at = get_current_time()

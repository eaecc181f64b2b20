"""Validates, stores and serves uploaded videos."""

import os
import shutil
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

import av
from av.container import InputContainer
from fastapi.responses import FileResponse

from app.errors import ApiError

MAX_VIDEO_BYTES = 50 * 1024 * 1024
MAX_VIDEO_SECONDS = 180
# 8-bit 4:2:0 H.264 is the format that every supported phone decodes.
PIXEL_FORMATS = ("yuv420p", "yuvj420p")


def has_supported_codecs(container: InputContainer) -> bool:
    video_codecs = [stream.codec_context for stream in container.streams.video]
    audio_codecs = [stream.codec_context for stream in container.streams.audio]
    return (
        bool(video_codecs)
        # The context of a stream in an unknown codec is None.
        and all([*video_codecs, *audio_codecs])
        and video_codecs[0].name == "h264"
        and video_codecs[0].pix_fmt in PIXEL_FORMATS
        and all(codec.name == "aac" for codec in audio_codecs)
    )


def calculate_min_byte_count(container: InputContainer) -> int:
    """Return the file size that the samples in the index of `container` require."""
    entries = (entry for stream in container.streams for entry in stream.index_entries)
    return max((entry.pos + entry.size for entry in entries), default=0)


def validate_video(file: BinaryIO) -> None:
    """Check the content of `file`; its name and declared media type are ignored."""
    byte_count = file.seek(0, os.SEEK_END)
    if byte_count > MAX_VIDEO_BYTES:
        message = f"video must be at most {MAX_VIDEO_BYTES} bytes; got {byte_count}"
        raise ApiError(422, "video_too_large", message)
    file.seek(0)
    try:
        with av.open(file, "r", format="mp4") as container:
            is_supported = has_supported_codecs(container)
            duration_seconds = (container.duration or 0) / av.time_base
            min_byte_count = calculate_min_byte_count(container)
    except (av.FFmpegError, OSError, ValueError):
        is_supported = False
    if not is_supported:
        raise ApiError(422, "video_unsupported", "video must be MP4 with H.264 and AAC")
    if byte_count < min_byte_count:
        message = f"video index requires {min_byte_count} bytes; got {byte_count}"
        raise ApiError(422, "video_truncated", message)
    if duration_seconds > MAX_VIDEO_SECONDS:
        message = f"video must last at most {MAX_VIDEO_SECONDS} s; got {duration_seconds}"
        raise ApiError(422, "video_too_long", message)


def store_video(media_directory: Path, file: BinaryIO) -> str:
    """Copy `file` into `media_directory` and return its generated name."""
    video_name = f"{uuid4()}.mp4"
    media_directory.mkdir(parents=True, exist_ok=True)
    file.seek(0)
    with (media_directory / video_name).open("wb") as output_file:
        shutil.copyfileobj(file, output_file)
    return video_name


def delete_video(media_directory: Path, video_name: str | None) -> None:
    if video_name:
        (media_directory / video_name).unlink(missing_ok=True)


def create_video_response(media_directory: Path, video_name: str | None) -> FileResponse:
    """The response honours Range headers."""
    if not video_name or not (media_directory / video_name).is_file():
        raise ApiError(404, "video_not_found", "reel has no video file")
    return FileResponse(
        media_directory / video_name,
        media_type="video/mp4",
        headers={"Cache-Control": "private, no-cache", "X-Content-Type-Options": "nosniff"},
    )

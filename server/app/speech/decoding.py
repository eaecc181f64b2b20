"""Decodes an uploaded clip to mono samples at SAMPLE_RATE."""

import io
from collections.abc import Iterator

import av
import numpy as np
from av.container import InputContainer

from app.speech.framing import SAMPLE_RATE, FloatArray

# The phone stops at 3 s; its timer and the encoder's padding can both overshoot.
MAX_DURATION_SECONDS = 4.0
# The resampler's time and memory grow with the sample rate that a header states.
MAX_SAMPLE_RATE = 192_000

# FFmpeg's other demuxers include playlists, which open the files and URLs that they name.
ALLOWED_DEMUXERS = ("m4a", "webm", "mp3", "wav")
ALLOWED_DECODERS = (
    "aac",
    "opus",
    "vorbis",
    "mp3float",
    "pcm_u8",
    "pcm_s16le",
    "pcm_s24le",
    "pcm_s32le",
    "pcm_f32le",
)
INT16_FULL_SCALE = 32768


class UndecodableClipError(Exception):
    """The clip is not audio in an allowed container and codec."""


class ClipTooLongError(Exception):
    """The clip's audio exceeds MAX_DURATION_SECONDS."""


def decode_clip(clip: bytes) -> FloatArray:
    """Return the samples of `clip` in the range -1 to 1."""
    options = {
        "format_whitelist": ",".join(ALLOWED_DEMUXERS),
        "codec_whitelist": ",".join(ALLOWED_DECODERS),
    }
    try:
        with av.open(io.BytesIO(clip), "r", container_options=options) as container:
            chunks = [frame.to_ndarray()[0] for frame in _read_resampled_frames(container)]
    # The resampler raises ValueError when the sample format changes within a stream.
    except (av.FFmpegError, ValueError) as error:
        raise UndecodableClipError(f"clip cannot be decoded: {error}") from error
    if not chunks:
        raise UndecodableClipError("clip has no audio samples")
    return np.concatenate(chunks).astype(np.float32) / INT16_FULL_SCALE


def _read_resampled_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    if not container.streams.audio:
        raise UndecodableClipError("clip has no audio stream")
    stream = container.streams.audio[0]
    if not stream.codec_context or stream.codec_context.name not in ALLOWED_DECODERS:
        raise UndecodableClipError(f"clip's decoder must be one of {ALLOWED_DECODERS}")

    # Integer output cannot carry the NaN or infinity that a float WAV can hold.
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    # Frames are counted because a header's duration can be absent or false.
    duration_seconds = 0.0
    for frame in container.decode(stream):
        if frame.sample_rate > MAX_SAMPLE_RATE:
            raise UndecodableClipError(
                f"clip's sample rate must be at most {MAX_SAMPLE_RATE} Hz; got {frame.sample_rate}"
            )
        duration_seconds += frame.samples / frame.sample_rate
        if duration_seconds > MAX_DURATION_SECONDS:
            raise ClipTooLongError(f"clip duration must be at most {MAX_DURATION_SECONDS} s")
        yield from resampler.resample(frame)
    yield from resampler.resample(None)

"""Reads trusted audio files of any format, and encodes clips as a recorder would."""

import io
from pathlib import Path

import av
import numpy as np

from app.speech.framing import SAMPLE_RATE, FloatArray

# Container: (encoder, sample rate).
ENCODINGS = {
    "mp4": ("aac", 44_100),
    "webm": ("libopus", 48_000),
    "wav": ("pcm_s16le", SAMPLE_RATE),
}
BIT_RATE = 64_000


def read_audio_file(path: Path) -> FloatArray:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    with av.open(path) as container:
        frames = [*container.decode(audio=0), None]
        chunks = [chunk.to_ndarray()[0] for frame in frames for chunk in resampler.resample(frame)]
    return np.concatenate(chunks)


def encode_clip(samples: FloatArray, container_format: str) -> bytes:
    encoder, sample_rate = ENCODINGS[container_format]
    frame = av.AudioFrame.from_ndarray(samples.astype(np.float32)[None], "flt", "mono")
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    output = io.BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(encoder, rate=sample_rate, layout="mono", bit_rate=BIT_RATE)
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()

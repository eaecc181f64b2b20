"""Recorded and generated audio for the speech tests."""

import io
import wave
from pathlib import Path

import numpy as np

from app.speech.decoding import decode_clip
from app.speech.framing import SAMPLE_RATE, FloatArray

CLIPS_DIRECTORY = Path(__file__).parent / "clips"


def read_clip(file_name: str) -> bytes:
    return (CLIPS_DIRECTORY / file_name).read_bytes()


def read_samples(file_name: str) -> FloatArray:
    return decode_clip(read_clip(file_name))


def encode_wav(samples: FloatArray, sample_rate: int = SAMPLE_RATE) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(2)
        writer.setframerate(sample_rate)
        writer.writeframes((np.clip(samples, -1, 1) * 32767).astype("<i2").tobytes())
    return output.getvalue()


def generate_silence(seconds: float) -> FloatArray:
    return np.zeros(round(seconds * SAMPLE_RATE))


def generate_noise(sample_count: int, level: float) -> FloatArray:
    return np.random.default_rng(0).normal(0, level, sample_count)


def generate_glide(start_hz: float, end_hz: float, harmonic_count: int = 6) -> FloatArray:
    """Return 0.4 s of harmonics whose pitch moves from `start_hz` to `end_hz`."""
    frequencies_hz = np.geomspace(start_hz, end_hz, round(0.4 * SAMPLE_RATE))
    phases = 2 * np.pi * np.cumsum(frequencies_hz) / SAMPLE_RATE
    harmonic_numbers = np.arange(1, harmonic_count + 1)
    return (0.2 / harmonic_numbers) @ np.sin(np.outer(harmonic_numbers, phases))


def pad_with_silence(samples: FloatArray, seconds: float = 0.5) -> FloatArray:
    return np.pad(samples, round(seconds * SAMPLE_RATE))

"""Simulates other voices and rooms on a waveform."""

import numpy as np

from app.speech.framing import SAMPLE_RATE, FloatArray
from training.noise import generate_room_noise, round_up_fft_length

SPEECH_LEVEL_WINDOW_LENGTH = SAMPLE_RATE // 5
# Output lengths are multiples of this, which keeps the inverse transform fast.
RESAMPLING_BLOCK_LENGTH = 256


def change_speed(samples: FloatArray, speed: float) -> FloatArray:
    """Multiply the tempo, pitch and formants by approximately `speed`."""
    input_length = round_up_fft_length(len(samples))
    output_length = RESAMPLING_BLOCK_LENGTH * round(input_length / speed / RESAMPLING_BLOCK_LENGTH)
    resampled = np.fft.irfft(np.fft.rfft(samples, input_length), output_length)
    return resampled[: len(samples) * output_length // input_length]


def add_pauses(samples: FloatArray, lead_seconds: float, tail_seconds: float) -> FloatArray:
    return np.pad(samples, (int(lead_seconds * SAMPLE_RATE), int(tail_seconds * SAMPLE_RATE)))


def add_reverberation(
    samples: FloatArray, direct_to_reverberant_db: float, generator: np.random.Generator
) -> FloatArray:
    """Convolve `samples` with a room response that decays by 60 dB in 0.2-0.6 s."""
    response_length = int(generator.uniform(0.2, 0.6) * SAMPLE_RATE)
    response = generator.standard_normal(response_length) * np.logspace(0, -3, response_length)
    response *= 10 ** (-direct_to_reverberant_db / 20) / np.linalg.norm(response)
    response[0] = 1
    fft_length = round_up_fft_length(len(samples) + response_length)
    spectrum = np.fft.rfft(samples, fft_length) * np.fft.rfft(response, fft_length)
    return np.fft.irfft(spectrum)[: len(samples)]


def add_room_noise(
    samples: FloatArray, signal_to_noise_db: float, generator: np.random.Generator
) -> FloatArray:
    """Add noise `signal_to_noise_db` below the level of the loudest 200 ms of `samples`."""
    energies = np.cumsum(np.pad(samples, (SPEECH_LEVEL_WINDOW_LENGTH, 0)) ** 2)
    window_energies = energies[SPEECH_LEVEL_WINDOW_LENGTH:] - energies[:-SPEECH_LEVEL_WINDOW_LENGTH]
    speech_level = np.sqrt(window_energies.max() / SPEECH_LEVEL_WINDOW_LENGTH)
    noise_level = speech_level * 10 ** (-signal_to_noise_db / 20)
    return samples + noise_level * generate_room_noise(len(samples), generator)


def scale_to_peak(samples: FloatArray, peak: float) -> FloatArray:
    return (samples * peak / np.abs(samples).max()).astype(np.float32)

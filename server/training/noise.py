"""Generated sounds that are not speech."""

import numpy as np

from app.speech.framing import SAMPLE_RATE, FloatArray

# Transforms of this length and its multiples are fast.
FFT_BLOCK_LENGTH = 4096


def round_up_fft_length(sample_count: int) -> int:
    return FFT_BLOCK_LENGTH * (sample_count // FFT_BLOCK_LENGTH + 1)


def generate_room_noise(sample_count: int, generator: np.random.Generator) -> FloatArray:
    """Return unit-variance noise between white and brown, with mains hum in 30% of calls."""
    frequencies = np.fft.rfftfreq(round_up_fft_length(sample_count), 1 / SAMPLE_RATE)
    real_parts, imaginary_parts = generator.standard_normal((2, len(frequencies)))
    gains = np.maximum(frequencies, 50) ** -generator.uniform(0, 1)
    noise = np.fft.irfft((real_parts + 1j * imaginary_parts) * gains)[:sample_count]
    noise /= noise.std()
    if generator.random() < 0.3:
        mains_hz = np.full(sample_count, generator.choice([50, 60]))
        noise += generator.uniform(0.1, 0.7) * _generate_harmonics(mains_hz, 3, generator)
    return noise / noise.std()


def generate_non_speech(generator: np.random.Generator) -> FloatArray:
    """Return 1-3 s of room noise, alone or with a noise burst, a knock or a beep."""
    noise_level = 10 ** generator.uniform(-4, -1.5)
    clip = noise_level * generate_room_noise(int(generator.uniform(1, 3) * SAMPLE_RATE), generator)
    generate_event = generator.choice([None, _generate_burst, _generate_knock, _generate_beep])
    if generate_event:
        event = generate_event(int(generator.uniform(0.1, 0.9) * SAMPLE_RATE), generator)
        start = generator.integers(len(clip) - len(event))
        clip[start : start + len(event)] += (
            event / np.abs(event).max() * generator.uniform(0.05, 0.7)
        )
    return clip.astype(np.float32)


def _generate_burst(sample_count: int, generator: np.random.Generator) -> FloatArray:
    envelope = np.hanning(sample_count) ** generator.uniform(0.1, 2)
    return generate_room_noise(sample_count, generator) * envelope


def _generate_knock(sample_count: int, generator: np.random.Generator) -> FloatArray:
    times = np.arange(sample_count) / SAMPLE_RATE
    mode_frequencies = 80 * 2 ** generator.uniform(0, 5, (4, 1))
    decay_times = generator.uniform(0.005, 0.1, (4, 1))
    return (np.sin(2 * np.pi * mode_frequencies * times) * np.exp(-times / decay_times)).sum(axis=0)


def _generate_beep(sample_count: int, generator: np.random.Generator) -> FloatArray:
    start_hz = 100 * 2 ** generator.uniform(0, 4)
    end_hz = start_hz * generator.choice([1, generator.uniform(0.6, 1.6)])
    frequencies_hz = np.linspace(start_hz, end_hz, sample_count)
    envelope = np.hanning(sample_count) ** generator.uniform(0, 1)
    return _generate_harmonics(frequencies_hz, generator.choice([1, 1, 3, 8]), generator) * envelope


def _generate_harmonics(
    frequencies_hz: FloatArray, harmonic_count: int, generator: np.random.Generator
) -> FloatArray:
    phases = 2 * np.pi * np.cumsum(frequencies_hz) / SAMPLE_RATE
    harmonics = np.sin(np.outer(np.arange(1, harmonic_count + 1), phases))
    return generator.uniform(0.2, 1, harmonic_count) @ harmonics

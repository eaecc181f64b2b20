"""Resynthesises a recording in another voice with Praat's pitch-synchronous overlap-add."""

from collections.abc import Iterator, Sequence

import numpy as np
from parselmouth import Pitch, Sound, praat

from app.speech.framing import SAMPLE_RATE, FloatArray
from app.speech.pitch import MAX_PITCH_HZ, MIN_PITCH_HZ
from training.audio_files import read_audio_file
from training.recordings import Recording

SPEAKER_PITCH_RECORDING_COUNT = 100
TARGET_PITCH_RANGE_HZ = (100, 300)
# Across speakers, formants rise by about 15% per octave of pitch.
FORMANT_OCTAVES_PER_PITCH_OCTAVE = 0.2
MAX_FORMANT_DEVIATION_OCTAVES = 0.2
PITCH_RANGE_FACTOR = 1
DURATION_FACTOR_RANGE = (0.8, 1.25)


def measure_speaker_pitch(recordings: Sequence[Recording]) -> float:
    """Return the median pitch in Hz of one speaker's `recordings`."""
    sounds = (
        Sound(read_audio_file(recording.path), SAMPLE_RATE)
        for recording in recordings[:SPEAKER_PITCH_RECORDING_COUNT]
    )
    pitches_hz = np.concatenate(
        [_analyze_pitch(sound).selected_array["frequency"] for sound in sounds]
    )
    return float(np.median(pitches_hz[pitches_hz > 0]))


def generate_voices(
    samples: FloatArray, speaker_pitch_hz: float, voice_count: int, generator: np.random.Generator
) -> Iterator[FloatArray]:
    """Yield `samples` with a random pitch, vocal tract length and tempo."""
    sound = Sound(samples, SAMPLE_RATE)
    pitch = _analyze_pitch(sound)
    # Praat cuts unvoiced intervals at random positions.
    praat.run(f"random_initializeWithSeedUnsafelyButPredictably({generator.integers(2**31)})")
    for _ in range(voice_count):
        pitch_factor = 2 ** generator.uniform(*np.log2(TARGET_PITCH_RANGE_HZ)) / speaker_pitch_hz
        formant_deviation = 2 ** (MAX_FORMANT_DEVIATION_OCTAVES * generator.uniform(-1, 1))
        converted_sound = praat.call(
            [sound, pitch],
            "Change speaker",
            pitch_factor**FORMANT_OCTAVES_PER_PITCH_OCTAVE * formant_deviation,
            pitch_factor,
            PITCH_RANGE_FACTOR,
            generator.uniform(*DURATION_FACTOR_RANGE),
        )
        yield converted_sound.values[0]


def _analyze_pitch(sound: Sound) -> Pitch:
    return sound.to_pitch(pitch_floor=MIN_PITCH_HZ, pitch_ceiling=MAX_PITCH_HZ)

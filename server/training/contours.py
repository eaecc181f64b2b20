"""Generated pitch tracks, which cover more ways of saying each tone than a few speakers do."""

import numpy as np

from app.speech.framing import FRAMES_PER_SECOND, FloatArray, resample_curve
from app.speech.pitch import PitchTrack

# Per tone, each variant's pitch on Chao's scale (1 lowest, 5 highest) at evenly spaced times, and
# its typical duration in seconds.
TONE_VARIANTS = {
    1: [
        ((4.7, 4.7, 4.7, 4.7, 4.7, 4.7), 0.38),
        ((4.9, 4.6, 4.5, 4.4, 4.4, 4.4), 0.36),
    ],
    2: [
        ((2.8, 2.7, 3.0, 3.7, 4.5, 5.0), 0.36),
        ((2.5, 2.9, 3.4, 3.9, 4.4, 4.7), 0.34),
        ((2.9, 2.5, 2.5, 2.8, 3.4, 4.0), 0.36),
        ((3.2, 2.6, 2.4, 2.6, 3.2, 3.7), 0.34),
    ],
    3: [
        ((2.6, 1.6, 1.0, 1.1, 2.0, 3.1), 0.58),
        ((2.4, 1.6, 1.0, 1.0, 1.5, 2.1), 0.46),
        ((2.9, 2.3, 1.6, 1.0, 0.6, 0.5), 0.30),
        ((2.9, 2.5, 1.9, 1.3, 0.7, 0.3), 0.26),
    ],
    4: [
        ((5.0, 5.0, 4.4, 3.4, 2.2, 1.3), 0.28),
        ((5.2, 4.7, 3.9, 3.0, 2.2, 1.6), 0.28),
        ((5.0, 4.9, 4.5, 3.9, 3.3, 2.8), 0.24),
    ],
}
CREAK_PROBABILITIES = {1: 0.02, 2: 0.08, 3: 0.55, 4: 0.3}
# Decibels per semitone: a voice loses most level at the bottom of its range.
LEVEL_SLOPE_RANGES = {1: (-0.5, 1), 2: (-0.8, 0.8), 3: (0.6, 2.5), 4: (0, 1.3)}
# Mid-range pitch of men, women and children.
VOICE_PITCHES_HZ = (125, 225, 280)
VOICE_PROBABILITIES = (0.45, 0.45, 0.1)


def generate_pitch_track(tone: int, generator: np.random.Generator) -> PitchTrack:
    variants = TONE_VARIANTS[tone]
    chao_levels, typical_seconds = variants[generator.integers(len(variants))]
    frame_count = max(10, int(typical_seconds * generator.lognormal(0, 0.33) * FRAMES_PER_SECOND))
    semitones = _generate_semitones(np.array(chao_levels), frame_count, generator)

    positions = np.linspace(0, 1, frame_count)
    fade = np.exp(-positions * 20) + np.exp((positions - 1) * generator.uniform(3, 12))
    levels_db = (
        generator.uniform(*LEVEL_SLOPE_RANGES[tone]) * semitones
        + resample_curve(generator.normal(0, 2, 6), frame_count)
        - generator.uniform(8, 25) * fade
    )
    periodicities = generator.normal(generator.uniform(0.8, 1.03) - 0.3 * fade, 0.03)
    track = PitchTrack(levels_db, semitones, np.clip(periodicities, 0, 1))
    if generator.random() < CREAK_PROBABILITIES[tone]:
        track = _add_creak(track, generator)
    return _add_reverberant_tail(track, generator) if generator.random() < 0.4 else track


def _generate_semitones(
    chao_levels: FloatArray, frame_count: int, generator: np.random.Generator
) -> FloatArray:
    knot_positions = np.linspace(0, 1, len(chao_levels))
    knot_levels = generator.normal(chao_levels, 0.12) + generator.normal(0, 0.25) * knot_positions
    curve = np.polynomial.Polynomial.fit(knot_positions, knot_levels, deg=4)
    levels = curve(np.linspace(0, 1, frame_count) ** generator.lognormal(0, 0.18))

    voice_pitch_hz = generator.choice(VOICE_PITCHES_HZ, p=VOICE_PROBABILITIES)
    mid_semitones = generator.normal(12 * np.log2(voice_pitch_hz), 2.5)
    semitones_per_level = generator.uniform(1.4, 3.5)
    consonant_perturbation = generator.normal(0.3, 1.3) * np.exp(-np.arange(frame_count) / 3)
    jitter = generator.normal(0, generator.uniform(0.02, 0.2), frame_count)
    return mid_semitones + (levels - 3) * semitones_per_level + consonant_perturbation + jitter


def _add_creak(track: PitchTrack, generator: np.random.Generator) -> PitchTrack:
    """Make the lowest frames quieter, less periodic and irregular in pitch."""
    is_creaky = track.semitones < np.quantile(track.semitones, generator.uniform(0.1, 0.4))
    pitch_errors = resample_curve(generator.normal(-0.5, 2, 10), len(is_creaky))
    creak_periodicities = resample_curve(generator.uniform(0.2, 0.7, 10), len(is_creaky))
    return PitchTrack(
        levels_db=track.levels_db - is_creaky * generator.uniform(0, 10),
        semitones=track.semitones + is_creaky * pitch_errors,
        periodicities=np.where(is_creaky, creak_periodicities, track.periodicities),
    )


def _add_reverberant_tail(track: PitchTrack, generator: np.random.Generator) -> PitchTrack:
    frame_count = generator.integers(2, 12)
    tail_semitones = generator.choice(track.semitones[-8:])
    return PitchTrack(
        levels_db=np.append(track.levels_db, track.levels_db[-1] - np.arange(frame_count)),
        semitones=np.append(track.semitones, generator.normal(tail_semitones, 0.3, frame_count)),
        periodicities=np.append(track.periodicities, generator.uniform(0.4, 0.8, frame_count)),
    )

"""Builds training examples from augmented recordings and generated signals."""

from collections.abc import Iterable, Sequence
from concurrent.futures import Executor
from contextlib import suppress
from dataclasses import dataclass
from itertools import chain

import numpy as np

from app.speech.features import ClipFeatures, build_contour, extract_features
from app.speech.framing import FloatArray
from app.speech.pinyin import FULL_TONES, SYLLABLES
from app.speech.recognition import NON_SPEECH_INDEX
from app.speech.segmentation import NoSpeechError
from training import acoustics
from training.audio_files import read_audio_file
from training.contours import generate_pitch_track
from training.noise import generate_non_speech
from training.recordings import Recording, group_by_speaker
from training.voice_conversion import generate_voices, measure_speaker_pitch

TRAINING_SEED = 1
CONVERSION_SEED = 3
VARIANTS_PER_RECORDING = 5
CONVERTED_VOICES_PER_RECORDING = 3
NON_SPEECH_CLIP_COUNT = 2500
GENERATED_CONTOURS_PER_TONE = 8000


@dataclass(frozen=True)
class Example:
    """`inputs` is float16 to halve memory use; `speaker` is None for a generated example."""

    inputs: FloatArray
    label: int
    speaker: str | None = None


@dataclass(frozen=True)
class Dataset:
    syllable_examples: list[Example]
    tone_examples: list[Example]

    def exclude_speaker(self, speaker: str) -> "Dataset":
        return Dataset(
            [example for example in self.syllable_examples if example.speaker != speaker],
            [example for example in self.tone_examples if example.speaker != speaker],
        )


def build_datasets(recordings: list[Recording], executor: Executor) -> tuple[Dataset, Dataset]:
    """Return the datasets of the recorded and of the converted voices."""
    generated_part = executor.submit(build_generated_examples)
    recorded_parts = executor.map(build_recorded_examples, recordings, chunksize=32)
    pitches_by_speaker = {
        speaker: measure_speaker_pitch(speaker_recordings)
        for speaker, speaker_recordings in group_by_speaker(recordings).items()
    }
    pitches_hz = [pitches_by_speaker[recording.speaker] for recording in recordings]
    converted_parts = executor.map(build_converted_examples, recordings, pitches_hz, chunksize=32)
    return (
        _merge_datasets([*recorded_parts, generated_part.result()]),
        _merge_datasets([*converted_parts, generated_part.result()]),
    )


def _merge_datasets(parts: Sequence[Dataset]) -> Dataset:
    return Dataset(
        list(chain.from_iterable(part.syllable_examples for part in parts)),
        list(chain.from_iterable(part.tone_examples for part in parts)),
    )


def build_recorded_examples(recording: Recording) -> Dataset:
    generator = recording.create_generator(TRAINING_SEED)
    samples = read_audio_file(recording.path)
    variants = (
        acoustics.change_speed(samples, 2 ** generator.uniform(-0.25, 0.25))
        for _ in range(VARIANTS_PER_RECORDING)
    )
    return _build_variant_examples(recording, variants, generator)


def build_converted_examples(recording: Recording, speaker_pitch_hz: float) -> Dataset:
    generator = recording.create_generator(CONVERSION_SEED)
    samples = read_audio_file(recording.path)
    variants = generate_voices(samples, speaker_pitch_hz, CONVERTED_VOICES_PER_RECORDING, generator)
    return _build_variant_examples(recording, variants, generator)


def _build_variant_examples(
    recording: Recording, variants: Iterable[FloatArray], generator: np.random.Generator
) -> Dataset:
    clips = (_add_random_room(samples, generator) for samples in variants)
    pinyin, speaker = recording.pinyin, recording.speaker

    syllable_examples, tone_examples = [], []
    for features in _extract_voiced_features(clips):
        spectrogram = features.spectrogram.astype(np.float16)
        syllable_examples.append(Example(spectrogram, SYLLABLES.index(pinyin.syllable), speaker))
        if pinyin.tone in FULL_TONES:
            contour = features.contour.astype(np.float16)
            tone_examples.append(Example(contour, FULL_TONES.index(pinyin.tone), speaker))
    return Dataset(syllable_examples, tone_examples)


def build_generated_examples() -> Dataset:
    generator = np.random.default_rng(TRAINING_SEED)
    clips = (generate_non_speech(generator) for _ in range(NON_SPEECH_CLIP_COUNT))
    non_speech_examples = [
        Example(features.spectrogram.astype(np.float16), NON_SPEECH_INDEX)
        for features in _extract_voiced_features(clips)
    ]
    tone_examples = [
        Example(build_contour(generate_pitch_track(tone, generator)).astype(np.float16), tone_index)
        for tone_index, tone in enumerate(FULL_TONES)
        for _ in range(GENERATED_CONTOURS_PER_TONE)
    ]
    return Dataset(non_speech_examples, tone_examples)


def _extract_voiced_features(clips: Iterable[FloatArray]) -> list[ClipFeatures]:
    """Skip the clips that fail the voicing check, since those never reach a network."""
    features = []
    for samples in clips:
        with suppress(NoSpeechError):
            features.append(extract_features(samples))
    return features


def _add_random_room(samples: FloatArray, generator: np.random.Generator) -> FloatArray:
    if generator.random() < 0.85:
        samples = acoustics.add_pauses(samples, generator.uniform(0.1, 0.25), 0.2)
    if generator.random() < 0.65:
        samples = acoustics.add_reverberation(samples, generator.uniform(3, 25), generator)
    if generator.random() < 0.9:
        samples = acoustics.add_room_noise(samples, generator.uniform(10, 45), generator)
    return acoustics.scale_to_peak(samples, 0.5)

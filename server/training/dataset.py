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
from training.recordings import Recording

TRAINING_SEED = 1
VARIANTS_PER_RECORDING = 5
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


def build_dataset(recordings: Sequence[Recording], executor: Executor) -> Dataset:
    generated_part = executor.submit(build_generated_examples)
    parts = [
        *executor.map(build_recorded_examples, recordings, chunksize=32),
        generated_part.result(),
    ]
    return Dataset(
        list(chain.from_iterable(part.syllable_examples for part in parts)),
        list(chain.from_iterable(part.tone_examples for part in parts)),
    )


def build_recorded_examples(recording: Recording) -> Dataset:
    generator = recording.create_generator(TRAINING_SEED)
    samples = read_audio_file(recording.path)
    variants = (_augment_waveform(samples, generator) for _ in range(VARIANTS_PER_RECORDING))
    pinyin, speaker = recording.pinyin, recording.speaker

    syllable_examples, tone_examples = [], []
    for features in _extract_voiced_features(variants):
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


def _augment_waveform(samples: FloatArray, generator: np.random.Generator) -> FloatArray:
    samples = acoustics.change_speed(samples, 2 ** generator.uniform(-0.25, 0.25))
    if generator.random() < 0.85:
        samples = acoustics.add_pauses(samples, generator.uniform(0.1, 0.25), 0.2)
    if generator.random() < 0.65:
        samples = acoustics.add_reverberation(samples, generator.uniform(3, 25), generator)
    if generator.random() < 0.9:
        samples = acoustics.add_room_noise(samples, generator.uniform(10, 45), generator)
    return acoustics.scale_to_peak(samples, 0.5)

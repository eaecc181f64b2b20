"""Passes recordings through a simulated room, AAC and the server's own recognition."""

from collections.abc import Sequence
from dataclasses import dataclass

from app.speech.decoding import decode_clip
from app.speech.features import extract_features
from app.speech.framing import SAMPLE_RATE, FloatArray
from app.speech.pinyin import FULL_TONES, Pinyin
from app.speech.recognition import Recognition, Recognizer
from app.speech.segmentation import NoSpeechError
from training import acoustics
from training.audio_files import encode_clip, read_audio_file
from training.recordings import Recording

# Differs from the training seed, so no room or noise of the training set recurs.
EVALUATION_SEED = 2
PAUSE_RANGE_SECONDS = (0.2, 0.6)
DIRECT_TO_REVERBERANT_RANGE_DB = (10, 20)
SIGNAL_TO_NOISE_RANGE_DB = (15, 30)
PEAK_RANGE = (0.05, 0.9)
MAX_RECORDING_SECONDS = 3


@dataclass(frozen=True)
class Trial:
    """`recognition` is None when the clip was rejected as silence or noise."""

    spoken: Pinyin
    is_truncated: bool
    recognition: Recognition | None


def run_trials(recordings: Sequence[Recording], recognizer: Recognizer) -> list[Trial]:
    return [
        Trial(
            recording.pinyin,
            recording.is_truncated,
            recognize_through_aac(_simulate_room(recording), recognizer),
        )
        for recording in recordings
        if recording.pinyin.tone in FULL_TONES
    ]


def recognize_through_aac(samples: FloatArray, recognizer: Recognizer) -> Recognition | None:
    decoded_samples = decode_clip(encode_clip(samples, "mp4"))
    try:
        return recognizer.classify_features(extract_features(decoded_samples))
    except NoSpeechError:
        return None


def _simulate_room(recording: Recording) -> FloatArray:
    generator = recording.create_generator(EVALUATION_SEED)
    lead_seconds, tail_seconds = generator.uniform(*PAUSE_RANGE_SECONDS, size=2)
    direct_to_reverberant_db = generator.uniform(*DIRECT_TO_REVERBERANT_RANGE_DB)
    signal_to_noise_db = generator.uniform(*SIGNAL_TO_NOISE_RANGE_DB)

    samples = acoustics.add_pauses(read_audio_file(recording.path), lead_seconds, tail_seconds)
    samples = acoustics.add_reverberation(samples, direct_to_reverberant_db, generator)
    samples = acoustics.add_room_noise(samples, signal_to_noise_db, generator)
    samples = acoustics.scale_to_peak(samples, generator.uniform(*PEAK_RANGE))
    return samples[: MAX_RECORDING_SECONDS * SAMPLE_RATE]

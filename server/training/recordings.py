"""Lists a directory of `<speaker>/<syllable><tone>.<extension>` recordings."""

import logging
import zlib
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from app.speech.pinyin import FULL_TONES, NEUTRAL_TONE, SYLLABLES, Pinyin
from training.phonology import split_syllable

logger = logging.getLogger(__name__)

PINYIN_BY_FILE_STEM = {
    f"{syllable}{tone}": Pinyin(syllable, tone)
    for syllable in SYLLABLES
    for tone in (*FULL_TONES, NEUTRAL_TONE)
}

# This speaker's clips stop after about 0.3 s, before a closing glide or nasal: "an", "ai" and "ao"
# are all recorded as "a". Only the finals that end in their main vowel are complete.
TRUNCATED_SPEAKER = "gcin-lo"
OPEN_FINALS = {"a", "ia", "ua", "o", "uo", "io", "e", "ie", "ve", "i", "u", "v", "apical"}


@dataclass(frozen=True)
class Recording:
    path: Path
    speaker: str
    pinyin: Pinyin

    @property
    def is_truncated(self) -> bool:
        _, final = split_syllable(self.pinyin.syllable)
        return self.speaker == TRUNCATED_SPEAKER and final not in OPEN_FINALS

    def create_generator(self, seed: int) -> np.random.Generator:
        """Return a generator that depends only on `seed` and the recording's name."""
        return np.random.default_rng(
            [seed, zlib.crc32(f"{self.speaker}/{self.path.stem}".encode())]
        )


def list_recordings(directory: Path) -> list[Recording]:
    paths = sorted(directory.glob("*/*.*"))
    recordings = [
        Recording(path, path.parent.name, PINYIN_BY_FILE_STEM[path.stem])
        for path in paths
        if path.stem in PINYIN_BY_FILE_STEM
    ]
    if not recordings:
        raise ValueError(f"directory must hold <speaker>/<syllable><tone> files; got {directory}")
    if skipped_count := len(paths) - len(recordings):
        logger.warning("skipped %d files not named after a known syllable", skipped_count)
    return recordings


def group_by_speaker(recordings: list[Recording]) -> dict[str, list[Recording]]:
    recordings_by_speaker: dict[str, list[Recording]] = {}
    for recording in recordings:
        recordings_by_speaker.setdefault(recording.speaker, []).append(recording)
    return recordings_by_speaker

"""Converts Debian's gcin-voice package to `<speaker>/<syllable><tone>.wav` recordings."""

import argparse
from pathlib import Path

from pypinyin.style.bopomofo import converter

from app.speech.pinyin import SYLLABLES
from training.audio_files import encode_clip, read_audio_file

SPEAKERS_BY_FILE_NAME = {"3.ogg": "gcin-liu", "5.ogg": "gcin-lo"}
DIRECTORY_SUFFIXES_BY_TONE = {1: "", 2: "2", 3: "3", 4: "4", 5: "1"}
ZHUYIN_NEUTRAL_TONE_MARK = "˙"


def import_syllable(syllable: str, source_directory: Path, recordings_directory: Path) -> None:
    zhuyin = converter.to_bopomofo(syllable).strip(ZHUYIN_NEUTRAL_TONE_MARK)
    for tone, suffix in DIRECTORY_SUFFIXES_BY_TONE.items():
        for file_name, speaker in SPEAKERS_BY_FILE_NAME.items():
            source_path = source_directory / f"{zhuyin}{suffix}" / file_name
            if source_path.exists():
                output_path = recordings_directory / speaker / f"{syllable}{tone}.wav"
                output_path.parent.mkdir(parents=True, exist_ok=True)
                output_path.write_bytes(encode_clip(read_audio_file(source_path), "wav"))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("source_directory", type=Path, help="the package's ogg directory")
    parser.add_argument("recordings_directory", type=Path)
    arguments = parser.parse_args()
    for syllable in SYLLABLES:
        import_syllable(syllable, arguments.source_directory, arguments.recordings_directory)


if __name__ == "__main__":
    main()

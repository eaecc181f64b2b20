"""Trains one model on all speakers, and one without each speaker for cross-validation."""

import argparse
import logging
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path

from app.speech.recognition import (
    CONVERTED_SYLLABLE_MODEL_FILE_NAME,
    SYLLABLE_MODEL_FILE_NAME,
    TONE_MODEL_FILE_NAME,
)
from training.dataset import Dataset, build_datasets
from training.fitting import train_syllable_model, train_tone_model
from training.model_directories import get_model_directory
from training.recordings import list_recordings

logger = logging.getLogger(__name__)


def train_model(
    recorded_dataset: Dataset,
    converted_dataset: Dataset,
    models_directory: Path,
    held_out_speaker: str | None,
) -> None:
    output_directory = get_model_directory(models_directory, held_out_speaker)
    output_directory.mkdir(parents=True, exist_ok=True)
    if held_out_speaker:
        recorded_dataset = recorded_dataset.exclude_speaker(held_out_speaker)
        converted_dataset = converted_dataset.exclude_speaker(held_out_speaker)
    train_syllable_model(
        recorded_dataset.syllable_examples,
        output_directory / SYLLABLE_MODEL_FILE_NAME,
        time_stride=1,
    )
    train_syllable_model(
        converted_dataset.syllable_examples,
        output_directory / CONVERTED_SYLLABLE_MODEL_FILE_NAME,
        time_stride=2,
    )
    train_tone_model(recorded_dataset.tone_examples, output_directory / TONE_MODEL_FILE_NAME)
    logger.info("wrote %s", output_directory)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("recordings_directory", type=Path)
    parser.add_argument("models_directory", type=Path)
    parser.add_argument("--process-count", type=int, default=2)
    arguments = parser.parse_args()
    logging.basicConfig(format="%(message)s")
    logger.setLevel(logging.INFO)

    recordings = [
        recording
        for recording in list_recordings(arguments.recordings_directory)
        if not recording.is_truncated
    ]
    speakers = sorted({recording.speaker for recording in recordings})
    with ProcessPoolExecutor(arguments.process_count) as executor:
        datasets = build_datasets(recordings, executor)
        futures = [
            executor.submit(train_model, *datasets, arguments.models_directory, held_out_speaker)
            for held_out_speaker in (None, *speakers)
        ]
        for future in futures:
            future.result()


if __name__ == "__main__":
    main()

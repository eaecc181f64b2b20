"""Measures the server's model on recordings outside its training set, and on generated noise."""

import argparse
from pathlib import Path

import numpy as np

from app.speech.recognition import WEIGHTS_DIRECTORY, Recognizer
from app.speech.scoring import load_thresholds
from training.metrics import measure_trial
from training.noise import generate_non_speech
from training.recordings import group_by_speaker, list_recordings
from training.report import format_report
from training.trials import EVALUATION_SEED, recognize_through_aac, run_trials

NON_SPEECH_CLIP_COUNT = 200


def count_scored_non_speech(recognizer: Recognizer) -> int:
    generator = np.random.default_rng(EVALUATION_SEED)
    return sum(
        recognize_through_aac(generate_non_speech(generator), recognizer) is not None
        for _ in range(NON_SPEECH_CLIP_COUNT)
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("recordings_directory", type=Path)
    arguments = parser.parse_args()

    recognizer, thresholds = Recognizer(WEIGHTS_DIRECTORY), load_thresholds(WEIGHTS_DIRECTORY)
    recordings_by_speaker = group_by_speaker(list_recordings(arguments.recordings_directory))
    measurements_by_speaker = {
        speaker: [measure_trial(trial, thresholds) for trial in run_trials(recordings, recognizer)]
        for speaker, recordings in recordings_by_speaker.items()
    }
    print(format_report(measurements_by_speaker))
    print(f"Non-speech scored: {count_scored_non_speech(recognizer)} of {NON_SPEECH_CLIP_COUNT}")


if __name__ == "__main__":
    main()

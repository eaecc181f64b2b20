"""Scores each speaker with a model and margins that were fitted on the other speakers.

Also writes the margins of the model trained on all speakers.
"""

import argparse
from pathlib import Path

from app.speech.recognition import Recognizer
from app.speech.scoring import MARGINS_FILE_NAME
from training.calibration import calibrate_margins
from training.metrics import measure_trial
from training.model_directories import get_model_directory
from training.recordings import group_by_speaker, list_recordings
from training.report import format_report
from training.trials import Trial, run_trials


def pool_trials(
    trials_by_speaker: dict[str, list[Trial]], held_out_speaker: str | None
) -> list[Trial]:
    return [
        trial
        for speaker, trials in trials_by_speaker.items()
        if speaker != held_out_speaker
        for trial in trials
    ]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("recordings_directory", type=Path)
    parser.add_argument("models_directory", type=Path, help="the output of training.train")
    arguments = parser.parse_args()

    recordings_by_speaker = group_by_speaker(list_recordings(arguments.recordings_directory))
    trials_by_speaker = {}
    for speaker, recordings in recordings_by_speaker.items():
        recognizer = Recognizer(get_model_directory(arguments.models_directory, speaker))
        trials_by_speaker[speaker] = run_trials(recordings, recognizer)

    measurements_by_speaker = {}
    for speaker, trials in trials_by_speaker.items():
        margins = calibrate_margins(pool_trials(trials_by_speaker, speaker))
        print(f"Margins without {speaker}: {margins}")
        measurements_by_speaker[speaker] = [measure_trial(trial, margins) for trial in trials]
    print(format_report(measurements_by_speaker))

    margins = calibrate_margins(pool_trials(trials_by_speaker, held_out_speaker=None))
    output_directory = get_model_directory(arguments.models_directory, held_out_speaker=None)
    (output_directory / MARGINS_FILE_NAME).write_text(margins.model_dump_json(indent=2) + "\n")


if __name__ == "__main__":
    main()

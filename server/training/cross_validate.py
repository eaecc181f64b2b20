"""Scores each speaker with a model and thresholds that were fitted on the other speakers.

Also writes the thresholds of the model trained on all speakers.
"""

import argparse
from pathlib import Path

from app.speech.recognition import Recognizer
from app.speech.scoring import THRESHOLDS_FILE_NAME
from training.calibration import calibrate_thresholds
from training.metrics import measure_trial
from training.model_directories import get_model_directory
from training.recordings import group_by_speaker, list_recordings
from training.report import format_report
from training.trials import Trial, run_trials


def pool_calibration_trials(
    trials_by_speaker: dict[str, list[Trial]], held_out_speaker: str | None
) -> list[Trial]:
    return [
        trial
        for speaker, trials in trials_by_speaker.items()
        if speaker != held_out_speaker
        for trial in trials
        if not trial.is_truncated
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

    all_measurements, complete_measurements = {}, {}
    for speaker, trials in trials_by_speaker.items():
        thresholds = calibrate_thresholds(pool_calibration_trials(trials_by_speaker, speaker))
        print(f"Thresholds without {speaker}: {thresholds}")
        all_measurements[speaker] = [measure_trial(trial, thresholds) for trial in trials]
        complete_measurements[speaker] = [
            measure_trial(trial, thresholds) for trial in trials if not trial.is_truncated
        ]
    print(f"\nWithout truncated recordings:\n{format_report(complete_measurements)}")
    print(f"\nAll recordings:\n{format_report(all_measurements)}")

    thresholds = calibrate_thresholds(
        pool_calibration_trials(trials_by_speaker, held_out_speaker=None)
    )
    output_directory = get_model_directory(arguments.models_directory, held_out_speaker=None)
    (output_directory / THRESHOLDS_FILE_NAME).write_text(
        thresholds.model_dump_json(indent=2) + "\n"
    )


if __name__ == "__main__":
    main()

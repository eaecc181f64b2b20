"""Formats measurements as a Markdown table."""

from itertools import chain
from statistics import fmean

from training.metrics import Measurement


def format_report(measurements_by_speaker: dict[str, list[Measurement]]) -> str:
    all_measurements = list(chain.from_iterable(measurements_by_speaker.values()))
    columns = {"All": all_measurements, **measurements_by_speaker}
    rows = [
        ["Metric", *columns],
        ["---"] * (len(columns) + 1),
        ["Clips", *(str(len(column)) for column in columns.values())],
        *(
            [metric, *(_format_mean(column, metric) for column in columns.values())]
            for metric in sorted(set(chain.from_iterable(all_measurements)))
        ),
    ]
    return "\n".join(f"| {' | '.join(row)} |" for row in rows)


def _format_mean(measurements: list[Measurement], metric: str) -> str:
    values = [measurement[metric] for measurement in measurements if metric in measurement]
    return f"{fmean(values):.1%}" if values else ""

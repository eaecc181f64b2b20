from pathlib import Path


def get_model_directory(models_directory: Path, held_out_speaker: str | None) -> Path:
    return models_directory / (f"without-{held_out_speaker}" if held_out_speaker else "all")

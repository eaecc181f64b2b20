"""Splits a pinyin syllable into the initial and final that are pronounced."""

import re

# Finals that pinyin abbreviates after an initial.
FULL_FINALS = {"iu": "iou", "ui": "uei", "un": "uen"}
# Spellings of a medial vowel that starts a syllable, longest first.
GLIDE_SPELLINGS = {"yu": "v", "yi": "i", "wu": "u", "y": "i", "w": "u"}


def split_syllable(syllable: str) -> tuple[str, str]:
    """Return (initial, final), such as ("j", "van") for "juan" and ("", "iou") for "you"."""
    for spelling, medial in GLIDE_SPELLINGS.items():
        if syllable.startswith(spelling):
            return "", medial + syllable.removeprefix(spelling)

    final = re.sub(r"^[^aeiouv]+", "", syllable)
    initial = syllable.removesuffix(final)
    if initial in {"j", "q", "x"} and final.startswith("u"):
        return initial, "v" + final[1:]
    if initial in {"z", "c", "s", "zh", "ch", "sh", "r"} and final == "i":
        return initial, "apical"
    if initial in {"b", "p", "m", "f"} and final == "o":
        return initial, "uo"
    return initial, FULL_FINALS.get(final, final)

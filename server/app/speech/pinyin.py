"""Numbered pinyin, such as `ma3` or `lv4`, and the syllables that the model knows."""

import re
from dataclasses import dataclass
from pathlib import Path

# In the order of the syllable network's outputs.
SYLLABLES = tuple((Path(__file__).parent / "weights" / "syllables.txt").read_text().split())
# In the order of the tone network's outputs.
FULL_TONES = (1, 2, 3, 4)
NEUTRAL_TONE = 5

# Alternative spellings, and the vowelless readings of 儿, 嗯 and 哼 as they are said in isolation.
SYLLABLE_ALIASES = {"lue": "lve", "nue": "nve", "r": "er", "n": "en", "ng": "en", "hng": "heng"}


@dataclass(frozen=True)
class Pinyin:
    syllable: str
    tone: int


def parse_pinyin(text: str) -> Pinyin:
    match = re.fullmatch(r"([a-z]{1,6})([1-5])", text)
    if not match:
        raise ValueError(f"pinyin must be a lowercase syllable and a tone 1-5; got {text!r}")
    syllable = SYLLABLE_ALIASES.get(match[1], match[1])
    if syllable not in SYLLABLES:
        raise ValueError(f"pinyin must be a Mandarin syllable; got {text!r}")
    return Pinyin(syllable, int(match[2]))

"""Matches blocked words: whole words in Cyrillic or Latin spelling, and substrings in Chinese."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

HAN_CHARACTER = re.compile(r"[\u3400-\u9fff]")
# A lower-case Latin letter, with or without a diacritic, or a Cyrillic one.
LETTER = r"[a-z\u00e0-\u024f\u0400-\u04ff]"

# What people type for each Cyrillic letter: transliterations, look-alikes, and the substitutes
# for ө and ү on keyboards that lack them.
CYRILLIC_SPELLINGS = {
    "а": "a", "б": "b", "в": "v w", "г": "g", "д": "d", "е": "e ye", "ё": "yo е", "ж": "j zh",
    "з": "z", "и": "i", "й": "i y и", "к": "k", "л": "l", "м": "m", "н": "n", "о": "o",
    "ө": "o u ö о у є", "п": "p", "р": "r p", "с": "s c", "т": "t", "у": "u y",
    "ү": "u v ü y у ї", "ф": "f", "х": "h kh x", "ц": "ts c", "ч": "ch", "ш": "sh", "щ": "sh",
    "ы": "y ii i", "ь": "i", "э": "e", "ю": "yu", "я": "ya ia",
}  # fmt: skip
SPELLING_UNIT = re.compile("kh|ch|sh|zh|ts|y[aeou]|.")


def normalize_text(text: str) -> str:
    """Fold case and width, drop invisible characters, and collapse whitespace."""
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    visible_text = "".join(char for char in folded_text if unicodedata.category(char) != "Cf")
    return " ".join(visible_text.split())


def build_unit_pattern(unit: str) -> str:
    """Match a letter or Latin digraph, and its counterparts in the other alphabet."""
    if unit == " ":
        return r"[\W_]*"
    if unit in CYRILLIC_SPELLINGS:
        counterparts = CYRILLIC_SPELLINGS[unit].split()
    else:
        counterparts = [
            letter for letter, spellings in CYRILLIC_SPELLINGS.items() if unit in spellings.split()
        ]
    return f"(?:{'|'.join([re.escape(unit), *counterparts])})"


def build_word_pattern(word: str) -> str:
    if HAN_CHARACTER.search(word):
        return " ?".join(map(re.escape, word.replace(" ", "")))
    spelling = "".join(map(build_unit_pattern, SPELLING_UNIT.findall(word)))
    return f"(?<!{LETTER}){spelling}(?!{LETTER})"


@lru_cache(maxsize=1)
def compile_words(words: frozenset[str]) -> list[re.Pattern[str]]:
    return [re.compile(build_word_pattern(normalize_text(word))) for word in words]


def find_blocked_word(text: str, blocked_words: Iterable[str]) -> str | None:
    """Return a part of `text` that matches one of `blocked_words`, if there is one."""
    normalized_text = normalize_text(text)
    # A letter typed three or more times stands for a single or a double one.
    variants = {
        re.sub(r"(.)\1{2,}", replacement, normalized_text)
        for replacement in (r"\g<0>", r"\1", r"\1\1")
    }
    for pattern in compile_words(frozenset(blocked_words)):
        for variant in variants:
            if match := pattern.search(variant):
                return match.group()
    return None

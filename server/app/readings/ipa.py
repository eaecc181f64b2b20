"""Converts CMUdict's ARPAbet to the General American IPA that the dictionary uses."""

import re

# A phone that is not listed is its own lower-case symbol.
IPA_SYMBOLS = {
    "AA": "ɑ",
    "AE": "æ",
    "AH": "ʌ",
    "AH0": "ə",
    "AO": "ɔ",
    "AW": "aʊ",
    "AY": "aɪ",
    "CH": "tʃ",
    "DH": "ð",
    "EH": "ɛ",
    "ER": "ɜr",
    "ER0": "ər",
    "EY": "eɪ",
    "G": "ɡ",
    "HH": "h",
    "IH": "ɪ",
    "IY": "i",
    "JH": "dʒ",
    "NG": "ŋ",
    "OW": "oʊ",
    "OY": "ɔɪ",
    "SH": "ʃ",
    "TH": "θ",
    "UH": "ʊ",
    "UW": "u",
    "Y": "j",
    "ZH": "ʒ",
}
STRESS_MARKS = {"1": "ˈ", "2": "ˌ"}
# The longest run of consonants that can start a syllable.
ONSET_PATTERN = re.compile(
    r"(s?[ptk]r|[bdɡfθʃ]r|s?[pk]l|[bɡfs]l|s?kw|[tdɡsθ]w|s?[pk]j|[bɡfvmh]j|s[ptkmnf]|tʃ|dʒ|[^ŋ])?$"
)


def convert_to_ipa(phones: list[str]) -> str:
    """Put each stress mark before its syllable's onset. A word of one syllable gets none."""
    vowel_count = sum(phone[-1].isdigit() for phone in phones)
    ipa = consonants = ""
    for phone in phones:
        base_phone = phone.rstrip("012")
        symbol = IPA_SYMBOLS.get(phone) or IPA_SYMBOLS.get(base_phone, base_phone.lower())
        if phone == base_phone:
            consonants += symbol
            continue
        stress_mark = STRESS_MARKS.get(phone[-1], "") if vowel_count > 1 else ""
        ipa += ONSET_PATTERN.sub(rf"{stress_mark}\g<0>", consonants, count=1) + symbol
        consonants = ""
    return ipa + consonants

import pytest

from app.speech.pinyin import Pinyin, parse_pinyin


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("zhuang4", Pinyin("zhuang", 4)),
        ("lv4", Pinyin("lv", 4)),
        ("ma5", Pinyin("ma", 5)),
        ("lue4", Pinyin("lve", 4)),
        ("r5", Pinyin("er", 5)),
        ("ng4", Pinyin("en", 4)),
    ],
)
def test_parses_numbered_pinyin(text, expected):
    assert parse_pinyin(text) == expected


@pytest.mark.parametrize("text", ["", "ma", "ma0", "ma6", "mǎ", "MA3", "ma3\n", "ni3hao3", "bv1"])
def test_rejects_anything_but_one_known_syllable_with_a_tone(text):
    with pytest.raises(ValueError, match="pinyin must be"):
        parse_pinyin(text)

import pytest

from app.migrations import SERVER_DIRECTORY
from app.posts.word_matching import find_blocked_word

WORDS = (SERVER_DIRECTORY / "migrations/data/blocked_words.txt").read_text("utf-8").splitlines()


@pytest.mark.parametrize(
    "text",
    [
        "Чи НОВШ!",
        "chi novsh",
        "yanhan",
        "YANKHAN",
        "gichii",
        "гичии",
        "нoвш",
        "нов\u200bш",
        "новшшшш",
        "усан\n  тэнэг",
        "ＦＵＣＫ",
        "_fuck_",
        "你fuck你",
        "порно",
        "你是傻逼吗",
        "傻 逼",
    ],
)
def test_blocked_spelling_is_found(text):
    assert find_blocked_word(text, WORDS)


@pytest.mark.parametrize(
    "text",
    [
        "факультет",
        "Scunthorpe",
        "shitake",
        "shítou",
        "fukà",
        "wo hui shuo",
        "妈妈的手机",
        "новшрол",
    ],
)
def test_similar_text_is_not_matched(text):
    assert find_blocked_word(text, WORDS) is None


def test_pattern_characters_in_a_word_are_literal():
    assert find_blocked_word("abc", ["a.c", "(["]) is None
    assert find_blocked_word("A.C", ["a.c"]) == "a.c"

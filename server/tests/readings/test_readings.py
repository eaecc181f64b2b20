import pytest

from tests.network import get_error


@pytest.mark.parametrize(
    ("lang", "headword", "expected_reading"),
    [
        ("zh", "蒙古包", "měng gǔ bāo"),
        ("zh", "银行", "yín háng"),
        ("zh", "綠茶", "lǜ chá"),
        ("zh", "不见不散", "bù jiàn bù sàn"),
        ("zh", "一个", "yī gè"),
        ("zh", "一起", "yī qǐ"),
        ("zh", "差不多", "chà bu duō"),
        ("zh", "容易", "róng yì"),
        ("zh", "⺀", None),
        ("en", "yurt", "jʊrt"),
        ("en", "worker", "ˈwɜrkər"),
        ("en", "Computer", "kəmˈpjutər"),
        ("en", "understand", "ˌʌndərˈstænd"),
        ("en", "ice-cream cone", "aɪs krim koʊn"),
        ("en", "café", "kəˈfeɪ"),
        ("en", "fried khuushuur", None),
    ],
)
def test_reading_is_returned(client, lang, headword, expected_reading):
    response = client.get("/readings", params={"lang": lang, "headword": headword})
    assert response.json() == {"reading": expected_reading}


@pytest.mark.parametrize(
    ("lang", "headword"),
    [("zh", "apple"), ("en", ""), ("en", "a" * 41), ("en", "a\0"), ("mn", "a")],
)
def test_invalid_query_is_refused(client, lang, headword):
    response = client.get("/readings", params={"lang": lang, "headword": headword})
    assert get_error(response) == (422, "invalid_request")

import json

from dev.stand_in.language_model import build_explanation

ENTRY = {
    "id": "zh00001",
    "lang": "zh",
    "headword": "见面",
    "reading": "jiàn miàn",
    "senses": [{"part_of_speech": "verb", "meaning_mn": "уулзах"}],
}


def request_explanation(client, card_id=ENTRY["id"]):
    return client.post("/ai/explain", json={"cardId": card_id})


def poll_explanation(client, card_id=ENTRY["id"]):
    return client.get(f"/ai/explanations/{card_id}").json()


def build_completion(content):
    return {"choices": [{"message": {"role": "assistant", "content": content}}]}


def build_reply(**overrides):
    return build_completion(json.dumps(build_explanation(ENTRY) | overrides))


def build_example(text):
    return {"text": text, "pinyin": None, "mn": "Орчуулга"}

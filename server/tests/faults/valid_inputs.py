"""An input that each operation accepts, as its `path`, `query` and `body` values."""

import json
import re
from urllib.parse import quote

from tests.ai.explanations import ENTRY
from tests.oauth.flow import (
    REDIRECT_URL,
    create_exchange_body,
    get_query,
    start_flow,
    submit_consent,
)
from tests.openapi import OPERATIONS, get_body_contents
from tests.records import build_changes
from tests.reels.builders import create_reels
from tests.social import WEEK_START, add_friends, create_post
from tests.speech.signals import read_clip
from tests.subscriptions.purchases import buy_product

EMAIL = "learner@example.com"


def create_valid_input(operation_id, client, other, session, mailbox, media_directory):
    match operation_id:
        case "requestSignInCode":
            return {"body": {"email": EMAIL}}
        case "verifySignInCode":
            client.post("/auth/code", json={"email": EMAIL})
            code = re.search(r"\d{6}", mailbox.messages[0].body)[0]
            return {"body": {"email": EMAIL, "code": code}}
        case "startOauthSignIn":
            return {"path": {"providerId": "google"}, "body": {"redirectUrl": REDIRECT_URL}}
        case "receiveOauthCallback":
            return {"path": {"providerId": "google"}, "query": submit_consent(start_flow(client))}
        case "receiveOauthFormCallback":
            return {"path": {"providerId": "google"}, "body": submit_consent(start_flow(client))}
        case "exchangeOauthCode":
            return {"body": create_exchange_body(client)}
        case "updateAccount":
            return {"body": {"username": "renamed"}}
        case "savePushToken":
            return {"body": {"token": "device-token", "platform": "ios"}}
        case "syncChanges":
            return {"body": {"cursor": 0, "changes": build_changes()}}
        case "getReading":
            return {"query": {"lang": "zh", "headword": "苹果"}}
        case "scoreSpeech":
            return {"body": {"audio": read_clip("ma1.m4a"), "expectedPinyin": "ma1"}}
        case "requestExplanation":
            return {"body": {"cardId": ENTRY["id"]}}
        case "getExplanation":
            return {"path": {"card_id": ENTRY["id"]}}
        case "validatePurchase":
            token = buy_product(client.user_id).purchase_token
            return {"body": {"store": "app_store", "purchaseToken": token}}
        case "searchUsers":
            return {"query": {"query": EMAIL}}
        case "sendFriendRequest" | "blockUser" | "unblockUser" | "removeFriend":
            return {"path": {"user_id": other.user_id}}
        case "acceptFriendRequest" | "deleteFriendRequest":
            other.put(f"/friends/requests/{client.user_id}")
            return {"path": {"user_id": other.user_id}}
        case "acknowledgeLeagueResult":
            return {"path": {"week_start": WEEK_START}}
        case "createPost":
            return {"body": {"text": "Сайн уу"}}
        case "deletePost" | "likePost" | "unlikePost":
            return {"path": {"post_id": create_post(client)}}
        case "reportPost":
            add_friends(client, other)
            return {"path": {"post_id": create_post(other)}, "body": {"reason": "spam"}}
        case "viewReel":
            return {"path": {"reel_id": create_reels(session, 1)[0]}}
        case "setReelLike":
            return {"path": {"reel_id": create_reels(session, 1)[0]}, "body": {"isLiked": True}}
        case "getReelVideo":
            (media_directory / "reel.mp4").touch()
            [reel_id] = create_reels(session, 1, video_name="reel.mp4")
            content = client.post(f"/reels/{reel_id}/view").json()["content"]
            return {"path": {"reel_id": reel_id}, "query": get_query(content["videoUrl"])}
    return {"query": {}}


def encode_value(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def quote_values(values):
    return {name: quote(encode_value(value), safe="") for name, value in values.items()}


def encode_form(values):
    return "&".join(f"{name}={value}" for name, value in quote_values(values).items())


def encode_body(media_type, body):
    """Return the request's options. The client's own encoders refuse surrogates and NaN."""
    if media_type == "multipart/form-data":
        return {
            "files": {
                name: ("file" if isinstance(value, bytes) else None, encode_value(value))
                for name, value in body.items()
            }
        }
    content = json.dumps(body) if media_type == "application/json" else encode_form(body)
    return {"content": content, "headers": {"Content-Type": media_type}}


def send_input(client, method, path, values, **options):
    url = path.format(**quote_values(values.get("path", {})))
    for media_type in get_body_contents(OPERATIONS[method, path]):
        options = options or encode_body(media_type, values["body"])
    query = encode_form(values.get("query", {}))
    return client.request(method, f"{url}?{query}", follow_redirects=False, **options)

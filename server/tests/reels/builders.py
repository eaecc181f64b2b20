from datetime import timedelta
from tempfile import NamedTemporaryFile

import av

from app.clock import get_current_time
from app.reels.models import Reel


def create_reels(session, reel_count, **overrides):
    """Publish `reel_count` reels and return their ids, newest first."""
    now = get_current_time()
    reels = [
        Reel(
            **{
                "title": f"Рийл {index}",
                "body": f"Агуулга {index}",
                "tag": "tip",
                "lang": "zh",
                "published_at": now - timedelta(minutes=index + 1),
            }
            | overrides
        )
        for index in range(reel_count)
    ]
    session.add_all(reels)
    session.commit()
    return [str(reel.id) for reel in reels]


def view_reels(client, reel_ids):
    return [client.post(f"/reels/{reel_id}/view").status_code for reel_id in reel_ids]


def list_feed_reels(client, **params):
    return client.get("/reels", params=params).raise_for_status().json()["reels"]


def list_feed_ids(client, **params):
    return [reel["id"] for reel in list_feed_reels(client, **params)]


def encode_video(codec_name="libx264", duration_seconds=2):
    # faststart puts the index before the samples, and needs a named file.
    with NamedTemporaryFile(suffix=".mp4") as file:
        with av.open(file.name, "w", options={"movflags": "faststart"}) as container:
            stream = container.add_stream(codec_name, 1, width=16, height=16, pix_fmt="yuv420p")
            for _ in range(duration_seconds):
                container.mux(stream.encode(av.VideoFrame(16, 16, "yuv420p")))
            container.mux(stream.encode())
        return file.read()

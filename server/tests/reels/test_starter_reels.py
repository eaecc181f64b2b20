import re

from sqlmodel import select, update
from typer.testing import CliRunner

from app.admin.rendering import render_markdown
from app.cli import CONTENT_DIRECTORY, cli
from app.reels.models import Reel
from app.reels.starter_reels import insert_starter_reels
from tests.reels.builders import list_feed_reels


def test_command_loads_ninety_reels(settings, session):
    result = CliRunner(env={"DATABASE_URL": settings.database_url}).invoke(cli, ["load-reels"])
    assert result.output == "Added 90 reels\n"


def test_feed_alternates_between_languages_and_tags(client, session):
    insert_starter_reels(session, CONTENT_DIRECTORY)
    assert len({(reel["lang"], reel["tag"]) for reel in list_feed_reels(client)[:6]}) == 6


def test_second_load_keeps_unpublished_reels_unpublished(client, session):
    insert_starter_reels(session, CONTENT_DIRECTORY)
    session.exec(update(Reel).values(published_at=None))
    assert insert_starter_reels(session, CONTENT_DIRECTORY) == 0
    assert list_feed_reels(client) == []


def test_no_body_shows_a_markdown_delimiter(session):
    insert_starter_reels(session, CONTENT_DIRECTORY)
    reels = session.exec(select(Reel))
    assert [reel.title for reel in reels if re.search("[*~]", render_markdown(reel.body))] == []

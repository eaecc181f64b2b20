"""Creates, migrates and seeds the development database."""

from app.admin.editors import grant_editor_role
from app.cli import CONTENT_DIRECTORY
from app.database import create_database_engine, create_session
from app.dictionary.service import replace_dictionary
from app.migrations import apply_migrations
from app.reels.starter_reels import insert_starter_reels
from dev.databases import create_database
from dev.sample_users import seed_sample_users
from dev.settings import create_dev_settings


def seed_database(database_url: str) -> None:
    with create_session(create_database_engine(database_url)) as session:
        insert_starter_reels(session, CONTENT_DIRECTORY)
        grant_editor_role(session, "editor@example.com")
        replace_dictionary(session, CONTENT_DIRECTORY)


if __name__ == "__main__":
    settings = create_dev_settings()
    create_database(settings.database_url)
    apply_migrations(settings.database_url)
    seed_database(settings.database_url)
    # Browser tests call seed_database alone, and so have no sample users.
    with create_session(create_database_engine(settings.database_url)) as session:
        seed_sample_users(session)

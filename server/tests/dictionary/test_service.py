import pytest
from sqlmodel import select

from app.cli import CONTENT_DIRECTORY
from app.dictionary.models import DictEntry
from app.dictionary.service import replace_dictionary


def test_content_is_loaded(session):
    replace_dictionary(session, CONTENT_DIRECTORY)
    entry = session.exec(select(DictEntry).where(DictEntry.headword == "苹果")).one()
    assert (entry.reading, entry.senses[0]["meaning_mn"]) == ("píng guǒ", "алим")


def test_directory_without_content_is_refused(session, tmp_path):
    with pytest.raises(FileNotFoundError, match=r"no \.tsv files"):
        replace_dictionary(session, tmp_path)

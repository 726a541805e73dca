import pytest

from readback.ingestion.history import HistoryError, parse_history, select_latest_editions
from tests.loopback_services import CHALLENGE_PAGE


def list_latest_links(easa_site):
    return [
        publication.link for publication in select_latest_editions(parse_history(easa_site.format_history()))
    ]


@pytest.mark.parametrize(
    ("latest", "earlier"),
    [
        (("Amendment 27", "2023-01-18"), ("Amendment 17", "2023-01-24")),
        (("Amendment 10", "2023-02-26"), ("Amendment 9", "2023-02-27")),
        (("Amentment 2", "2023-01-12"), ("Amendment 1", "2023-01-13")),
        (("Amendment 1", "2018-11-11"), ("Initial issue", "2018-11-12")),
        (("CS Amendment 6, AMC/GM Issue 5", "2023-01-01"), ("CS Amendment 6, AMC/GM Issue 4", "2023-12-05")),
        (("Revision from February 2021", "2021-03-01"), ("Revision from January 2017", "2021-04-23")),
        (("Revision from July 2021", "2021-07-02"), ("Revision from June 2024", "2020-06-24")),
        (
            ("Revision from May 2022 (file replacement)", "2022-09-27"),
            ("Revision from May 2022", "2022-05-16"),
        ),
        (("", "2025-01-01"), ("Revision from May 2022", "2022-05-16")),
    ],
)
def test_latest_edition_is_selected(easa_site, latest, earlier):
    latest_link = easa_site.add_edition(b"latest", *latest)
    easa_site.add_edition(b"earlier", *earlier)
    assert list_latest_links(easa_site) == [latest_link]


@pytest.mark.parametrize(
    "identity",
    [{"key": "4e4220", "name": "Flight Operations"}, {"key": "313A4D", "name": "Air\u00a0Operations"}],
)
def test_book_is_recognized_by_its_key_or_its_name(easa_site, identity):
    easa_site.add_edition(b"earlier")
    latest_link = easa_site.add_edition(b"latest", "Revision from March 2026", "2026-03-27", **identity)
    assert list_latest_links(easa_site) == [latest_link]


@pytest.mark.parametrize(
    "content", [CHALLENGE_PAGE, b"", b"<html/>", b'<!DOCTYPE x [<!ENTITY a "b">]><XML>&a;</XML>']
)
def test_other_content_is_refused(content):
    with pytest.raises(HistoryError):
        parse_history(content)


def test_latest_editions_of_easas_own_history(corpus_directory):
    publications = select_latest_editions(
        parse_history((corpus_directory / "publication-history.xml").read_bytes())
    )
    notes_by_key = {publication.book_key: publication.notes for publication in publications}
    expected_notes = {
        "E2E5CC": "Amendment 27",
        "8A2DAF": "Amendment 10",
        "E209A5": "Amendment 1",
        "313A4D": "Revision from November 2025",
        "95CADA": "Revision from September 2025",
        "4E4220": "Revision 24 from March 2026",
    }
    assert expected_notes.items() <= notes_by_key.items()
    assert "450F3E" not in notes_by_key

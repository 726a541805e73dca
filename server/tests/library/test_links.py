import pytest

from tests.factories import create_document, create_revision, create_section

TARGET_REFS = ["145.A.30", "AMC1 145.A.30(e)", "M.A.803", "FCL.740", "FCL.740.A", "CS FTL.1.205", "21L.A.5"]


@pytest.fixture
def target_document(session):
    document = create_document(session, code="Part-145")
    for ref in TARGET_REFS:
        create_section(session, document.current_revision, ref=ref)
    return document


def fetch_links(client, session, text):
    section = create_section(session, create_document(session).current_revision, text=text)
    return client.get(f"/sections/{section.id}").json()["blocks"][0]["links"]


@pytest.mark.parametrize(
    ("text", "expected_label", "expected_ref"),
    [
        ("see point 145.A.30(e)(1).", "145.A.30(e)(1)", "145.A.30"),
        ("see AMC1 145.A.30(e)(2)", "AMC1 145.A.30(e)(2)", "AMC1 145.A.30(e)"),
        ("see GM9 145.A.30", "145.A.30", "145.A.30"),
        ("under M.A.803. Also", "M.A.803", "M.A.803"),
        ("as in FCL.740.A(b)", "FCL.740.A(b)", "FCL.740.A"),
        ("in CS FTL.1.205,", "CS FTL.1.205", "CS FTL.1.205"),
        ("(21L.A.5)", "21L.A.5", "21L.A.5"),
    ],
)
@pytest.mark.usefixtures("target_document")
def test_reference_links_to_its_section(client, session, text, expected_label, expected_ref):
    (link,) = fetch_links(client, session, text)

    assert (text[link["start"] : link["end"]], link["sectionRef"]) == (expected_label, expected_ref)


def test_link_names_the_target_document(client, session, target_document):
    (link,) = fetch_links(client, session, "see 145.A.30")

    assert link["documentId"] == str(target_document.id)


@pytest.mark.parametrize("text", ["see 145.A.300", "see FCL.740.H", "a factor of 1.5"])
@pytest.mark.usefixtures("target_document")
def test_unknown_reference_is_not_linked(client, session, text):
    assert fetch_links(client, session, text) == []


def test_removed_rule_is_not_linked(client, session, target_document):
    create_revision(session, target_document)

    assert fetch_links(client, session, "see 145.A.30") == []

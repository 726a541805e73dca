import pytest

from readback.assistant.composition.composer import compose_answer
from readback.retrieval.contracts import Question, Retrieval
from readback.retrieval.text import extract_terms
from tests.assistant.composition.builders import TODAY, build_passage, parse_blocks
from tests.factories import create_document, create_section


@pytest.fixture
def add_section(session):
    """Return a function that stores a section from blocks, or from the notation of `parse_blocks`."""
    documents = {}

    def add_section(content, ref="ORO.GEN.105", code="Part-ORO", category_name="Air Operations", **fields):
        if code not in documents:
            documents[code] = create_document(session, code, category_name)
        blocks = parse_blocks(content) if isinstance(content, str) else content
        return create_section(session, documents[code].current_revision, ref, blocks=blocks, **fields)

    return add_section


@pytest.fixture
def compose(session):
    """Return a function that composes an answer from given passages, with equal weights for all terms."""

    def compose(text, *passages, scopes=(), previous_texts=(), **retrieval_fields):
        terms = extract_terms(text)
        defaults = {"confidence": 0.95, "term_weights": {term: 1 / len(terms) for term in terms}}
        retrieval = Retrieval(passages=passages, **defaults | retrieval_fields)
        return compose_answer(session, Question(text, previous_texts, scopes, TODAY), retrieval)

    return compose


@pytest.fixture
def quote(add_section, compose):
    """Return a function that gives the citation for one passage of a new section."""

    def quote(text, content, block_start=0, block_end=None, **retrieval_fields):
        passage = build_passage(add_section(content), block_start, block_end)
        (citation,) = compose(text, passage, **retrieval_fields).citations
        return citation

    return quote

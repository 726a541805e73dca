import pytest

from tests.factories import create_indexed_document


@pytest.fixture
def document(session, settings):
    return create_indexed_document(session, settings.storage_dir)

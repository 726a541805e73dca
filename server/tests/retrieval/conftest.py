import pytest

from dev.samples import write_sample_books
from evaluation.libraries import join_books, load_books
from readback.retrieval.expansion_data import load_expansion_data
from readback.retrieval.index_builder import build_index


@pytest.fixture(scope="session")
def expansion_data():
    return load_expansion_data()


@pytest.fixture(scope="session")
def sample_index(tmp_path_factory, expansion_data):
    directory = tmp_path_factory.mktemp("samples")
    write_sample_books(directory)
    return build_index(join_books(load_books(directory)), expansion_data)

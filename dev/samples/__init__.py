"""Sample books in the layout of EASA's Easy Access Rules, for development and tests."""

from dev.samples.books import write_next_edition, write_sample_books

__all__ = ["write_next_edition", "write_sample_books"]

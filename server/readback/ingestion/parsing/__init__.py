"""Parses EASA Easy Access Rules PDFs into Parts, Sections and blocks."""

from readback.ingestion.parsing.book import BookError, ParsedBook, ParsedPart, ParsedSection, ProgressCallback
from readback.ingestion.parsing.book_parser import parse_book
from readback.ingestion.parsing.part_files import write_part_files

__all__ = [
    "BookError",
    "ParsedBook",
    "ParsedPart",
    "ParsedSection",
    "ProgressCallback",
    "parse_book",
    "write_part_files",
]

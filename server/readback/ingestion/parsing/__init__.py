"""Parses EASA Easy Access Rules PDFs into Parts, Sections and blocks."""

from readback.ingestion.parsing.book import BookError, ParsedBook, ParsedPart, ParsedSection, ProgressCallback

__all__ = ["BookError", "ParsedBook", "ParsedPart", "ParsedSection", "ProgressCallback"]

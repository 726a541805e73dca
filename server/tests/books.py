"""Builders of parsed books, for tests that do not concern PDF layout."""

import uuid
from datetime import datetime

from readback.ingestion.parsing import ParsedBook, ParsedPart, ParsedSection
from readback.library.blocks import Block
from readback.library.models import Section
from readback.updates.section_text import compute_content_hash

PAGE_COUNT = 3


def build_parsed_section(ref="ORO.GEN.105", *content, **fields):
    """Each item of `content` is a Block or the text of a paragraph."""
    content = content or [f"The operator shall comply with {ref}."]
    blocks = [item if isinstance(item, Block) else Block(text=item, page=1) for item in content]
    defaults = {
        "title": "Findings",
        "kind": "amc" if ref.startswith("AMC") else "gm" if ref.startswith("GM") else "rule",
        "rule_refs": [ref.split()[-1]],
        "path": [],
        "source_act": None,
        "page": 1,
    }
    return ParsedSection(ref=ref, blocks=blocks, **defaults | fields)


def build_section(*arguments, **fields):
    """Build an unsaved Section row."""
    parsed = build_parsed_section(*arguments, **fields)
    content_hash = compute_content_hash(parsed.ref, parsed.title, parsed.blocks)
    return Section(section_key=uuid.uuid4(), content_hash=content_hash, **vars(parsed))


def build_part(*sections, code="Part-ORO", regulation="965/2012", title="Organisation requirements"):
    return ParsedPart(
        code=code,
        title=title,
        regulation=regulation,
        first_page=1,
        last_page=PAGE_COUNT,
        book_pages=list(range(1, PAGE_COUNT + 1)),
        sections=list(sections) or [build_parsed_section()],
    )


def build_book(label, *parts, **fields):
    defaults = {
        "title": "Easy Access Rules for Air Operations",
        "published_at": datetime.strptime(f"{label} +0000", "%b %Y %z").date(),
        "amendment_number": None,
        "issue_number": None,
        "category_name": "Air Operations",
        "is_sample": False,
    }
    return ParsedBook(label=label, parts=list(parts) or [build_part()], **defaults | fields)

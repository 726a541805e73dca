"""Lists the added, changed and removed sections between two revisions."""

import re
from collections.abc import Iterator, Sequence

from readback.library.blocks import Block
from readback.library.models import Section
from readback.updates.diff import CONTEXT_WORD_COUNT, build_segments, diff_lines, diff_words
from readback.updates.matching import match_sections
from readback.updates.models import ChangeType, SectionChange
from readback.updates.section_text import Line, join_keys, split_heading, split_lines, split_words

SUBPART_PATTERN = re.compile(r"subpart\b", re.IGNORECASE)


def compute_changes(old_sections: Sequence[Section], new_sections: Sequence[Section]) -> list[SectionChange]:
    """Return the changes in reading order. A section that is printed several times counts once."""
    old_by_new = {new: old for old, new in match_sections(old_sections, new_sections)}
    edits = {new: old for new, old in old_by_new.items() if old.content_hash != new.content_hash}
    known_old_hashes = {section.content_hash for section in [*new_sections, *edits.values()]}
    known_new_hashes = {section.content_hash for section in [*old_sections, *edits]}

    changes: dict[tuple[str | None, str | None], SectionChange] = {}
    for old, new in _align_sections(old_sections, new_sections, old_by_new):
        if old and new and new in edits:
            changes.setdefault((old.content_hash, new.content_hash), _build_change("changed", new, old, new))
        elif new and not old and new.content_hash not in known_new_hashes:
            changes.setdefault((None, new.content_hash), _build_change("added", new, None, new))
        elif old and not new and old.content_hash not in known_old_hashes:
            changes.setdefault((old.content_hash, None), _build_change("removed", old, old, None))
    for position, change in enumerate(changes.values()):
        change.position = position
    return list(changes.values())


def _align_sections(
    old_sections: Sequence[Section], new_sections: Sequence[Section], old_by_new: dict[Section, Section]
) -> Iterator[tuple[Section | None, Section | None]]:
    """Yield (old, new) in the new order, each unpaired old section after its former predecessor."""
    paired = set(old_by_new.values())
    unpaired_after: dict[Section | None, list[Section]] = {}
    predecessor = None
    for section in old_sections:
        if section in paired:
            predecessor = section
        else:
            unpaired_after.setdefault(predecessor, []).append(section)

    yield from ((section, None) for section in unpaired_after.pop(None, []))
    for new in new_sections:
        old = old_by_new.get(new)
        yield old, new
        yield from ((section, None) for section in unpaired_after.pop(old, []))


def _build_change(
    change_type: ChangeType, section: Section, old: Section | None, new: Section | None
) -> SectionChange:
    old_blocks, new_blocks = old.blocks if old else [], new.blocks if new else []
    replacements = _find_applied_replacements(old_blocks, new_blocks)
    text_diff = diff_lines(
        split_lines([block for block in old_blocks if block not in replacements]), split_lines(new_blocks)
    )
    title_diff = []
    if old and new:
        spans = diff_words(split_heading(old.ref, old.title), split_heading(new.ref, new.title))
        title_diff = build_segments(spans, context_word_count=None)
    has_new_heading = change_type != "changed" or bool(title_diff)
    blocks = [line.block for line in text_diff.new_lines]
    dropped_date_lines = [
        line.block for line in text_diff.old_lines if new and line.block.kind == "applicability"
    ]
    # When EASA only drops an "[applicable from …]" line, its date is what the change tells.
    dated_blocks = [*blocks, *replacements] or dropped_date_lines
    return SectionChange(
        change_type=change_type,
        section=section,
        subpart=_find_subpart(section.path),
        change_page=section.page if has_new_heading else text_diff.first_page or section.page,
        source_act=next((block.source_act for block in blocks if block.source_act), section.source_act),
        applicable_from=min(filter(None, (block.applicable_from for block in dated_blocks)), default=None),
        applicable_until=min(filter(None, (block.applicable_until for block in blocks)), default=None),
        title_diff=title_diff,
        diff=build_segments(text_diff.spans, CONTEXT_WORD_COUNT),
        old_text=_format_text(old if has_new_heading else None, text_diff.old_lines),
        new_text=_format_text(new if has_new_heading else None, text_diff.new_lines),
    )


def _find_applied_replacements(old_blocks: Sequence[Block], new_blocks: Sequence[Block]) -> list[Block]:
    """Return the future text that the old edition printed beside text which has since expired.

    Left in the comparison, it would equal the new text, and the expired text would read as deleted.
    """
    expiry_dates = {block.applicable_until for block in old_blocks if block.applicable_until}
    if expiry_dates <= {block.applicable_until for block in new_blocks}:
        return []
    undated_keys = {_get_text_key(block) for block in new_blocks if block.applicable_from is None}
    return [block for block in old_blocks if block.applicable_from and _get_text_key(block) in undated_keys]


def _get_text_key(block: Block) -> str:
    return join_keys(split_words(block.format_plain_text()))


def _find_subpart(path: Sequence[str]) -> str | None:
    """A Part without subparts is grouped by the outermost level of its outline."""
    return next(filter(SUBPART_PATTERN.match, path), path[0] if path else None)


def _format_text(heading_section: Section | None, lines: Sequence[Line]) -> str:
    heading = [f"{heading_section.ref} {heading_section.title}".strip()] if heading_section else []
    return "\n".join([*heading, *(line.text for line in lines)])

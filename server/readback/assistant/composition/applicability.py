"""The dated blocks that accompany a quote: EASA's bracket lines, and the text that will replace it."""

from collections.abc import Mapping
from datetime import date

from readback.assistant.composition.outline import Node, Outline


def add_dated_blocks(
    outline: Outline, clause: Node, collapsed_by_index: Mapping[int, bool], today: date
) -> dict[int, bool]:
    """Return `collapsed_by_index` with the future text of `clause` and the bracket lines that matter."""
    selected = dict(collapsed_by_index) | dict.fromkeys(_list_future_indexes(outline, clause), True)
    quoted_dates = set()
    is_previous_collapsed = False
    for index, block in enumerate(outline.blocks):
        dates = (block.applicable_from, block.applicable_until)
        if block.kind != "applicability":
            if index in selected:
                quoted_dates.add(dates)
                is_previous_collapsed = selected[index]
        elif dates == (None, None):
            # The parser found no reach for this line, so it may concern any text of the section.
            selected[index] = False
        elif dates in quoted_dates and (block.applicable_until or block.is_future(today)):
            quoted_dates.remove(dates)
            selected[index] = is_previous_collapsed
    return dict(sorted(selected.items()))


def _list_future_indexes(outline: Outline, clause: Node) -> list[int]:
    """Return the future blocks that stand inside `clause`, or that follow it under the same marker."""
    indexes = []
    for index in range(clause.index + 1, len(outline.blocks)):
        block = outline.blocks[index]
        if block.kind == "applicability":
            continue
        is_future = block.is_future(outline.day)
        is_replacement = (
            is_future and clause.block.applicable_until is not None and block.marker == clause.block.marker
        )
        if block.depth <= clause.block.depth and not is_replacement:
            break
        if is_future:
            indexes.append(index)
    return indexes

"""Formats changes as CSV that is safe to open in a spreadsheet."""

import csv
import io
import re
from collections.abc import Iterable

from readback.updates.models import SectionChange

# Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
BYTE_ORDER_MARK = "\ufeff"
# Excel's limit is 32,767 characters; the margin is for the notice.
MAX_CELL_LENGTH = 32_000
TRUNCATION_NOTICE = " [Cut to fit a spreadsheet cell. See the document for the rest.]"

# Where the list separator is a semicolon, a spreadsheet ignores the quoting and also starts a
# cell after each semicolon and line break. The second half of the class holds full-width forms.
FORMULA_START_PATTERN = re.compile(r'(?:^|(?<=[;\r\n\t]))(?=[\s"]*[=+\-@＝＋－＠])|^(?=[\t\r])')

KIND_LABELS = {"rule": "Rule", "cs": "CS", "amc": "AMC", "gm": "GM"}
HEADER = [
    "Rule",
    "Change",
    "Old text",
    "New text",
    "Source act",
    "Applicable from",
    "Applicable until",
    "Title",
    "Kind",
    "Subpart",
    "Page",
]


def format_changes_csv(changes: Iterable[SectionChange]) -> str:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(HEADER)
    for change in changes:
        values = [
            change.section.ref,
            change.change_type,
            change.old_text,
            change.new_text,
            change.source_act,
            change.applicable_from,
            change.applicable_until,
            change.section.title,
            KIND_LABELS[change.section.kind],
            change.subpart,
            change.change_page,
        ]
        writer.writerow(format_cell("" if value is None else str(value)) for value in values)
    return BYTE_ORDER_MARK + output.getvalue()


def format_cell(text: str) -> str:
    """Put an apostrophe before anything that could start a formula."""
    escaped = FORMULA_START_PATTERN.sub("'", text)
    return escaped if len(escaped) <= MAX_CELL_LENGTH else escaped[:MAX_CELL_LENGTH] + TRUNCATION_NOTICE

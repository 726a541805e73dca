"""Reads EASA's publication history and selects the latest PDF edition of each book."""

import calendar
import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException, ElementTree

BOOK_KEY_LENGTH = 6
MONTH_NAMES = [name.lower() for name in calendar.month_name[1:]]

# EASA's notes also contain the spelling "Amentment".
AMENDMENT_PATTERN = re.compile(r"amen[dt]ment\s+(\d+)", re.IGNORECASE)
ISSUE_PATTERN = re.compile(r"issue\s+(\d+)", re.IGNORECASE)
MONTH_PATTERN = re.compile(rf"({'|'.join(MONTH_NAMES)})\s+(\d{{4}})", re.IGNORECASE)


class HistoryError(Exception):
    """The content is not a publication history."""


@dataclass(frozen=True)
class Publication:
    """One PDF in the history. `uploaded_at` is an ISO 8601 timestamp."""

    book_key: str
    book_name: str
    domain_name: str
    link: str
    md5: str
    uploaded_at: str
    notes: str

    @property
    def description(self) -> str:
        return f"{self.book_name}, {self.notes}" if self.notes else self.book_name

    def matches_name(self, name: str) -> bool:
        """Test whether `name` is the book's key, or whole words of its name."""
        pattern = rf"(?<!\w){re.escape(' '.join(name.split()))}(?!\w)"
        return bool(re.search(pattern, f"{self.book_key} {self.book_name}", re.IGNORECASE))


def parse_history(content: bytes) -> list[Publication]:
    try:
        root = ElementTree.fromstring(content)
    except (ParseError, DefusedXmlException) as error:
        raise HistoryError(
            "The publication history is not valid XML; the site may have sent a challenge page."
        ) from error
    publications = [item for domain in root.iter("Domain") for item in _parse_domain(domain)]
    if not publications:
        raise HistoryError("The publication history lists no PDF.")
    return publications


def select_latest_editions(publications: Iterable[Publication]) -> list[Publication]:
    """A book keeps either its key or its name when the other changes, so both identify it."""
    ordered = sorted(publications, key=_get_edition_order)
    latest_by_key = {publication.book_key: publication for publication in ordered}
    latest_by_name = {
        publication.book_name.casefold(): publication
        for publication in sorted(latest_by_key.values(), key=_get_edition_order)
    }
    return [latest_by_name[name] for name in sorted(latest_by_name)]


def _parse_domain(domain: Element) -> Iterator[Publication]:
    for entry in domain.iter("file"):
        link = entry.find("links/link[@type='pdf']")
        if link is not None and link.text:
            yield Publication(
                book_key=_read_text(entry, "fileName")[:BOOK_KEY_LENGTH].upper(),
                book_name=_read_text(entry, "earName"),
                domain_name=_read_text(domain, "Name"),
                link=link.text.strip(),
                md5=link.get("md5", "").lower(),
                uploaded_at=_read_text(entry, "date"),
                notes=_read_text(entry, "notes"),
            )


def _read_text(element: Element, tag: str) -> str:
    return " ".join(element.findtext(tag, "").split())


def _get_edition_order(publication: Publication) -> tuple[int, int, str, str]:
    return (
        _find_number(AMENDMENT_PATTERN, publication.notes),
        _find_number(ISSUE_PATTERN, publication.notes),
        _get_edition_month(publication),
        publication.uploaded_at,
    )


def _find_number(pattern: re.Pattern[str], notes: str) -> int:
    match = pattern.search(notes)
    return int(match[1]) if match else 0


def _get_edition_month(publication: Publication) -> str:
    """Return YYYY-MM: the earlier of the noted month and the upload month.

    An old edition can be uploaded years later, and a note can name a wrong, later year.
    """
    upload_month = publication.uploaded_at[: len("YYYY-MM")]
    match = MONTH_PATTERN.search(publication.notes)
    if match is None:
        return upload_month
    return min(upload_month, f"{match[2]}-{MONTH_NAMES.index(match[1].lower()) + 1:02}")

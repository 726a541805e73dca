"""Reads what identifies an edition: the footer, and the amendment numbers in the title."""

import re
from dataclasses import dataclass
from datetime import date

# Not the calendar module's names, which follow the locale.
MONTH_ABBREVIATIONS = ("Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec")
MONTH_PATTERN = rf"(?P<month>{'|'.join(MONTH_ABBREVIATIONS)})[a-z]*\.?"
FOOTER = re.compile(
    r"Powered by EASA eRules.*Page\s*(?P<page>\d+)\s*of\s*(?P<total>\d+)\s*\|\s*"
    rf"{MONTH_PATTERN}\s*(?P<year>[12]\d{{3}})",
    re.IGNORECASE,
)
AMENDMENT = re.compile(r"\b(?:Amendment|Amdt\.?)\s*(\d{1,3})\b", re.IGNORECASE)
ISSUE = re.compile(r"\bIssue\s*(\d{1,3})\b", re.IGNORECASE)
INITIAL_ISSUE = re.compile(r"\bInitial issue\b", re.IGNORECASE)


@dataclass(frozen=True)
class Footer:
    book_page: int
    page_total: int
    published_at: date

    @property
    def label(self) -> str:
        return f"{MONTH_ABBREVIATIONS[self.published_at.month - 1]} {self.published_at.year}"


def parse_footer(text: str) -> Footer | None:
    match = FOOTER.search(text)
    if not match:
        return None
    published_at = date(int(match["year"]), parse_month(match["month"]), 1)
    return Footer(int(match["page"]), int(match["total"]), published_at)


def parse_month(abbreviation: str) -> int:
    return MONTH_ABBREVIATIONS.index(abbreviation.title()) + 1


def parse_amendment_number(title: str) -> int | None:
    if match := AMENDMENT.search(title):
        return int(match[1])
    return 0 if INITIAL_ISSUE.search(title) else None


def parse_issue_number(title: str) -> int | None:
    match = ISSUE.search(title)
    return int(match[1]) if match else None

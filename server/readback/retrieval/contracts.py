"""What the assistant sends to the engine, and what it gets back."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

MIN_PASSAGE_SCORE = 0.55
MAX_PASSAGE_COUNT = 8


@dataclass(frozen=True)
class Question:
    text: str
    previous_texts: Sequence[str]
    """The conversation's earlier questions, oldest first."""
    scopes: Sequence[str]
    """What the user flies or maintains, as values of `accounts.scopes.Scope`."""
    today: date


@dataclass(frozen=True)
class RetrievedPassage:
    section_id: UUID
    rule_key: str
    """Equal for a rule and all of its AMC and GM."""
    block_start: int
    block_end: int
    """Exclusive index into `Section.blocks`."""
    lead_in_blocks: tuple[int, ...]
    """Indexes of the subheading and the enclosing paragraphs in force, outermost first."""
    row_range: tuple[int, int] | None
    """The matching rows, end exclusive, when the passage is one part of a long table."""
    score: float
    """Calibrated probability that the library answers the question, lowered for a worse passage."""
    share: float
    """The ranker's probability that this is the best passage of all candidates."""
    scopes: frozenset[str]
    """The kinds of operation and aircraft that the passage is specific to."""
    ended_notice: str | None = None
    """For the user, when the question names a rule that has ended."""


@dataclass(frozen=True)
class Retrieval:
    passages: tuple[RetrievedPassage, ...] = ()
    """Best first. Each scores at least `MIN_PASSAGE_SCORE`, and is in force unless its rule was named."""
    confidence: float = 0
    """Calibrated probability that the first passage belongs to the right rule."""
    missing_part: str | None = None
    """Code of the Part that matches best but is not in the library; `passages` is then empty."""
    term_weights: Mapping[str, float] = field(default_factory=dict)
    """Importance of each term of `text.extract_terms`, with synonyms and inherited terms."""
    named_reference: str | None = None
    named_paragraph: tuple[str, ...] = ()
    """Marker path after the reference, in lower case without brackets: ("b", "2")."""
    is_definition_question: bool = False
    is_follow_up: bool = False
    chosen_scopes: frozenset[str] = frozenset()
    """The scopes that the question's own words select."""

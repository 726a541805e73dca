from hypothesis import given
from hypothesis import strategies as st

from readback.library.blocks import Block
from readback.retrieval.passages import MAX_PASSAGE_LENGTH, split_passages
from tests.retrieval.libraries import TODAY, YESTERDAY, build_paragraph

LONG_TEXT = "x" * (MAX_PASSAGE_LENGTH // 2 + 1)
BLOCKS = st.lists(
    st.builds(
        Block,
        kind=st.sampled_from(["paragraph", "paragraph", "heading", "table", "figure", "applicability"]),
        marker=st.sampled_from(["", "(a)", "(1)"]),
        depth=st.integers(0, 3),
        text=st.sampled_from(["Table 1", "It shall:", "‘Rest’ means sleep.", LONG_TEXT]),
        page=st.just(1),
        applicable_from=st.sampled_from([None, None, TODAY]),
    )
)


def list_ranges(blocks):
    return [(span.block_start, span.block_end) for span in split_passages(blocks)]


def test_short_clause_stays_whole_with_its_items():
    blocks = [
        build_paragraph("(a)", "The operator shall:"),
        build_paragraph("(1)", "plan; and", depth=1),
        build_paragraph("(2)", "record.", depth=1),
        build_paragraph("(b)", "Records shall be kept."),
    ]
    assert list_ranges(blocks) == [(0, 3), (3, 4)]


def test_later_item_of_a_long_clause_gets_the_lead_in():
    items = [build_paragraph(marker, LONG_TEXT, depth=1) for marker in ("(1)", "(2)")]
    assert split_passages([build_paragraph("(a)", "The operator shall:"), *items])[-1].lead_in_blocks == (0,)


def test_each_definition_is_a_passage():
    blocks = [build_paragraph("", "‘Duty’ means a task."), build_paragraph("", "‘Rest’ means no task.")]
    assert list_ranges(blocks) == [(0, 1), (1, 2)]


def test_table_stays_with_its_caption_and_introduction():
    blocks = [
        build_paragraph("(a)", "The limits are in the following table:"),
        Block(kind="heading", text="Table 1", page=1),
        Block(kind="table", rows=[["Sectors", "Hours"]], page=1),
    ]
    assert list_ranges(blocks) == [(0, 3)]


def test_long_table_is_split_between_its_rows():
    table = Block(kind="table", rows=[[LONG_TEXT]] * 4, page=1)
    assert [span.row_range for span in split_passages([table])] == [(0, 1), (1, 2), (2, 3), (3, 4)]


def test_item_keeps_both_versions_of_its_lead_in():
    blocks = [
        build_paragraph("(a)", "The old lead-in:", applicable_until=YESTERDAY),
        build_paragraph("(a)", "The new lead-in:", applicable_from=TODAY),
        build_paragraph("(1)", "an item.", depth=1),
    ]
    assert split_passages(blocks)[-1].lead_in_blocks == (0, 1)


@given(BLOCKS)
def test_passages_cover_every_block_once(blocks):
    assert [index for start, end in list_ranges(blocks) for index in range(start, end)] == list(
        range(len(blocks))
    )


@given(BLOCKS)
def test_passage_never_mixes_applicability_dates(blocks):
    for start, end in list_ranges(blocks):
        assert (
            len({block.applicable_from for block in blocks[start:end] if block.kind != "applicability"}) <= 1
        )

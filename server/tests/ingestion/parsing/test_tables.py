from tests.ingestion.parsing.pdf_builder import COLUMN_WIDTH, MARGIN

HEADER = ["Start", "2 sectors", "3 sectors"]
EARLY_ROW = ["0600", "13:00", "12:30"]
LATE_ROW = ["1700", "11:00", "10:30"]


def test_ruled_table_becomes_rows(rule_pdf):
    rule_pdf.add_table([HEADER, EARLY_ROW])

    (table,) = rule_pdf.parse_blocks()

    assert (table.kind, table.rows, table.header_row_count) == ("table", [HEADER, EARLY_ROW], 1)


def test_table_on_a_landscape_page_becomes_rows(rule_pdf):
    rule_pdf.add_page(is_landscape=True)
    rule_pdf.add_table([[*HEADER, "4", "5"], [*EARLY_ROW, "12:00", "11:30"]])

    assert rule_pdf.parse_blocks()[0].rows[1] == [*EARLY_ROW, "12:00", "11:30"]


def test_empty_cell_keeps_later_values_under_their_headings(rule_pdf):
    rule_pdf.add_table([HEADER, ["0600", "", "12:30"]])

    assert rule_pdf.parse_blocks()[0].rows[1] == ["0600", "", "12:30"]


def test_value_merged_across_columns_stands_under_each_heading(rule_pdf):
    rule_pdf.add_table([HEADER, ["0600", "Not allowed", "<"], LATE_ROW])

    assert rule_pdf.parse_blocks()[0].rows[1] == ["0600", "Not allowed", "Not allowed"]


def test_value_merged_across_rows_stands_in_each_row(rule_pdf):
    rule_pdf.add_table([HEADER, EARLY_ROW, ["1700", "|", "10:30"]])

    assert rule_pdf.parse_blocks()[0].rows[2] == ["1700", "13:00", "10:30"]


def test_rows_beside_a_merged_header_cell_are_header_rows(rule_pdf):
    rule_pdf.add_table([["Start", "Sectors", "<"], ["|", "2", "3"], EARLY_ROW])

    assert rule_pdf.parse_blocks()[0].header_row_count == 2


def test_full_width_row_is_not_repeated_as_a_value(rule_pdf):
    rule_pdf.add_table([HEADER, ["Night duties", "<", "<"], LATE_ROW])

    assert rule_pdf.parse_blocks()[0].rows[1] == ["Night duties", "", ""]


def test_values_stacked_in_one_cell_split_into_rows(rule_pdf):
    rule_pdf.add_table([["Subject", "Level"], ["Gravity;\n\nViscosity.", "2\n\n1"]])

    assert rule_pdf.parse_blocks()[0].rows[1:] == [["Gravity;", "2"], ["Viscosity.", "1"]]


def test_table_continues_on_the_next_page_without_its_repeated_header(rule_pdf):
    rule_pdf.add_table([HEADER, EARLY_ROW])
    rule_pdf.add_page()
    rule_pdf.add_table([HEADER, LATE_ROW])

    (table,) = rule_pdf.parse_blocks()

    assert (table.rows, table.page_breaks) == ([HEADER, EARLY_ROW, LATE_ROW], [2])


def test_table_with_another_header_on_the_next_page_is_a_new_table(rule_pdf):
    rule_pdf.add_table([HEADER, EARLY_ROW])
    rule_pdf.add_page()
    rule_pdf.add_table([["Start", "4 sectors", "5 sectors"], LATE_ROW])

    assert [table.page for table in rule_pdf.parse_blocks()] == [1, 2]


def test_row_cut_by_a_page_break_is_rejoined(rule_pdf):
    rule_pdf.add_table([["Item", "Check"], ["1", "The tyres are not\nworn beyond the"]])
    rule_pdf.add_page()
    rule_pdf.add_table([["Item", "Check"], ["", "limit."], ["2", "The brakes work."]])

    assert rule_pdf.parse_blocks()[0].rows[1:] == [
        ["1", "The tyres are not worn beyond the limit."],
        ["2", "The brakes work."],
    ]


def test_complete_row_in_lower_case_is_not_joined_to_the_row_before_the_page_break(rule_pdf):
    rule_pdf.add_table([["Aircraft", "Interval"], ["turbine\naeroplanes", "every six\nmonths"]])
    rule_pdf.add_page()
    rule_pdf.add_table([["balloons", "every year"], ["airships", "every year"]], has_header=False)

    assert len(rule_pdf.parse_blocks()[0].rows) == 4


def test_caption_table_and_note_keep_their_order_under_their_point(rule_pdf):
    rule_pdf.add_paragraph("The limit is in this table:", marker="(a)")
    rule_pdf.add_paragraph("Table 2")
    rule_pdf.add_paragraph("Maximum daily FDP")
    rule_pdf.add_table([HEADER, EARLY_ROW])
    rule_pdf.add_paragraph("* Local time.", depth=1, size=9)

    assert [(block.kind, block.depth) for block in rule_pdf.parse_blocks()] == [
        ("paragraph", 0),
        ("heading", 1),
        ("heading", 1),
        ("table", 1),
        ("paragraph", 1),
    ]


def test_framed_text_is_a_paragraph(rule_pdf):
    rule_pdf.add_table([["Sign here."]], has_header=False)

    assert [(block.kind, block.text) for block in rule_pdf.parse_blocks()] == [("paragraph", "Sign here.")]


def test_cells_without_ruled_lines_are_not_interleaved(rule_pdf):
    top = rule_pdf.y - 20
    for x, lines in [
        (MARGIN, ["Linear lateral", "deviations"]),
        (MARGIN + COLUMN_WIDTH, ["are limited", "to half."]),
    ]:
        rule_pdf.draw_text(f"{lines[0]} ", x, y=top)
        rule_pdf.draw_text(lines[1], x, y=top - 13)

    assert [block.text for block in rule_pdf.parse_blocks()] == [
        "Linear lateral deviations are limited to half."
    ]


def test_row_that_fills_a_page_needs_no_horizontal_lines(rule_pdf):
    rule_pdf.add_page()
    for index in range(3):
        rule_pdf.canvas.line(MARGIN + index * COLUMN_WIDTH, 90, MARGIN + index * COLUMN_WIDTH, 750)
    rule_pdf.draw_text("Left", MARGIN + 5, y=735)
    rule_pdf.draw_text("Right", MARGIN + COLUMN_WIDTH + 5, y=735)

    assert rule_pdf.parse_blocks()[0].rows == [["Left", "Right"]]


def test_tick_box_beside_a_border_adds_no_column(rule_pdf):
    rule_pdf.add_table([HEADER, ["", "Yes", "No"]])
    rule_pdf.canvas.rect(MARGIN + 1, rule_pdf.y + 3, 12, 12)

    assert rule_pdf.parse_blocks()[0].rows == [HEADER, ["", "Yes", "No"]]

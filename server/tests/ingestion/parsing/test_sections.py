def test_heading_becomes_a_section_with_its_path_and_page(part_pdf):
    part_pdf.add_title("SUBPART FTL: FLIGHT TIME", level=1)
    part_pdf.add_heading("ORO.FTL.205 Flight duty period", level=2)
    part_pdf.add_page()
    part_pdf.add_heading("AMC1 ORO.FTL.205(f) Flight duty period", kind="amc", level=3)

    rule, amc = part_pdf.parse_sections()

    assert (rule.ref, rule.kind, rule.rule_refs, rule.page) == ("ORO.FTL.205", "rule", ["ORO.FTL.205"], 1)
    assert (amc.ref, amc.kind, amc.rule_refs, amc.page) == ("AMC1 ORO.FTL.205(f)", "amc", ["ORO.FTL.205"], 2)
    assert amc.path == ["SUBPART FTL: FLIGHT TIME", "ORO.FTL.205 Flight duty period"]


def test_amc_without_a_title_takes_that_of_its_rule(rule_pdf):
    rule_pdf.add_heading("AMC1 ORO.GEN.105(a)", kind="amc", level=2)

    assert rule_pdf.parse_sections()[1].title == "Competent authority"


def test_subdivision_of_an_appendix_is_cited_by_the_appendix(part_pdf):
    part_pdf.add_heading("Appendix 3 – Training courses")
    part_pdf.add_title("E. CPL modular course", level=2)
    part_pdf.add_paragraph("The course lasts 25 hours.")

    section = part_pdf.parse_sections()[1]

    assert (section.ref, section.title, section.rule_refs) == (
        "Appendix 3",
        "E. CPL modular course",
        ["Appendix 3"],
    )


def test_text_directly_under_a_subpart_is_kept(part_pdf):
    part_pdf.add_title("SUBPART C — EXAMINATIONS", level=1)
    part_pdf.add_paragraph("This Subpart covers examinations.")

    (section,) = part_pdf.parse_sections()

    assert (section.ref, section.title, len(section.blocks)) == ("SUBPART C", "EXAMINATIONS", 1)


def test_banded_heading_that_the_outline_omits_is_a_section(rule_pdf):
    rule_pdf.add_paragraph("Keep records.")
    rule_pdf.add_heading("GM1 ORO.GEN.105 Competent authority", kind="gm", is_in_outline=False)

    assert [section.ref for section in rule_pdf.parse_sections()] == ["ORO.GEN.105", "GM1 ORO.GEN.105"]


def test_book_without_an_outline_is_split_at_its_heading_styles(create_pdf):
    pdf = create_pdf(title="Easy Access Rules for Engines (CS-E) (Amendment 5)", has_outline=False)
    pdf.add_title("SUBPART A – GENERAL")
    pdf.add_heading("CS-E 20 Engine configuration", kind="cs")
    pdf.add_heading("AMC E 20(f) Power assurance", kind="amc")

    specification, amc = pdf.parse_sections()

    assert (specification.kind, specification.path) == ("cs", ["SUBPART A – GENERAL"])
    assert (amc.kind, amc.rule_refs) == ("amc", ["CS-E 20"])

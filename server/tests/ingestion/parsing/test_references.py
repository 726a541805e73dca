import pytest

from readback.ingestion.parsing.references import parse_heading


@pytest.mark.parametrize(
    ("ref", "title", "kind", "named_rules"),
    [
        ("145.A.30", "Personnel requirements", None, ["145.A.30"]),
        ("21L.A.24", "Application", None, ["21L.A.24"]),
        ("FCL.930.CRI", "CRI – Training course", None, ["FCL.930.CRI"]),
        ("FCL.740.As", "Revalidation", None, ["FCL.740.As"]),
        ("SPA.SET-IMC.100", "SET-IMC operations", None, ["SPA.SET-IMC.100"]),
        ("UAS.STS-01.020", "UAS operations in STS-01", None, ["UAS.STS-01.020"]),
        ("Article 9aa", "Flight crew", None, ["Article 9aa"]),
        ("CS FTL.1.205", "Flight duty period (FDP)", "cs", ["CS FTL.1.205"]),
        ("CS-E 20", "Engine configuration", "cs", ["CS-E 20"]),
        ("CS FSTD(A).300", "Qualification basis", "cs", ["CS FSTD(A).300"]),
        ("CS VLA 1309", "Equipment", "cs", ["CS VLA 1309"]),
        ("AMC1 UAS.A.020(1)", "Operations and UAS.B.020(7) Operations", "amc", ["UAS.A.020", "UAS.B.020"]),
        ("Appendix to AMC1 FCL.310; FCL.515(b)", "Examinations", "amc", ["FCL.310", "FCL.515"]),
        ("AMC E 20(f)", "Power assurance", "amc", ["E 20"]),
        ("AMC1 145.A.30(c);(ca)", "Personnel requirements", "amc", ["145.A.30"]),
        ("AMC1 ARO.GEN.305(b);(d);(d1)", "Oversight programme", "amc", ["ARO.GEN.305"]),
        ("AMC M.A.901(c)2, (e)2 and (f)", "Review", "amc", ["M.A.901"]),
        ("AMC2 ORO.FC.220&230", "Training", "amc", ["ORO.FC.220", "ORO.FC.230"]),
        ("AMC7 ORO.FC232", "EBT programme", "amc", ["ORO.FC.232"]),
        ("GM No 1 to 21.A.15(d)", "Application", "gm", ["21.A.15"]),
        ("GM1 21.A.130, 21.A.163 and 21.A.165", "Tasks", "gm", ["21.A.130", "21.A.163", "21.A.165"]),
        ("GM1 CS FTL.1.225(b)", "Standby", "gm", ["CS FTL.1.225"]),
        ("GM1 SERA.5001 (***)(b)", "VMC visibility", "gm", ["SERA.5001"]),
        ("GM Articles 3 and 4", "Approvals", "gm", ["Article 3", "Article 4"]),
        ("GM1 to Annex II (Part-145)", "Definitions", "gm", ["Annex II"]),
        ("GM1 Appendix 1 to AMC1 SERA.14001", "General", "gm", ["SERA.14001"]),
        ("Appendix A to GM 21.A.91", "Examples", "gm", ["21.A.91"]),
    ],
)
def test_heading_splits_into_reference_and_title(ref, title, kind, named_rules):
    heading = parse_heading(f"{ref} {title}")

    assert (heading.ref, heading.title, heading.kind, heading.named_rules) == (ref, title, kind, named_rules)


@pytest.mark.parametrize(
    ("text", "ref", "title"),
    [
        ("Article 4a - Privileges", "Article 4a", "Privileges"),
        ("Appendix I to Part-CAMO — Certificate", "Appendix I", "Certificate"),
        ("GM1.NCO.OP.180 Simulated situations", "GM1 NCO.OP.180", "Simulated situations"),
        ("GM2 Article 4 ‘Exemptions’", "GM2 Article 4", "Exemptions"),
        ("21.B.30 Tasks [applicable until 21 February 2026] / 21.B.30 Allocation", "21.B.30", "Tasks"),
    ],
)
def test_heading_is_cleaned(text, ref, title):
    heading = parse_heading(text)

    assert (heading.ref, heading.title) == (ref, title)

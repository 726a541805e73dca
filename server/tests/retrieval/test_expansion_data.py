import re
import shutil

from readback.retrieval.coverage import measure_coverage
from readback.retrieval.expansion_data import DATA_DIRECTORY, ExpansionQuery, compute_data_hash
from tests.retrieval.libraries import build_paragraph, build_source_section

SECTIONS = [build_source_section("ORO.FTL.235", build_paragraph("(a)", "Rest lasts 12 hours."))]
REST_QUERY = ExpansionQuery("Part-ORO", "ORO.FTL.235", "(a)", "minimum rest")


def test_file_names_give_document_codes(expansion_data):
    codes = {query.document_code for query in expansion_data.queries}
    assert {"Part-ORO", "Part-21 Light", "965/2012 Annex I", "2019/947 Cover Regulation"} <= codes


def test_every_shipped_paragraph_is_a_marker_path_or_a_defined_term(expansion_data):
    paragraphs = {query.paragraph for query in expansion_data.queries}
    assert [text for text in paragraphs if not re.fullmatch(r"(\([\w.]+\))*|'.+'", text)] == []


def test_hash_changes_with_the_synonyms(tmp_path):
    directory = shutil.copytree(DATA_DIRECTORY, tmp_path / "data")
    with (directory / "synonyms.tsv").open("a") as file:
        file.write("kite\tsailplane\n")
    assert compute_data_hash(directory) != compute_data_hash()


def test_rule_without_queries_is_listed():
    assert measure_coverage(SECTIONS, []) == [("no queries", "Part-ORO", "ORO.FTL.235")]


def test_query_whose_rule_is_gone_is_listed():
    query = ExpansionQuery("Part-ORO", "ORO.FTL.230", "", "reserve")
    assert measure_coverage(SECTIONS, [REST_QUERY, query]) == [("rule is gone", "Part-ORO", "ORO.FTL.230")]


def test_query_whose_paragraph_is_gone_is_listed():
    query = ExpansionQuery("Part-ORO", "ORO.FTL.235", "(b)", "rest away")
    assert measure_coverage(SECTIONS, [query]) == [("paragraph is gone", "Part-ORO", "ORO.FTL.235 (b)")]


def test_query_of_a_part_that_is_not_loaded_is_not_listed():
    assert (
        measure_coverage(SECTIONS, [REST_QUERY, ExpansionQuery("Part-MED", "MED.A.045", "", "validity")])
        == []
    )

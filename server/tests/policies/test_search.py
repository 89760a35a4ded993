import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tallyport.policies.search_text import normalize_text
from tests.policies.factories import add_policy, search_policies, search_titles


def get_snippet(client, **parameters):
    (item,) = search_policies(client, **parameters)["items"]
    return item["snippet"]


def test_title_matches_rank_first_then_newest(client):
    add_policy(client, title="Old import list", issuedOn="2019-01-01")
    add_policy(client, title="In body", issuedOn="2025-01-01", body="Retail IMPORTS")
    add_policy(client, title="In keywords", issuedOn="2024-01-01", keywords=["import"])
    add_policy(client, title="Import list", issuedOn="2022-01-01")
    add_policy(client, title="Unrelated", issuedOn="2026-01-01")

    titles = search_titles(client, keyword="import")

    assert titles == ["Import list", "Old import list", "In body", "In keywords"]


@pytest.mark.parametrize("keyword", ["税", "保税", "保税 办法", "办法　保税", "综保区管理"])
def test_chinese_substring_matches(client, keyword):
    add_policy(client, title="海关综合保税区管理办法")

    assert search_titles(client, keyword=keyword) == ["海关综合保税区管理办法"]


@pytest.mark.parametrize("keyword", ["100%", "a_b", "a.b", "a\\b"])
def test_wildcard_character_matches_only_itself(client, keyword):
    add_policy(client, title=keyword)
    add_policy(client, title="1000 axb ab")

    assert search_titles(client, keyword=keyword) == [keyword]


def test_full_width_characters_match_half_width(client):
    add_policy(client, body="代码９６１０(B2C)")

    assert search_titles(client, keyword="9610（ｂ２ｃ）") == ["Notice"]


@given(st.text())
def test_normalization_preserves_length(text):
    assert len(normalize_text(f"İ{text}")) == len(text) + 1


def test_results_equal_plain_substring_search(client):
    titles = ["保税区", "保税税区", "区税保", "保区 税", "税税税"]
    for title in titles:
        add_policy(client, title=title)

    @settings(max_examples=30)
    @given(st.lists(st.text("保税区", min_size=1, max_size=3), min_size=1, max_size=2))
    def check_search(words):
        expected_titles = {title for title in titles if all(word in title for word in words)}
        assert set(search_titles(client, keyword=" ".join(words))) == expected_titles

    check_search()


def test_separate_character_pairs_do_not_match_longer_term(client):
    add_policy(client, body="知识 识产 产权")

    assert search_titles(client, keyword="知识产权") == []


def test_abbreviation_matches_and_highlights_both_forms(client):
    add_policy(client, body="跨境电子商务")
    add_policy(client, body="跨境电商")

    page = search_policies(client, keyword="跨境电商")

    assert (page["totalCount"], page["highlightTerms"]) == (2, ["跨境电子商务", "跨境电商"])


@pytest.mark.parametrize(
    ("keyword", "expected_code"),
    [(" a ", "keyword_too_short"), (" ".join(map(str, range(31))), "too_many_search_words")],
)
def test_keyword_outside_limits_is_refused(client, keyword, expected_code):
    assert search_policies(client, keyword=keyword)["code"] == expected_code


def test_level_and_year_filters_combine(client):
    add_policy(client, title="Match", level="local", issuedOn="2024-12-31")
    add_policy(client, level="local", issuedOn="2025-01-01")
    add_policy(client, level="national", issuedOn="2024-01-01")

    assert search_titles(client, keyword="text", level="local", year=2024) == ["Match"]


def test_years_cover_whole_library(client):
    for issued_on in ("2019-05-01", "2024-01-01", "2024-06-01"):
        add_policy(client, issuedOn=issued_on)

    assert search_policies(client, year=2019)["years"] == [2024, 2019]


def test_pages_contain_each_result_once(client):
    policy_ids = [add_policy(client)["id"] for _ in range(3)]

    first = search_policies(client, keyword="text", limit=2)
    second = search_policies(client, keyword="text", limit=2, offset=first["nextOffset"])

    assert [item["id"] for item in first["items"] + second["items"]] == sorted(policy_ids)
    assert (second["totalCount"], second["nextOffset"]) == (3, None)


@pytest.mark.parametrize("keyword", ["", "text"])
def test_search_excludes_other_zones(client, create_client, other_zone, keyword):
    add_policy(create_client(other_zone))

    page = search_policies(client, keyword=keyword)

    assert (page["items"], page["years"]) == ([], [])


def test_snippet_shows_match_at_end_of_100_kb_law(client):
    add_policy(client, body="海关依法实施监管。\n\n" * 3600 + "**附则：**知识产权另行规定。")

    snippet = get_snippet(client, keyword="知识产权")

    assert snippet == "…法实施监管。 海关依法实施监管。 附则：知识产权另行规定。"


def test_snippet_starts_at_whole_word(client):
    add_policy(client, body="The annual transaction limit for Retail imports.")

    assert get_snippet(client, keyword="retail") == "…limit for Retail imports."


@pytest.mark.parametrize("keyword", ["", "notice"])
def test_snippet_without_body_match_is_start_of_visible_text(client, keyword):
    body = "## Scope\n\n- See [the list](https://example.com).\n\n| A | B |\n| - | - |\n| 1 | 2 |"
    add_policy(client, body=body)

    assert get_snippet(client, keyword=keyword) == "Scope See the list. A B 1 2"

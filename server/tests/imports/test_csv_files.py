import pytest

from tallyport.enums import Language
from tallyport.imports.messages import CAUSE_MESSAGES
from tallyport.imports.parsing.rejections import Cause
from tallyport.models.imports import ImportType
from tests.imports.factories import build_trade_csv, import_file, preview_file
from tests.imports.queries import get_history_total


def export_rejected_rows(client, batch, language="en"):
    response = client.get(
        f"/imports/{batch['id']}/rejected-rows/csv", params={"language": language}
    )
    return response.json()["content"]


@pytest.mark.parametrize("language", ["en", "zh"])
@pytest.mark.parametrize("import_type", [import_type.value for import_type in ImportType])
def test_template_is_a_valid_file(client, import_type, language):
    response = client.get("/imports/template", params={"type": import_type, "language": language})

    assert preview_file(client, response.json()["content"], import_type)["rowsRejected"] == 0


def test_rejected_rows_are_paged_in_the_order_of_the_file(client):
    batch = import_file(client, build_trade_csv({}, {}, {"taxPaid": "x"}, {}, {}))

    page = client.get(
        f"/imports/{batch['id']}/rejected-rows", params={"offset": 1, "limit": 2}
    ).json()

    assert [row["line"] for row in page["items"]] == [4, 5]
    assert (page["totalCount"], page["nextOffset"]) == (4, 3)


@pytest.mark.parametrize("language", ["en", "zh"])
def test_corrected_export_keeps_the_unit_and_decimal_mark(client, language):
    content = "单位：万元\n日期;品类;单量;货值\n2026-03-01;奶粉;1;2\n2026-03-02;奶粉;1;-1,5\n"
    batch = import_file(client, content, "categorySales")
    corrected_content = export_rejected_rows(client, batch, language).replace("-1,5", "1,5")

    import_file(client, corrected_content, "categorySales")

    assert get_history_total(client) == 35_000


@pytest.mark.parametrize(
    ("separator", "valid_value", "expected"), [("\t", "0,5", 1.75), (";", "0.5", 1250.5)]
)
def test_corrected_export_keeps_a_decimal_mark_that_only_valid_rows_showed(
    client, separator, valid_value, expected
):
    content = f"日期|品类|单量|货值|重量\n2026-03-01|A|1|1|{valid_value}\n2026-03-32|A|1|1|1,250\n"
    batch = import_file(client, content.replace("|", separator), "categorySales")
    corrected_content = export_rejected_rows(client, batch).replace("03-32", "03-31")

    import_file(client, corrected_content, "categorySales")

    assert get_history_total(client, metric="freightKg") == expected


def test_export_names_line_column_and_cause_in_the_chosen_language(client):
    preview = preview_file(client, build_trade_csv({"goodsValue": "-1"}))

    assert ",2,[货值] 不能小于 0。," in export_rejected_rows(client, preview, "zh")


def test_export_has_a_byte_order_mark_and_escapes_formulas(client):
    preview = preview_file(client, build_trade_csv({"category": "=1+1", "goodsValue": "-1"}))

    content = export_rejected_rows(client, preview)

    assert content.startswith("\ufeffoccurredAt")
    assert ",-1,2,9,'=1+1," in content


def test_escaped_formula_is_imported_as_the_original_text(client):
    preview = preview_file(client, build_trade_csv({"category": "=1+1", "goodsValue": "-1"}))
    corrected_content = export_rejected_rows(client, preview).replace(",-1,", ",1,")

    assert preview_file(client, corrected_content)["newCategories"] == ["=1+1"]


@pytest.mark.parametrize("language", Language)
def test_every_cause_has_a_message(language):
    assert set(CAUSE_MESSAGES[language]) == set(Cause)

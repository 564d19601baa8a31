from io import BytesIO
from uuid import uuid4

import pytest
from openpyxl import load_workbook
from PIL import Image

from tests.support.work import VERTICAL_STROKE, build_field, create_form, save_form, submit_form


@pytest.mark.parametrize(
    ("field_type", "answer", "expected_code"),
    [
        ("text", "  ", "form_answer_required"),
        ("number", "1,5", "form_number_invalid"),
        ("number", "NaN", "form_number_invalid"),
        ("number", "-", "form_number_invalid"),
        ("choice", "Other", "form_choice_unknown"),
        ("date", "2027-02-30", "form_date_invalid"),
        ("date", "2570-01-10", "form_date_invalid"),
    ],
)
async def test_invalid_answer_is_refused_at_its_field(
    manager, member, field_type, answer, expected_code
):
    form = await create_form(manager, field_type)

    error = (await submit_form(member, form, answer)).json()

    assert (error["code"], error["field"]) == (expected_code, form["fields"][0]["id"])


@pytest.mark.parametrize(
    ("answer", "expected_code"),
    [
        ("0.09", "form_number_too_small"),
        ("0.1", None),
        ("1,000", None),
        ("1,000.01", "form_number_too_large"),
    ],
)
async def test_number_limits_are_inclusive(manager, member, answer, expected_code):
    form = (await save_form(manager, [build_field("number", minimum=0.1, maximum=1000)])).json()

    assert (await submit_form(member, form, answer)).json().get("code") == expected_code


async def test_list_previews_the_first_three_answers(manager, member):
    form = await create_form(manager, "choice", "date", "number", "text")
    await submit_form(member, form, "Sick", "2027-01-12", "2", "Flu")

    (response,) = (await member.get("/form-responses")).json()["items"]

    values = [preview["value"] for preview in response["answerPreviews"]]
    assert values == ["Sick", "2027-01-12", "2"]


async def test_fraction_is_stored_with_a_leading_zero(manager, member):
    form = await create_form(manager, "number")

    response = (await submit_form(member, form, ".5")).json()

    assert list(response["values"].values()) == ["0.5"]


async def test_thai_digits_are_read(manager, member):
    form = await create_form(manager, "number")

    response = (await submit_form(member, form, "๑,๒๕๐.๕")).json()

    assert list(response["values"].values()) == ["1250.5"]


@pytest.mark.parametrize(
    "strokes", [[], [[{"x": 5, "y": 5}]], [[{"x": 5, "y": 5}, {"x": 7, "y": 6}]]]
)
async def test_blank_signature_is_refused(manager, member, strokes):
    form = await create_form(manager, "signature")

    response = await submit_form(member, form, signatureStrokes=strokes)

    assert response.json()["code"] == "form_signature_blank"


async def test_approver_downloads_the_vertical_stroke_as_a_png(manager, member):
    form = await create_form(manager, "signature")
    response = (await submit_form(member, form, signatureStrokes=[VERTICAL_STROKE])).json()

    signature = (await manager.get(f"/form-responses/{response['id']}")).json()["signature"]
    image = Image.open(BytesIO((await manager.root.get(signature["url"])).content))

    assert image.format == "PNG"
    assert [image.convert("L").getpixel((x, 150)) for x in (300, 320)] == [0, 255]


async def test_signature_with_too_many_points_is_refused(manager, member):
    form = await create_form(manager, "signature")

    response = await submit_form(member, form, signatureStrokes=[VERTICAL_STROKE * 5_001])

    assert response.json()["field"] == "signatureStrokes"


async def test_retry_returns_the_first_response(manager, member):
    form = await create_form(manager, "text")
    response_id = str(uuid4())

    first, second = [await submit_form(member, form, "Flu", id=response_id) for _ in range(2)]

    assert (second.status_code, second.json()) == (201, first.json())


async def test_answers_to_an_older_version_are_refused(manager, member):
    form = await create_form(manager, "text")
    await save_form(manager, form["fields"], form["id"], description="New terms")

    assert (await submit_form(member, form, "Flu")).json()["code"] == "form_changed"


async def test_response_keeps_the_fields_as_they_were(manager, member):
    form = await create_form(manager, "text")
    response = (await submit_form(member, form, "Flu")).json()

    await save_form(manager, [build_field("number")], form["id"])

    detail = (await member.get(f"/form-responses/{response['id']}")).json()
    assert detail["fields"] == form["fields"]


@pytest.mark.parametrize(
    "fields",
    [
        [],
        [build_field("choice", options=[])],
        [build_field("choice", options=["A", "A"])],
        [build_field("number", minimum=2, maximum=1)],
        [build_field("text", minimum=1)],
        [build_field("signature"), build_field("signature")],
    ],
)
async def test_malformed_form_is_refused(manager, fields):
    assert (await save_form(manager, fields)).status_code == 422


async def load_exported_answer_cells(manager, form):
    export = await manager.get(f"/forms/{form['id']}/export")
    return load_workbook(BytesIO(export.content)).active[2][5:]


async def test_export_keeps_text_as_text(manager, member):
    form = await create_form(manager, "text", "number", "number")
    await submit_form(member, form, "=SUM(A1)", "0812345678", "12.5")

    cells = await load_exported_answer_cells(manager, form)

    expected_cells = [("=SUM(A1)", "s"), ("0812345678", "s"), (12.5, "n")]
    assert [(cell.value, cell.data_type) for cell in cells] == expected_cells


async def test_export_keeps_the_answers_to_removed_fields(manager, member):
    form = await create_form(manager, "text", "text")
    await submit_form(member, form, "kept", "removed")
    await save_form(manager, form["fields"][:1], form["id"])

    cells = await load_exported_answer_cells(manager, form)

    assert [cell.value for cell in cells] == ["kept", "removed"]

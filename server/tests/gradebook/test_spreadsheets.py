from io import BytesIO

import pytest
from openpyxl import Workbook, load_workbook

from rabiang.organisations.models import Role
from tests.support.classes import create_class
from tests.support.gradebook import GradebookClient

NICHA, KAMON, NAMFON = "ด.ญ.ณิชา แสงทอง", "ด.ช.กมล ใจดี", "ด.ญ.น้ำฝน แก้วใส"


@pytest.fixture
async def column_id(room_gradebook):
    return await room_gradebook.add_column("สอบย่อย 1")


async def preview_text(gradebook, text, **target):
    url = f"{gradebook.url}/import-previews/text"
    response = await gradebook.member.post(url, json={"text": text, **target})
    return response.raise_for_status().json()


async def preview_file(gradebook, content, **target):
    url = f"{gradebook.url}/import-previews/file"
    response = await gradebook.member.post(url, params=target, files={"file": ("scores", content)})
    return response.raise_for_status().json()


async def export_workbook(gradebook):
    return (await gradebook.member.get(f"{gradebook.url}/export")).raise_for_status().content


def list_scores(preview):
    assert preview["problems"] == []
    return [(change["studentName"], change["score"]) for change in preview["changes"]]


async def test_export_lists_scores_in_roll_order(room_students, room_gradebook, column_id):
    await room_gradebook.save_scores(column_id, dict(zip(room_students, [8, 4.5, 10], strict=True)))

    sheet = load_workbook(BytesIO(await export_workbook(room_gradebook))).active

    assert [(*row[:4], *row[-3:-1]) for row in sheet.values] == [
        ("เลขที่", "เลขประจำตัว", "ชื่อ-สกุล", "สอบย่อย 1 (10)", "รวม", "ผลการเรียน"),
        (1, "01001", NICHA, 8, 80, 4),
        (2, "01002", KAMON, 4.5, 45, 0),
        (3, "01003", NAMFON, 10, 100, 4),
    ]


async def test_export_keeps_a_formula_in_a_name_as_text(school, teacher):
    student = await school.add_member(Role.STUDENT, "=1+1")
    gradebook = GradebookClient(teacher, await create_class(teacher, [student]))

    cell = load_workbook(BytesIO(await export_workbook(gradebook))).active["C2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


async def test_edited_export_imports_only_its_changes(room_students, room_gradebook, column_id):
    await room_gradebook.save_scores(column_id, dict.fromkeys(room_students[:2], 8))
    await room_gradebook.save_scores(column_id, {room_students[2]: None}, is_excused=True)
    workbook, edited = load_workbook(BytesIO(await export_workbook(room_gradebook))), BytesIO()
    workbook.active["D3"] = 9.5
    workbook.save(edited)

    preview = await preview_file(room_gradebook, edited.getvalue())

    assert (list_scores(preview), preview["unchangedCount"]) == ([(KAMON, 9.5)], 2)


@pytest.mark.parametrize(
    "text",
    [
        "8\n\n7.5\n",
        "๘\r\n-\r\n7,5",
        "คะแนน\n8\n\n7.5\n\n",
        "1003\t7.5\n1001\t8",
        "1\t8\n3\t7.5",
        "1001\t8\t\n1003\t7.5\t",
        "ณิชา แสงทอง\t8\nเด็กหญิงน้ําฝน  แก้วใส\t7.5",
        "ชื่อ\tนามสกุล\tคะแนน\nณิชา\tแสงทอง\t8\nน้ำฝน\tแก้วใส\t7.5\nเฉลี่ย\t\t7.75",
        "1003 7,5\n1001  8\n",
        "1 8\n\n3 7.5",
        "ด.ญ.ณิชา แสงทอง ๘\nกมล ใจดี -\nน้ำฝน แก้วใส 7.5",
        "ชื่อ,คะแนน\nณิชา แสงทอง,8\nน้ำฝน แก้วใส, 7.5",
        "Quiz 1\n8\n\n7.5",
    ],
)
async def test_pasted_scores_reach_the_right_students(room_gradebook, column_id, text):
    preview = await preview_text(room_gradebook, text, itemId=column_id)

    assert dict(list_scores(preview)) == {NICHA: 8, NAMFON: 7.5}


@pytest.mark.parametrize("text", ["8\n7", "8\n7\n6\n5"])
async def test_pasted_column_of_another_length_is_refused(room_gradebook, column_id, text):
    preview = await preview_text(room_gradebook, text, itemId=column_id)

    assert (preview["changes"], preview["problems"][0]["kind"]) == ([], "rowCountMismatch")


async def test_space_separated_row_with_an_invalid_score_is_reported(room_gradebook, column_id):
    preview = await preview_text(room_gradebook, "1001 8\n1002 7\n\n1003 8/10", itemId=column_id)

    [problem] = preview["problems"]
    assert (problem["kind"], problem["lineNumber"]) == ("invalidScore", 4)


async def test_windows_874_csv_with_a_title_sets_term_scores(room_gradebook):
    text = "คะแนนวิชาคณิตศาสตร์ ชั้นมัธยมศึกษาปีที่ 2\nเลขที่;ชื่อ - สกุล;รวม\n2;ด.ช.กมล ใจดี;79,5\n"

    preview = await preview_file(room_gradebook, text.encode("cp874"), isTermScore=True)

    assert (list_scores(preview), preview["changes"][0]["itemId"]) == ([(KAMON, 79.5)], None)


@pytest.mark.parametrize(
    ("line", "kind", "name"),
    [
        ("09999,สมชาย มาใหม่,8", "unknownStudent", "09999 สมชาย มาใหม่"),
        ("01002,,11", "scoreOutOfRange", KAMON),
        ("01002,,8/10", "invalidScore", KAMON),
        ("01001,,8", "duplicateStudent", NICHA),
    ],
)
async def test_problem_names_its_line_and_student(room_gradebook, column_id, line, kind, name):
    text = f"Student ID,Name,สอบย่อย 1\n01001,,7\n{line}"

    [problem] = (await preview_file(room_gradebook, text.encode()))["problems"]

    assert (problem["kind"], problem["lineNumber"], problem["params"]["name"]) == (kind, 3, name)


async def test_percentage_cell_is_not_read_as_its_fraction(room_gradebook):
    workbook, content = Workbook(), BytesIO()
    workbook.active.append(["เลขที่", "รวม"])
    workbook.active.append([1, 0.8])
    workbook.active["B2"].number_format = "0%"
    workbook.save(content)

    preview = await preview_file(room_gradebook, content.getvalue(), isTermScore=True)

    [problem] = preview["problems"]
    assert (problem["kind"], problem["params"]["value"]) == ("invalidScore", "80%")


async def test_student_id_that_contradicts_the_name_is_refused(room_gradebook, column_id):
    text = f"Student ID,Name,สอบย่อย 1\n01001,{KAMON},7"

    preview = await preview_file(room_gradebook, text.encode())

    assert (preview["changes"], preview["problems"][0]["kind"]) == ([], "ambiguousStudent")


async def test_column_with_another_title_is_not_guessed_among_several(room_gradebook, column_id):
    preview = await preview_file(room_gradebook, b"No.,A,B\n1,7,8", itemId=column_id)

    assert [problem["kind"] for problem in preview["problems"]] == ["noScoreColumn"]

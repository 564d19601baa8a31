import pytest

from rabiang.content.standards import STANDARDS_BY_CODE, find_standard
from tests.support.content import (
    approve_publisher,
    create_item,
    create_lesson,
    create_video_lesson,
    list_titles,
)


async def test_catalogue_starts_empty(student):
    assert await list_titles(student) == []


async def test_draft_is_hidden_from_students(editor, student):
    draft = await create_item(editor)

    assert await list_titles(student) == []
    assert (await student.get(f"/lessons/{draft['id']}")).status_code == 404


async def test_unapproved_publisher_reaches_only_its_own_school(lesson, student, outsider):
    assert await list_titles(student) == [lesson["title"]]
    assert await list_titles(outsider) == []
    assert (await outsider.get(f"/lessons/{lesson['id']}")).status_code == 404


async def test_approved_publisher_reaches_every_school(runtime, school, lesson, outsider):
    await approve_publisher(runtime, school.id)

    assert await list_titles(outsider) == [lesson["title"]]


async def test_approval_does_not_share_drafts(runtime, school, editor, outsider):
    await approve_publisher(runtime, school.id)
    draft = await create_item(editor)

    assert (await outsider.get(f"/lessons/{draft['id']}")).status_code == 404


@pytest.mark.parametrize(
    "params",
    [
        {"level": "P4"},
        {"learningArea": "science"},
        {"subject": "วิทยาศาสตร์"},
        {"kind": "video"},
        {"strandCode": "ว 2"},
        {"search": "แยกสาร"},
        {"search": "เเยกสาร"},
        {"search": "กลั่น"},
        {"search": "ว2.1"},
        {"search": "ว ๒.๑"},
    ],
)
async def test_filter_selects_only_the_matching_lesson(editor, student, lesson, params):
    await create_video_lesson(
        editor,
        title="การแยกสารด้วยการกลั่น",
        level="P4",
        learningArea="science",
        subject="วิทยาศาสตร์",
        standardCodes=["ว 2.1"],
    )

    assert await list_titles(student, **params) == ["การแยกสารด้วยการกลั่น"]


async def test_search_treats_wildcards_as_text(student, lesson):
    assert await list_titles(student, search="%") == []


async def test_units_sort_by_their_number(editor, student):
    for number in (10, 2):
        await create_lesson(editor, title=str(number), unit=f"หน่วยที่ {number}")

    assert await list_titles(student) == ["2", "10"]


async def test_cursor_continues_the_list(editor, student):
    for title in "abc":
        await create_lesson(editor, title=title)
    cursor = (await student.get("/lessons", params={"limit": 2})).json()["nextCursor"]

    assert await list_titles(student, cursor=cursor) == ["c"]


async def test_list_takes_two_statements(student, lesson, record_statements):
    with record_statements() as statements:
        await list_titles(student)

    assert len(statements) == 2


async def test_list_reads_no_body(student, lesson, record_statements):
    with record_statements() as statements:
        await list_titles(student)

    assert "body" not in statements[-1]


async def test_overview_names_the_level_of_the_students_class(student, school_class):
    assert (await student.get("/lesson-catalogue")).json()["ownLevel"] == "M2"


async def test_list_can_use_the_level_of_the_caller(student, school_class, editor):
    await create_lesson(editor, title="own", level="M2")
    await create_lesson(editor, title="other", level="M3")

    assert await list_titles(student, usesOwnLevel=True) == ["own"]


async def test_subjects_are_listed_once(editor, student, lesson):
    await create_lesson(editor)

    assert (await student.get("/lesson-subjects")).json() == ["คณิตศาสตร์"]


async def test_next_lesson_skips_drafts_and_crosses_into_the_next_unit(editor, student):
    first = await create_lesson(editor, unit="1")
    await create_item(editor, unit="1", title="draft")
    await create_lesson(editor, unit="2", title="next")

    detail = (await student.get(f"/lessons/{first['id']}")).json()

    assert detail["nextLesson"]["title"] == "next"


async def test_student_of_another_school_streams_a_range(runtime, school, editor, outsider):
    await approve_publisher(runtime, school.id)
    video = await create_video_lesson(editor)
    url = (await outsider.get(f"/lessons/{video['id']}")).json()["content"]["video"]["url"]

    response = await outsider.root.get(url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


def test_curriculum_has_55_standards_in_31_strands():
    strand_codes = {standard.strand_code for standard in STANDARDS_BY_CODE.values()}

    assert (len(STANDARDS_BY_CODE), len(strand_codes)) == (55, 31)


@pytest.mark.parametrize("text", ["ค 2.2", "ค2.2", "ค ๒.๒ ม.๒/๕"])
def test_standard_is_found_whatever_its_spacing(text):
    assert find_standard(text).code == "ค 2.2"

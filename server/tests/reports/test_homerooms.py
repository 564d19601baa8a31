import asyncio

import pytest

from rabiang.organisations.models import Role
from tests.support.assignments import create_assignment
from tests.support.classes import create_class
from tests.support.gradebook import (
    GradebookClient,
    get_current_term_id,
    insert_homeroom,
    load_card,
    publish_scores,
)

ASSESSMENT = {"ratings": {"honesty": 1}, "activities": {"club": False}, "comment": "ตั้งใจดี"}
BLANK_ASSESSMENT = {"ratings": {}, "activities": {}, "comment": ""}
ROOM_ASSESSMENT = {"ratings": {"honesty": 3, "literacy": 2}, "activities": {}, "comment": ""}


@pytest.fixture
async def classmate(school):
    return await school.add_member(Role.STUDENT)


@pytest.fixture
async def term_url(teacher):
    return f"/reports/terms/{await get_current_term_id(teacher)}"


@pytest.fixture
async def room_url(runtime, teacher, student, classmate, term_url):
    return f"{term_url}/homerooms/{await insert_homeroom(runtime, teacher, [student, classmate])}"


async def list_assessments(teacher, room_url):
    students = (await teacher.get(f"{room_url}/assessments")).json()["students"]
    return [row["assessment"] for row in students]


async def edit_assessment(member, room_url, student, seen=BLANK_ASSESSMENT, **edits):
    body = {**seen, **edits, "seen": seen}
    return await member.put(f"{room_url}/assessments/{student.user_id}", json=body)


async def test_assessment_is_on_the_card(teacher, student, room_url):
    await publish_scores(teacher, {student: 80})

    await teacher.put(f"{room_url}/assessments/{student.user_id}", json=ASSESSMENT)

    assert (await load_card(student, student))["terms"][0]["assessment"] == ASSESSMENT


@pytest.mark.parametrize(("keeps_existing", "expected_honesty"), [(True, 1), (False, 3)])
async def test_set_all_merges_with_each_assessment(
    teacher, student, room_url, keeps_existing, expected_honesty
):
    await teacher.put(f"{room_url}/assessments/{student.user_id}", json=ASSESSMENT)

    body = {**ROOM_ASSESSMENT, "keepsExisting": keeps_existing}
    await teacher.patch(f"{room_url}/assessments", json=body)

    merged = {**ASSESSMENT, "ratings": {"honesty": expected_honesty, "literacy": 2}}
    assert await list_assessments(teacher, room_url) == [merged, ROOM_ASSESSMENT]


@pytest.mark.parametrize(
    ("edits", "expected_params"),
    [
        ({"ratings": {"honesty": 3}}, {"honesty": "1"}),
        ({"activities": {"club": True}}, {"club": "false"}),
        ({"comment": "ร่าเริง"}, {"comment": "ตั้งใจดี"}),
    ],
)
async def test_field_that_a_colleague_changed_is_refused_with_its_value(
    admin, teacher, student, room_url, edits, expected_params
):
    await edit_assessment(admin, room_url, student, **ASSESSMENT)

    response = await edit_assessment(teacher, room_url, student, **edits)

    assert response.json()["code"] == "report_assessment_changed"
    assert response.json()["params"] == expected_params


async def test_unedited_fields_keep_a_colleagues_values(admin, teacher, student, room_url):
    await edit_assessment(admin, room_url, student, **ASSESSMENT)

    await edit_assessment(teacher, room_url, student, ratings={"literacy": 0})

    expected = {**ASSESSMENT, "ratings": {"honesty": 1, "literacy": 0}}
    assert (await list_assessments(teacher, room_url))[0] == expected


async def test_confirmed_save_replaces_only_the_edited_fields(admin, teacher, student, room_url):
    await edit_assessment(admin, room_url, student, **ASSESSMENT)

    await edit_assessment(teacher, room_url, student, comment="ร่าเริง", replacesConflicts=True)

    assert (await list_assessments(teacher, room_url))[0] == {**ASSESSMENT, "comment": "ร่าเริง"}


async def test_rating_can_be_cleared(teacher, student, room_url):
    await edit_assessment(teacher, room_url, student, **ASSESSMENT)

    await edit_assessment(teacher, room_url, student, seen=ASSESSMENT, ratings={})

    assert (await list_assessments(teacher, room_url))[0] == {**ASSESSMENT, "ratings": {}}


async def test_one_of_two_simultaneous_first_saves_is_refused(admin, teacher, student, room_url):
    responses = await asyncio.gather(
        edit_assessment(admin, room_url, student, comment="ตั้งใจดี"),
        edit_assessment(teacher, room_url, student, comment="ร่าเริง"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_student_outside_the_room_cannot_be_assessed(school, teacher, room_url):
    other_student = await school.add_member(Role.STUDENT)

    response = await teacher.put(f"{room_url}/assessments/{other_student.user_id}", json=ASSESSMENT)

    assert response.status_code == 404


async def test_overview_marks_the_published_classes(teacher, student, room_url):
    await publish_scores(teacher, {student: 80}, name="A")
    await create_class(teacher, [student], name="B")

    overview = (await teacher.get(room_url)).json()

    assert [row["isPublished"] for row in overview["classes"]] == [True, False]


async def test_overview_shows_each_students_gpa(teacher, student, classmate, room_url):
    await publish_scores(teacher, {student: 80, classmate: 65})

    overview = (await teacher.get(room_url)).json()

    assert [row["gpa"]["value"] for row in overview["students"]] == [4, 2.5]


async def test_overview_names_published_and_running_risks(teacher, student, classmate, room_url):
    await publish_scores(teacher, {student: 40, classmate: 50}, name="A")
    school_class = await create_class(teacher, [student], name="B")
    await create_assignment(teacher, school_class, dueAt="2027-01-08T23:59:00+07:00")
    await GradebookClient(teacher, school_class).save_result(student, flag="incomplete")

    students = (await teacher.get(room_url)).json()["students"]

    assert [row["risks"] for row in students] == [
        [
            {"kind": "failing", "classNames": ["A"]},
            {"kind": "incomplete", "classNames": ["B"]},
            {"kind": "missingWork", "classNames": ["B"]},
        ],
        [],
    ]


@pytest.mark.parametrize(("path", "expected_count"), [("", 15), ("/cards", 7)])
@pytest.mark.parametrize("class_count", [1, 3])
async def test_room_loads_in_a_fixed_number_of_statements(
    teacher, student, classmate, room_url, record_statements, class_count, path, expected_count
):
    for _ in range(class_count):
        await publish_scores(teacher, {student: 80, classmate: 60})
        await create_assignment(teacher, await create_class(teacher, [student, classmate]))

    with record_statements() as statements:
        (await teacher.get(room_url + path)).raise_for_status()

    assert len(statements) == expected_count


async def test_directory_lists_only_a_teachers_own_rooms(school, teacher, room_url):
    other_teacher = await school.add_member(Role.TEACHER)

    directories = [
        (await member.get("/reports/directory")).json() for member in (teacher, other_teacher)
    ]

    assert [len(directory["homerooms"]) for directory in directories] == [1, 0]


@pytest.mark.parametrize("path", ["", "/cards", "/assessments"])
async def test_room_is_hidden_from_others(school, student, outsider, room_url, path):
    members = [student, outsider, await school.add_member(Role.TEACHER)]

    responses = [await member.get(room_url + path) for member in members]

    assert [response.status_code for response in responses] == [404, 404, 404]

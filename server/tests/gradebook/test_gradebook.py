from uuid import uuid4

import pytest

from rabiang.organisations.models import Role
from tests.support.assignments import create_assignment, grade_work, submit_work
from tests.support.classes import create_class
from tests.support.gradebook import GradebookClient

PAST_DUE_AT = "2027-01-08T23:59:00+07:00"


async def test_graded_assignment_fills_its_cell_and_the_total(
    teacher, student, school_class, gradebook
):
    assignment = await create_assignment(teacher, school_class)
    await submit_work(student, assignment)
    await grade_work(teacher, assignment, student, 8)

    row = await gradebook.load_row(student)

    assert row["cells"] == [{"state": "entered", "score": 8}]
    assert (row["mark"]["score"], row["outcome"]["grade"]) == (80, 4)


async def test_parts_that_sum_to_79_5_only_in_exact_arithmetic_give_grade_4(student, gradebook):
    scores = [
        ("beforeMidterm", 14, 20),
        ("midterm", 49, 60),
        ("afterMidterm", 33, 45),
        ("final", 41, 45),
    ]
    for part, score, max_score in scores:
        column_id = await gradebook.add_column(part, max_score, part)
        await gradebook.save_scores(column_id, {student: score})

    row = await gradebook.load_row(student)

    assert (row["mark"]["score"], row["outcome"]["grade"]) == (80, 4)


async def test_missing_work_is_not_a_zero(teacher, student, school_class, gradebook):
    await create_assignment(teacher, school_class, dueAt=PAST_DUE_AT)
    await gradebook.save_scores(await gradebook.add_column(), {student: 9})

    row = await gradebook.load_row(student)

    assert (row["mark"]["score"], row["missingCount"]) == (90, 1)


async def test_missing_work_suggests_incomplete(teacher, student, school_class, gradebook):
    await create_assignment(teacher, school_class, dueAt=PAST_DUE_AT)

    row = await gradebook.load_row(student)

    assert (row["suggestedFlag"], row["isSettled"]) == ("incomplete", False)


async def test_unmarked_work_is_unsettled_but_not_missing(
    teacher, student, school_class, gradebook
):
    await submit_work(student, await create_assignment(teacher, school_class, dueAt=PAST_DUE_AT))

    row = await gradebook.load_row(student)

    assert (row["cells"][0]["state"], row["missingCount"], row["isSettled"]) == (
        "unmarked",
        0,
        False,
    )


async def test_work_with_an_extension_is_not_missing(teacher, student, school_class, gradebook):
    assignment = await create_assignment(teacher, school_class, dueAt=PAST_DUE_AT)
    url = f"/assignments/{assignment['id']}/extensions/{student.user_id}"

    await teacher.put(url, json={"dueAt": "2027-01-15T23:59:00+07:00"})

    assert (await gradebook.load_row(student))["cells"][0]["state"] == "notDue"


async def test_excused_item_does_not_count(student, gradebook):
    await gradebook.save_scores(await gradebook.add_column(), {student: 7})
    await gradebook.save_scores(await gradebook.add_column(), {student: None}, is_excused=True)

    row = await gradebook.load_row(student)

    assert (row["mark"]["score"], row["isSettled"]) == (70, True)


async def test_attendance_below_80_percent_suggests_low_attendance(
    teacher, student, school_class, gradebook
):
    body = {"heldOn": "2027-01-11", "marks": [{"studentId": student.user_id, "status": "absent"}]}
    await teacher.put(f"/classes/{school_class['id']}/roll-calls/{uuid4()}", json=body)

    assert (await gradebook.load_row(student))["suggestedFlag"] == "lowAttendance"


async def test_weights_change_the_total(teacher, student, gradebook):
    await gradebook.save_scores(await gradebook.add_column(part="midterm"), {student: 10})
    await gradebook.save_scores(await gradebook.add_column(part="final"), {student: 0})

    weights = {"beforeMidterm": 0, "midterm": 80, "afterMidterm": 0, "final": 20}
    await teacher.put(f"{gradebook.url}/weights", json=weights)

    assert (await gradebook.load_row(student))["mark"]["score"] == 80


async def test_weights_that_do_not_total_100_are_refused_with_their_total(teacher, gradebook):
    weights = {"beforeMidterm": 30, "midterm": 20, "afterMidterm": 25, "final": 30}

    response = await teacher.put(f"{gradebook.url}/weights", json=weights)

    assert (response.status_code, response.json()["params"]) == (422, {"total": "105"})


@pytest.mark.parametrize("invalid_score", [10.01, -1, 1e300])
async def test_score_out_of_range_names_the_student_and_saves_nothing(
    room_students, room_gradebook, invalid_score
):
    column_id = await room_gradebook.add_column()

    scores = {room_students[0]: 8, room_students[1]: invalid_score}
    response = await room_gradebook.save_scores(column_id, scores)

    assert (response.status_code, response.json()["params"]["name"]) == (422, "ด.ช.กมล ใจดี")
    assert (await room_gradebook.load_row(room_students[0]))["cells"][0]["score"] is None


async def test_score_for_a_student_outside_the_class_is_refused(school, gradebook):
    response = await gradebook.save_scores(None, {await school.add_member(Role.STUDENT): 80})

    assert response.json()["code"] == "gradebook_entry_unavailable"


async def test_max_score_cannot_fall_below_an_entered_score(teacher, student, gradebook):
    column_id = await gradebook.add_column()
    await gradebook.save_scores(column_id, {student: 8.5})

    body = {"title": "Quiz", "maxScore": 8, "part": "midterm"}
    response = await teacher.put(f"{gradebook.url}/columns/{column_id}", json=body)

    assert (response.json()["field"], response.json()["params"]) == ("maxScore", {"score": "8.5"})


async def test_deleted_column_leaves_the_total(teacher, student, gradebook):
    column_id = await gradebook.add_column()
    await gradebook.save_scores(column_id, {student: 8})

    await teacher.delete(f"{gradebook.url}/columns/{column_id}")

    assert (await gradebook.load_row(student))["mark"]["score"] is None


async def test_term_score_overrides_the_computed_total(student, gradebook):
    await gradebook.save_scores(await gradebook.add_column(), {student: 4})

    await gradebook.save_result(student, termScore=79.5)

    row = await gradebook.load_row(student)
    assert (row["computedTotal"], row["mark"]["score"], row["outcome"]["grade"]) == (40, 80, 4)


async def test_entering_a_term_score_keeps_the_aptitude_note(student, gradebook):
    await gradebook.save_result(student, aptitudeNote="คิดเป็นขั้นตอน")

    await gradebook.save_scores(None, {student: 70})

    assert (await gradebook.load_row(student))["aptitudeNote"] == "คิดเป็นขั้นตอน"


async def test_resit_after_a_passing_grade_is_refused(student, gradebook):
    response = await gradebook.save_result(student, termScore=50, resitScore=70)

    assert (response.status_code, response.json()["field"]) == (409, "resitScore")


async def test_rows_are_in_roll_order(room_gradebook):
    rows = (await room_gradebook.load())["rows"]

    assert [row["studentCode"] for row in rows] == ["01001", "01002", "01003"]


async def test_student_sees_own_scores_without_the_unpublished_override(
    room_students, room_gradebook
):
    student, classmate, _ = room_students
    await room_gradebook.save_scores(await room_gradebook.add_column(), {student: 6, classmate: 9})
    await room_gradebook.save_result(student, termScore=95)

    scores = (await student.get(f"{room_gradebook.url}/mine")).json()

    assert (scores["total"], scores["items"][0]["cell"]["score"]) == (60, 6)


@pytest.mark.parametrize("path", ["", "/export", "/periods", "/corrections"])
async def test_student_cannot_read_the_gradebook(student, gradebook, path):
    assert (await student.get(gradebook.url + path)).status_code == 403


@pytest.mark.parametrize("path", ["", "/mine", "/export", "/periods", "/corrections"])
async def test_admin_of_another_school_cannot_read_the_gradebook(outsider, gradebook, path):
    assert (await outsider.get(gradebook.url + path)).status_code == 404


async def test_admin_of_another_school_cannot_write_to_the_gradebook(
    outsider, student, school_class
):
    gradebook = GradebookClient(outsider, school_class)

    responses = [
        await gradebook.save_scores(None, {student: 80}),
        await gradebook.save_result(student, termScore=80),
        await gradebook.publish(),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_column_cannot_be_changed_through_another_class(outsider, gradebook):
    column_id = await gradebook.add_column()
    url = f"{GradebookClient(outsider, await create_class(outsider)).url}/columns/{column_id}"

    update = await outsider.put(url, json={"title": "x", "maxScore": 1, "part": "final"})

    assert (update.status_code, (await outsider.delete(url)).status_code) == (404, 404)


async def test_statement_count_does_not_depend_on_size(
    teacher, room_students, room_gradebook, record_statements
):
    for _ in range(3):
        await create_assignment(teacher, room_gradebook.school_class)
        column_id = await room_gradebook.add_column()
        await room_gradebook.save_scores(column_id, dict.fromkeys(room_students, 5))

    with record_statements() as statements:
        await room_gradebook.load()

    assert len(statements) == 15

from uuid import uuid4

import pytest

from rabiang.classes.attendance import PeriodCounts
from rabiang.organisations.models import Role
from tests.support.classes import create_class, save_roll_call


async def list_attendance(member, school_class):
    roster = (await member.get(f"/classes/{school_class['id']}/members")).json()
    return {student["id"]: student["attendance"] for student in roster["items"]}


@pytest.mark.parametrize(
    ("attended", "total", "expected"),
    [
        (0, 0, (None, "sufficient")),
        (17, 20, (85, "sufficient")),
        (16, 20, (80, "nearMinimum")),
        (799, 1000, (79, "belowMinimum")),
    ],
)
def test_attendance_standing(attended, total, expected):
    counts = PeriodCounts(attended, total)

    assert (counts.percent, counts.standing) == expected


async def test_everyone_is_present_by_default(teacher, school_class):
    await save_roll_call(teacher, school_class)

    periods = (await teacher.get(f"/classes/{school_class['id']}/roll-calls")).json()["items"]

    assert [(period["presentCount"], period["absentCount"]) for period in periods] == [(1, 0)]


async def test_present_and_late_count_as_attended(teacher, student, school_class):
    for status in ("present", "late", "excused", "absent"):
        await save_roll_call(teacher, school_class, {student: status}, isExtraPeriod=True)

    assert (await list_attendance(teacher, school_class))[student.user_id]["percent"] == 50


async def test_edit_changes_only_the_marks_that_it_names(school, teacher, student):
    classmate = await school.add_member(Role.STUDENT, "Classmate")
    school_class = await create_class(teacher, [student, classmate])
    roll_call_id = uuid4()
    await save_roll_call(teacher, school_class, {student: "absent"}, roll_call_id)

    await save_roll_call(teacher, school_class, {classmate: "late"}, roll_call_id)

    detail = (await teacher.get(f"/classes/{school_class['id']}/roll-calls/{roll_call_id}")).json()
    assert [entry["status"] for entry in detail["entries"]] == ["late", "absent"]


async def test_student_sees_only_their_own_attendance(school, teacher, student):
    classmate = await school.add_member(Role.STUDENT)
    school_class = await create_class(teacher, [student, classmate])
    await save_roll_call(teacher, school_class)

    attendance = await list_attendance(student, school_class)

    assert (attendance[student.user_id]["total"], attendance[classmate.user_id]) == (1, None)


async def test_second_roll_call_on_a_date_needs_confirming(teacher, school_class):
    await save_roll_call(teacher, school_class)

    response = await save_roll_call(teacher, school_class)

    assert response.json()["code"] == "roll_call_date_taken"


async def test_future_date_is_refused(teacher, school_class):
    response = await save_roll_call(teacher, school_class, heldOn="2027-01-12")

    assert response.json()["code"] == "roll_call_in_future"


async def test_roll_call_cannot_be_changed_through_another_class(teacher, outsider, school_class):
    roll_call_id = uuid4()
    await save_roll_call(teacher, school_class, roll_call_id=roll_call_id)

    response = await save_roll_call(outsider, await create_class(outsider), None, roll_call_id)

    assert response.status_code == 404

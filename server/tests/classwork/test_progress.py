"""Classwork reads stored totals, and an assignment's own page counts its submissions."""

import asyncio
from random import Random

import pytest

from rabiang.organisations.models import MembershipStatus, Role
from tests.support.assignments import (
    create_assignment,
    get_own_submission,
    grade_work,
    return_work,
    submit_work,
    withdraw_work,
)
from tests.support.classes import add_student, create_class, remove_student
from tests.support.gradebook import GradebookClient

SHARED_FIELDS = (
    "studentCount",
    "waitingCount",
    "returnedCount",
    "unsubmittedCount",
    "averageScore",
)


@pytest.fixture
async def students(school):
    return [await school.add_member(Role.STUDENT) for _ in range(4)]


@pytest.fixture
async def school_class(teacher, students):
    return await create_class(teacher, students)


@pytest.fixture
async def assignment(teacher, school_class):
    return await create_assignment(teacher, school_class)


async def load_progress(teacher, assignment):
    items = (await teacher.get(f"/classes/{assignment['classId']}/classwork")).json()["items"]
    return next(item["progress"] for item in items if item["id"] == assignment["id"])


async def recount_progress(teacher, assignment):
    progress = (await teacher.get(f"/assignments/{assignment['id']}")).json()["progress"]
    return {
        "doneCount": progress["gradedCount"],
        **{name: progress[name] for name in SHARED_FIELDS},
    }


async def test_student_removed_from_the_class_is_not_counted(
    teacher, students, school_class, assignment
):
    await grade_work(teacher, assignment, students[0], 2)
    await grade_work(teacher, assignment, students[1], 9)

    await remove_student(teacher, school_class, students[0])

    progress = await load_progress(teacher, assignment)
    assert (progress["studentCount"], progress["doneCount"], progress["averageScore"]) == (3, 1, 9)


async def test_student_added_again_who_then_leaves_the_school_is_subtracted_once(
    school, teacher, students, school_class, assignment
):
    await submit_work(students[0], assignment)
    await remove_student(teacher, school_class, students[0])
    await add_student(teacher, school_class, students[0])

    await school.update_membership(students[0], status=MembershipStatus.REMOVED)

    assert (await load_progress(teacher, assignment))["waitingCount"] == 0


async def test_student_added_again_is_counted(teacher, students, school_class, assignment):
    await submit_work(students[0], assignment)
    (await remove_student(teacher, school_class, students[0])).raise_for_status()

    await add_student(teacher, school_class, students[0])

    assert (await load_progress(teacher, assignment))["waitingCount"] == 1


async def test_concurrent_changes_are_all_counted(teacher, students, school_class, assignment):
    other_assignment = await create_assignment(teacher, school_class)
    gradebook = GradebookClient(teacher, school_class)

    responses = await asyncio.gather(
        *(submit_work(student, assignment) for student in students[:2]),
        *(submit_work(student, other_assignment) for student in students),
        gradebook.save_scores(assignment["id"], {students[2]: 5, students[3]: 8}),
    )

    progress = await load_progress(teacher, assignment)
    assert all(response.is_success for response in responses)
    assert (progress["waitingCount"], progress["doneCount"], progress["averageScore"]) == (
        2,
        2,
        6.5,
    )
    assert (await load_progress(teacher, other_assignment))["waitingCount"] == 4


@pytest.mark.parametrize("seed", range(3))
async def test_progress_equals_a_recount_after_any_change(
    school, teacher, students, school_class, assignment, seed
):
    random, gradebook = Random(seed), GradebookClient(teacher, school_class)

    async def withdraw_sent_work(student):
        is_visible = (await student.get(f"/assignments/{assignment['id']}")).is_success
        if is_visible and (await get_own_submission(student, assignment))["versions"]:
            await withdraw_work(student, assignment)

    changes = [
        lambda student: submit_work(student, assignment),
        withdraw_sent_work,
        lambda student: grade_work(teacher, assignment, student, random.randint(0, 10)),
        lambda student: return_work(teacher, assignment, student),
        lambda student: gradebook.save_scores(assignment["id"], {student: None}, is_excused=True),
        lambda student: teacher.delete(f"/assignments/{assignment['id']}/grades/{student.user_id}"),
        lambda student: remove_student(teacher, school_class, student),
        lambda student: add_student(teacher, school_class, student),
        lambda student: school.update_membership(student, status=MembershipStatus.REMOVED),
        lambda student: school.update_membership(student, status=MembershipStatus.ACTIVE),
    ]
    for _ in range(60):
        await random.choice(changes)(random.choice(students))

        assert await load_progress(teacher, assignment) == await recount_progress(
            teacher, assignment
        )

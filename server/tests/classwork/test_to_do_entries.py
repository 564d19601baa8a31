"""The to-do list reads stored entries, and classwork reads the assignments themselves."""

from random import Random

import pytest
from sqlalchemy import delete, func, insert, update

from rabiang.assignments.models import Assignment
from rabiang.classes.models import ClassMember, ClassRole
from rabiang.organisations.models import Role
from tests.support.assignments import (
    create_assignment,
    extend_due_time,
    grade_work,
    return_work,
    submit_work,
    update_assignment,
)
from tests.support.classes import add_student, remove_student
from tests.support.gradebook import GradebookClient
from tests.support.locks import run_during_transaction

LATER_DUE_AT = "2027-02-01T12:00:00+07:00"
DONE_STATUSES = ("submitted", "graded", "excused")


@pytest.fixture
async def new_student(school):
    return await school.add_member(Role.STUDENT)


@pytest.fixture
async def assignment(teacher, school_class):
    return await create_assignment(teacher, school_class)


async def list_ids(student, **params):
    page = (await student.get("/to-do", params=params)).raise_for_status().json()
    return [item["id"] for item in page["items"]]


def insert_student(school_class, student):
    return insert(ClassMember).values(
        class_id=school_class["id"], user_id=student.user_id, role=ClassRole.STUDENT
    )


async def test_new_student_has_earlier_work(teacher, school_class, assignment, new_student):
    await add_student(teacher, school_class, new_student)

    assert await list_ids(new_student) == [assignment["id"]]


async def test_removed_student_has_no_work(teacher, student, school_class, assignment):
    await remove_student(teacher, school_class, student)

    assert await list_ids(student) == []


async def test_student_added_again_keeps_done_work(teacher, student, school_class, assignment):
    await submit_work(student, assignment)
    await remove_student(teacher, school_class, student)

    await add_student(teacher, school_class, student)

    assert await list_ids(student, sections="done") == [assignment["id"]]


async def test_posted_draft_is_listed(teacher, student, school_class):
    draft = await create_assignment(teacher, school_class, isDraft=True)

    await update_assignment(teacher, draft)

    assert await list_ids(student) == [draft["id"]]


async def test_changed_due_time_moves_the_work(teacher, student, assignment):
    await update_assignment(teacher, assignment, dueAt=LATER_DUE_AT)

    assert await list_ids(student, sections="later") == [assignment["id"]]


async def test_work_posted_while_a_student_joins(runtime, teacher, school_class, new_student):
    assignment = await run_during_transaction(
        runtime, insert_student(school_class, new_student), create_assignment(teacher, school_class)
    )

    assert await list_ids(new_student) == [assignment["id"]]


async def test_student_added_while_work_is_posted(runtime, teacher, school_class, new_student):
    draft = await create_assignment(teacher, school_class, isDraft=True)

    await run_during_transaction(
        runtime,
        update(Assignment).values(posted_at=func.now()),
        add_student(teacher, school_class, new_student),
    )

    assert await list_ids(new_student) == [draft["id"]]


async def test_due_time_changed_while_a_student_joins(
    runtime, teacher, school_class, assignment, new_student
):
    await run_during_transaction(
        runtime,
        insert_student(school_class, new_student),
        update_assignment(teacher, assignment, dueAt=LATER_DUE_AT),
    )

    assert await list_ids(new_student, sections="later") == [assignment["id"]]


async def test_student_added_while_work_is_deleted(
    runtime, teacher, school_class, assignment, new_student
):
    response = await run_during_transaction(
        runtime, delete(Assignment), add_student(teacher, school_class, new_student)
    )

    assert response.is_success


@pytest.mark.parametrize("seed", range(3))
async def test_first_items_equal_those_of_classwork_after_any_change(
    teacher, student, school_class, seed
):
    random, gradebook = Random(seed), GradebookClient(teacher, school_class)
    assignments = [
        await create_assignment(teacher, school_class, isDraft=index == 0) for index in range(5)
    ]

    def pick_due_time():
        return f"2027-01-{random.randint(9, 22):02}T00:00:00+07:00"

    async def rejoin_class(work):
        await remove_student(teacher, school_class, student)
        await update_assignment(teacher, work, dueAt=pick_due_time())
        await add_student(teacher, school_class, student)

    changes = [
        lambda work: submit_work(student, work),
        lambda work: grade_work(teacher, work, student, 5),
        lambda work: return_work(teacher, work, student),
        lambda work: gradebook.save_scores(work["id"], {student: None}, is_excused=True),
        lambda work: teacher.delete(f"/assignments/{work['id']}/grades/{student.user_id}"),
        lambda work: update_assignment(teacher, work, dueAt=pick_due_time()),
        lambda work: extend_due_time(teacher, work, student, pick_due_time()),
        lambda work: extend_due_time(teacher, work, student, None),
        rejoin_class,
    ]
    for _ in range(40):
        await random.choice(changes)(random.choice(assignments))

        items = (await student.get(f"/classes/{school_class['id']}/classwork")).json()["items"]
        items.sort(key=lambda item: (item["dueAt"], item["id"]))
        open_ids = [item["id"] for item in items if item["standing"]["status"] not in DONE_STATUSES]
        done_ids = [item["id"] for item in reversed(items) if item["id"] not in open_ids]
        assert await list_ids(student, limit=2) == open_ids[:2]
        assert await list_ids(student, limit=2, sections="done") == done_ids[:2]

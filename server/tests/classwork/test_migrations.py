"""The migrations that add stored lists fill them from the existing rows."""

import asyncio

import pytest
from alembic import command

from tests.support.assignments import create_assignment, extend_due_time, submit_work
from tests.support.classes import add_student, remove_student
from tests.support.database import build_alembic_config
from tests.support.exams import create_class_exam

REVISION_BEFORE_STORED_LISTS = "0023"


async def repeat_migrations(runtime):
    config = build_alembic_config(runtime.settings.database_url)
    await asyncio.to_thread(command.downgrade, config, REVISION_BEFORE_STORED_LISTS)
    await asyncio.to_thread(command.upgrade, config, "head")


@pytest.mark.parametrize("path", ["/classes/{id}/classwork", "/to-do", "/to-do?sections=done"])
async def test_list_is_unchanged(runtime, teacher, student, school_class, path):
    submitted, extended, _ = [
        await create_assignment(teacher, school_class, unit=unit) for unit in "123"
    ]
    await submit_work(student, submitted)
    await extend_due_time(teacher, extended, student, "2027-02-01T12:00:00+07:00")
    await create_class_exam(teacher, school_class, unit="4")
    expected_page = (await student.get(path.format(**school_class))).raise_for_status().json()

    await repeat_migrations(runtime)

    assert (await student.get(path.format(**school_class))).json() == expected_page


async def test_former_student_keeps_done_work(runtime, teacher, student, school_class):
    await submit_work(student, await create_assignment(teacher, school_class))
    await remove_student(teacher, school_class, student)

    await repeat_migrations(runtime)

    await add_student(teacher, school_class, student)
    assert len((await student.get("/to-do?sections=done")).json()["items"]) == 1

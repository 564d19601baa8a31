from datetime import timedelta

import pytest
from sqlalchemy import select, update

from rabiang.assignments.models import Assignment
from rabiang.classwork.models import ClassUnit
from tests.support.assignments import create_assignment, update_assignment
from tests.support.content import create_lesson
from tests.support.exams import create_class_exam
from tests.support.locks import run_during_transaction


@pytest.fixture
def add_work(teacher, school_class, clock):
    """Create an assignment a minute after the last. "1a" is in unit "1"."""

    async def create_next_assignment(title, **overrides):
        clock.time += timedelta(minutes=1)
        return await create_assignment(
            teacher, school_class, title=title, unit=title[0], **overrides
        )

    return create_next_assignment


async def list_titles(member, school_class, **params):
    response = await member.get(f"/classes/{school_class['id']}/classwork", params=params)
    return [item["title"] for item in response.raise_for_status().json()["items"]]


async def list_unit_names(teacher, school_class):
    return (await teacher.get(f"/classes/{school_class['id']}/units")).raise_for_status().json()


async def test_unit_starts_with_its_oldest_remaining_work(teacher, school_class, add_work):
    first, *_ = [await add_work(title) for title in ("1a", "2a", "1b")]

    await teacher.delete(f"/assignments/{first['id']}")

    assert await list_titles(teacher, school_class) == ["1b", "2a"]


async def test_moved_work_reorders_both_units(teacher, school_class, add_work):
    first, *_ = [await add_work(title) for title in ("1a", "2a", "3a", "1b")]

    await update_assignment(teacher, first, unit="3")

    assert await list_titles(teacher, school_class) == ["1b", "2a", "3a", "1a"]


async def test_draft_does_not_order_a_students_units(student, school_class, add_work):
    for title in ("1a", "2a", "1b"):
        await add_work(title, isDraft=title == "1a")

    assert await list_titles(student, school_class) == ["1b", "2a"]


async def test_units_of_drafts_do_not_fill_a_students_page(student, school_class, add_work):
    for title in ("1a", "2a", "3a", "4a", "5a"):
        await add_work(title, isDraft=title != "1a")

    assert await list_titles(student, school_class, limit=1) == ["1a"]


async def test_posted_draft_shows_its_unit(teacher, student, school_class, add_work):
    draft = await add_work("1a", isDraft=True)

    await update_assignment(teacher, draft, unit="1")

    assert await list_titles(student, school_class) == ["1a"]


async def test_two_writes_start_the_same_unit(runtime, teacher, school_class, add_work):
    await add_work("1a")
    await add_work("2a")
    move_first_work = update(Assignment).filter_by(title="1a").values(unit="3")

    await run_during_transaction(runtime, move_first_work, add_work("3a"))

    assert await list_titles(teacher, school_class) == ["2a", "3a", "1a"]


async def test_deleted_class_leaves_no_unit(runtime, teacher, school_class, add_work):
    await add_work("1a")

    await teacher.delete(f"/classes/{school_class['id']}")

    async with runtime.engine.connect() as connection:
        assert await connection.scalar(select(ClassUnit.name)) is None


async def test_unit_names_have_the_last_used_first(teacher, school_class, add_work):
    for title in ("1a", "2a", "1b"):
        await add_work(title)

    assert await list_unit_names(teacher, school_class) == ["1", "2"]


async def test_emptied_unit_has_no_name(teacher, school_class, add_work):
    await update_assignment(teacher, await add_work("1a"), unit="")

    assert await list_unit_names(teacher, school_class) == []


async def test_exam_names_a_unit(teacher, school_class):
    await create_class_exam(teacher, school_class, unit="1")

    assert await list_unit_names(teacher, school_class) == ["1"]


async def test_lesson_assigned_again_changes_its_unit(admin, teacher, school_class):
    body = {"classIds": [school_class["id"]], "itemIds": [(await create_lesson(admin))["id"]]}

    for unit in ("1", "2"):
        await teacher.post("/lesson-assignments", json={**body, "unit": unit})

    assert await list_unit_names(teacher, school_class) == ["2"]

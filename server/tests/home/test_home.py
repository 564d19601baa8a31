from datetime import timedelta

import pytest

from rabiang.organisations.models import Role
from tests.support.assignments import create_assignment
from tests.support.exams import create_class_exam


async def test_school_has_the_classes_tile(student):
    assert "classes" in (await student.get("/home")).json()["tiles"]


async def test_company_has_no_classes_tile(company):
    company_admin = await company.add_member(Role.ADMIN)

    assert "classes" not in (await company_admin.get("/home")).json()["tiles"]


async def test_student_has_no_people_tile(student):
    assert "people" not in (await student.get("/home")).json()["tiles"]


async def test_agenda_holds_work_due_by_tomorrow_in_the_school_time_zone(
    teacher, student, school_class
):
    await create_assignment(teacher, school_class, title="Soon", dueAt="2027-01-12T23:59:00+07:00")
    await create_assignment(teacher, school_class, title="Later", dueAt="2027-01-13T00:00:00+07:00")

    agenda = (await student.get("/home")).json()["agenda"]

    assert [item["title"] for item in agenda] == ["Soon"]


@pytest.mark.parametrize(
    ("due_time", "expected_kind"), [("08:59", "missingAssignment"), ("09:00", "assignment")]
)
async def test_work_is_overdue_after_its_minute(
    teacher, student, school_class, due_time, expected_kind
):
    await create_assignment(teacher, school_class, dueAt=f"2027-01-11T{due_time}:00+07:00")

    [item] = (await student.get("/home")).json()["agenda"]

    assert item["kind"] == expected_kind


async def test_overdue_work_comes_last(teacher, student, school_class, clock):
    await create_assignment(teacher, school_class, dueAt="2027-01-11T23:59:00+07:00")
    await create_assignment(teacher, school_class, dueAt="2027-01-13T23:59:00+07:00")
    clock.advance(timedelta(days=2))

    agenda = (await student.get("/home")).json()["agenda"]

    assert [item["kind"] for item in agenda] == ["assignment", "missingAssignment"]


async def test_work_overdue_by_more_than_a_week_is_omitted(teacher, student, school_class, clock):
    await create_assignment(teacher, school_class, dueAt="2027-01-11T23:59:00+07:00")
    clock.advance(timedelta(days=8))

    assert (await student.get("/home")).json()["agenda"] == []


async def test_students_agenda_holds_tomorrows_exam(teacher, student, school_class):
    exam_id = await create_class_exam(teacher, school_class, opensAt="2027-01-12T09:00:00+07:00")

    assert [item["id"] for item in (await student.get("/home")).json()["agenda"]] == [exam_id]


async def test_teachers_agenda_omits_tomorrows_exam(teacher, school_class):
    await create_class_exam(teacher, school_class, opensAt="2027-01-12T09:00:00+07:00")

    assert (await teacher.get("/home")).json()["agenda"] == []


async def test_statement_count_does_not_grow_with_the_agenda(
    teacher, student, school_class, record_statements
):
    with record_statements() as statements_when_empty:
        await student.get("/home")
    for _ in range(3):
        await create_assignment(teacher, school_class, dueAt="2027-01-11T23:59:00+07:00")

    with record_statements() as statements:
        await student.get("/home")

    assert len(statements) == len(statements_when_empty)

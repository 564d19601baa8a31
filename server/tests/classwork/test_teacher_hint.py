"""`isTeacher` selects a statement that checks the caller itself."""

from datetime import timedelta

import pytest

from rabiang.organisations.models import MembershipStatus, Role
from tests.support.assignments import create_assignment, submit_work


@pytest.fixture
async def path(teacher, student, school_class):
    await submit_work(student, await create_assignment(teacher, school_class))
    await create_assignment(teacher, school_class)
    return f"/classes/{school_class['id']}/classwork"


def get_with_hint(member, path, **params):
    return member.get(path, params={"isTeacher": True, **params})


@pytest.mark.parametrize("role_name", ["teacher", "student", "admin"])
async def test_hint_does_not_change_the_response(teacher, student, admin, path, role_name):
    member = {"teacher": teacher, "student": student, "admin": admin}[role_name]
    expected = (await member.get(path)).raise_for_status().json()

    assert (await get_with_hint(member, path)).json() == expected


async def test_hint_does_not_change_a_later_page(teacher, path):
    first_item, second_item = (await teacher.get(path)).json()["items"]
    first_page = (await get_with_hint(teacher, path, limit=1)).json()

    second_page = (await get_with_hint(teacher, path, cursor=first_page["nextCursor"])).json()

    assert (first_page["items"], second_page["items"]) == ([first_item], [second_item])


async def test_teacher_needs_one_statement(teacher, path, record_statements):
    with record_statements() as statements:
        (await get_with_hint(teacher, path)).raise_for_status()

    assert len(statements) == 1


async def test_teacher_of_another_class_finds_nothing(school, path):
    assert (await get_with_hint(await school.add_member(Role.TEACHER), path)).status_code == 404


async def test_admin_of_another_school_finds_nothing(outsider, path):
    assert (await get_with_hint(outsider, path)).status_code == 404


async def test_demoted_teacher_finds_nothing(school, teacher, path):
    await school.update_membership(teacher, role=Role.EDITOR)

    assert (await get_with_hint(teacher, path)).status_code == 404


async def test_removed_teacher_is_refused(school, teacher, path):
    await school.update_membership(teacher, status=MembershipStatus.REMOVED)

    assert (await get_with_hint(teacher, path)).status_code == 403


async def test_signed_out_teacher_is_refused(teacher, path):
    await teacher.root.post("/auth/logout")

    assert (await get_with_hint(teacher, path)).status_code == 401


async def test_expired_session_is_refused(teacher, path, clock):
    clock.advance(timedelta(days=365))

    assert (await get_with_hint(teacher, path)).status_code == 401

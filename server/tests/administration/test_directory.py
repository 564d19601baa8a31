import asyncio

import pytest

from rabiang.organisations.models import Role
from tests.support.schools import (
    build_student,
    create_school_login,
    import_students,
    read_json,
    save_homeroom,
    sign_up_member,
)


async def list_names(admin, **filters):
    page = await read_json(admin, "/directory", **filters)
    return [entry["displayName"] for entry in page["items"]]


async def test_people_are_in_thai_order_without_their_prefix(school, admin):
    expected = ["นายกมล", "ด.ช.เกษม", "ไก่", "ด.ญ.ขวัญ", "อนันต์"]
    for name in reversed(expected):
        await school.add_member(Role.STUDENT, name)

    assert await list_names(admin, role="student") == expected


async def test_list_uses_two_statements(admin, teacher, student, record_statements):
    with record_statements() as statements:
        await list_names(admin)

    assert len(statements) == 2


async def test_search_finds_a_thai_substring(school, admin):
    await school.add_member(Role.TEACHER, "น้ำฝน แก้วใส")

    assert await list_names(admin, search="เเก้ว") == ["น้ำฝน แก้วใส"]


@pytest.mark.parametrize("search", ["48213", "82", "ฮ"])
async def test_search_finds_a_student_by_id_or_name(admin, search):
    await import_students(admin, build_student("48213", firstName="ฮาน่า"), build_student("555"))

    assert await list_names(admin, search=search, role="student") == ["ด.ช.ฮาน่า ใจดี"]


async def test_homeroom_filter(admin):
    homeroom_id = await save_homeroom(admin, room_number=2)
    await import_students(admin, build_student(), build_student("102", firstName="ก", roomNumber=2))

    assert await list_names(admin, homeroomId=homeroom_id) == ["ด.ช.ก ใจดี"]


async def test_directory_is_for_admins(teacher):
    assert (await teacher.get("/directory")).status_code == 403


async def test_role_change_applies_to_the_next_request(admin, student):
    await admin.put(f"/members/{student.user_id}/role", json={"role": "teacher"})

    assert (await student.get("/joiners")).status_code == 200


async def test_role_change_is_emitted_to_the_member(admin, student, connect_socket):
    socket = await connect_socket(student)

    await admin.put(f"/members/{student.user_id}/role", json={"role": "teacher"})

    assert await socket.wait_for_event("membership:changed") == {"orgId": admin.org_id}


async def test_last_admin_cannot_be_demoted(admin):
    response = await admin.put(f"/members/{admin.user_id}/role", json={"role": "teacher"})

    assert response.json()["code"] == "last_admin"


async def test_last_admin_cannot_leave(admin):
    assert (await admin.delete(f"/members/{admin.user_id}")).json()["code"] == "last_admin"


async def test_last_admin_is_not_offered_a_role_change(admin):
    assert (await read_json(admin, f"/directory/{admin.user_id}"))["allowedActions"] == []


async def test_one_of_two_admins_is_offered_a_role_change(school, admin):
    await school.add_member(Role.ADMIN)

    detail = await read_json(admin, f"/directory/{admin.user_id}")

    assert detail["allowedActions"] == ["changeRole"]


async def test_two_admins_cannot_both_leave(school, admin):
    admins = [admin, await school.add_member(Role.ADMIN)]

    responses = await asyncio.gather(*(each.delete(f"/members/{each.user_id}") for each in admins))

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_school_login_stays_a_student(app, admin):
    student = await create_school_login(app, admin)

    response = await admin.put(f"/members/{student.user_id}/role", json={"role": "teacher"})

    assert response.json()["code"] == "school_login_restricted"


async def test_workplace_has_no_teachers(company):
    owner = await company.add_member(Role.ADMIN)
    member = await company.add_member(Role.MEMBER)

    response = await owner.put(f"/members/{member.user_id}/role", json={"role": "teacher"})

    assert response.json()["code"] == "role_not_assignable"


async def test_removed_teacher_loses_access(admin, teacher):
    await admin.delete(f"/members/{teacher.user_id}")

    assert (await teacher.get("/homerooms")).status_code == 403


async def test_removed_teacher_loses_their_homeroom(admin, teacher):
    await save_homeroom(admin, teacher=teacher)

    await admin.delete(f"/members/{teacher.user_id}")

    assert (await read_json(admin, "/homerooms"))[0]["teacher"] is None


async def test_teacher_cannot_remove_someone_else(teacher, student):
    assert (await teacher.delete(f"/members/{student.user_id}")).status_code == 403


async def test_another_organisation_cannot_reach_a_member(outsider, student):
    responses = [
        await outsider.get(f"/directory/{student.user_id}"),
        await outsider.put(f"/members/{student.user_id}/role", json={"role": "admin"}),
        await outsider.delete(f"/members/{student.user_id}"),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_approver_gets_one_notice_for_several_joiners(app, school, teacher, student, pushes):
    await sign_up_member(app, school, "first@example.com")
    await sign_up_member(app, school, "second@example.com")

    assert [(str(user_id), push.path) for user_id, push in pushes] == [(teacher.user_id, "joiners")]

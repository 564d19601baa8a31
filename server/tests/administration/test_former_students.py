import pytest

from tests.support.classes import create_class
from tests.support.schools import (
    build_student,
    find_entry,
    import_students,
    place_student,
    read_json,
    save_homeroom,
)


@pytest.fixture
async def homeroom_id(admin, teacher):
    return await save_homeroom(admin, teacher=teacher)


@pytest.fixture
async def former_id(admin, homeroom_id):
    await import_students(admin, build_student())
    user_id = (await find_entry(admin, "04201"))["id"]
    (await admin.delete(f"/members/{user_id}")).raise_for_status()
    return user_id


async def list_former_ids(admin, **params):
    page = await read_json(admin, "/directory", isFormer=True, **params)
    return [entry["id"] for entry in page["items"]]


@pytest.mark.parametrize("search", ["", "ธนกร", "04201"])
async def test_removed_login_is_listed_as_former(admin, former_id, search):
    assert await list_former_ids(admin, search=search) == [former_id]


async def test_removed_email_account_is_not_listed(admin, student, homeroom_id):
    await place_student(admin, student.user_id, homeroom_id)

    await admin.delete(f"/members/{student.user_id}")

    assert await list_former_ids(admin) == []


async def test_former_student_can_only_be_restored_or_deleted(admin, former_id):
    detail = await read_json(admin, f"/directory/{former_id}")

    assert detail["allowedActions"] == ["restore", "deleteLogin"]


async def test_homeroom_teacher_cannot_read_a_former_student(teacher, former_id):
    assert (await teacher.get(f"/directory/{former_id}")).status_code == 404


async def test_deleted_login_leaves_the_list(admin, former_id):
    await admin.delete(f"/school-logins/{former_id}")

    assert await list_former_ids(admin) == []


async def test_deleted_login_cannot_be_restored(admin, former_id, homeroom_id):
    await admin.delete(f"/school-logins/{former_id}")

    response = await place_student(admin, former_id, homeroom_id, isReturning=True)

    assert response.status_code == 404


async def test_restored_student_is_in_the_chosen_homeroom(admin, former_id):
    other_homeroom_id = await save_homeroom(admin, room_number=2)

    await place_student(admin, former_id, other_homeroom_id, isReturning=True)

    assert (await find_entry(admin, "04201"))["homeroom"]["id"] == other_homeroom_id


async def test_restored_student_joins_a_class_created_after_the_removal(
    admin, teacher, former_id, homeroom_id
):
    school_class = await create_class(teacher, homeroomIds=[homeroom_id])

    await place_student(admin, former_id, homeroom_id, isReturning=True)

    assert (await read_json(teacher, f"/classes/{school_class['id']}"))["studentCount"] == 1


async def test_edit_does_not_restore_a_former_student(admin, former_id, homeroom_id):
    assert (await place_student(admin, former_id, homeroom_id)).status_code == 404

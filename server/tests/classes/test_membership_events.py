"""Each change to a member's list of classes sends them `membership:changed`."""

import pytest

from tests.support.classes import create_class
from tests.support.schools import place_student, read_json, save_homeroom

EVENT_NAME = "membership:changed"


@pytest.fixture
async def homeroom_id(admin, student):
    homeroom_id = await save_homeroom(admin)
    await place_student(admin, student.user_id, homeroom_id)
    return homeroom_id


async def test_removed_student_gets_the_event(teacher, student, school_class, connect_socket):
    socket = await connect_socket(student)

    await teacher.delete(f"/classes/{school_class['id']}/members/{student.user_id}")

    assert await socket.wait_for_event(EVENT_NAME) == {"orgId": student.org_id}


async def test_student_added_again_gets_the_event(teacher, student, school_class, connect_socket):
    url = f"/classes/{school_class['id']}"
    await teacher.delete(f"{url}/members/{student.user_id}")
    socket = await connect_socket(student)

    await teacher.post(f"{url}/students", json={"userIds": [student.user_id]})

    assert await socket.wait_for_event(EVENT_NAME) == {"orgId": student.org_id}


async def test_student_added_with_a_homeroom_gets_the_event(
    teacher, student, homeroom_id, connect_socket
):
    socket = await connect_socket(student)

    await create_class(teacher, homeroomIds=[homeroom_id])

    assert await socket.wait_for_event(EVENT_NAME) == {"orgId": student.org_id}


async def test_student_moved_to_a_homeroom_with_classes_gets_the_event(
    admin, teacher, student, connect_socket
):
    homeroom_id = await save_homeroom(admin)
    await create_class(teacher, homeroomIds=[homeroom_id])
    socket = await connect_socket(student)

    await place_student(admin, student.user_id, homeroom_id)

    assert await socket.wait_for_event(EVENT_NAME) == {"orgId": student.org_id}


@pytest.mark.parametrize(("method", "path"), [("POST", "/archive"), ("DELETE", "")])
async def test_student_of_an_archived_or_deleted_class_gets_the_event(
    teacher, student, school_class, connect_socket, method, path
):
    socket = await connect_socket(student)

    await teacher.request(method, f"/classes/{school_class['id']}{path}")

    assert await socket.wait_for_event(EVENT_NAME) == {"orgId": student.org_id}


async def test_student_gets_the_event_when_the_next_term_starts(
    admin, student, school_class, connect_socket
):
    [term] = await read_json(admin, "/terms")
    socket = await connect_socket(student)

    await admin.post("/rollover", json={"currentTermId": term["id"]})

    assert await socket.wait_for_event(EVENT_NAME) == {"orgId": student.org_id}

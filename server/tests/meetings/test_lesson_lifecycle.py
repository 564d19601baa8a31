"""A live lesson follows its class's roster and archiving."""

import pytest

from rabiang.organisations.models import Role
from tests.support.classes import create_class
from tests.support.meetings import get_status, join_meeting


@pytest.fixture
def join_lesson(lesson_id, connect_socket):
    async def connect_and_join(member):
        socket = await connect_socket(member)
        assert "data" in await join_meeting(socket, lesson_id)
        return socket

    return connect_and_join


async def add_to_class(teacher, school_class, collection, member):
    url = f"/classes/{school_class['id']}/{collection}"
    (await teacher.post(url, json={"userIds": [member.user_id]})).raise_for_status()


async def remove_from_class(teacher, school_class, member):
    url = f"/classes/{school_class['id']}/members/{member.user_id}"
    (await teacher.delete(url)).raise_for_status()


async def get_present_count(member, meeting_id):
    return (await member.get(f"/meetings/{meeting_id}")).json()["presentCount"]


async def list_agenda_ids(member):
    return [item["id"] for item in (await member.get("/home")).json()["agenda"]]


async def test_student_removed_from_the_class_loses_their_media_session(
    media_server, teacher, student, school_class, join_lesson
):
    await join_lesson(student)

    await remove_from_class(teacher, school_class, student)

    assert media_server.calls == ["destroy_session"]


async def test_student_removed_from_the_class_cannot_rejoin(
    teacher, student, school_class, lesson_id, join_lesson
):
    socket = await join_lesson(student)

    await remove_from_class(teacher, school_class, student)

    assert (await join_meeting(socket, lesson_id))["status"] == 404


async def test_student_who_is_added_back_can_rejoin(
    teacher, student, school_class, lesson_id, join_lesson
):
    socket = await join_lesson(student)
    await remove_from_class(teacher, school_class, student)

    await add_to_class(teacher, school_class, "students", student)

    assert "data" in await join_meeting(socket, lesson_id)


@pytest.mark.parametrize(("role", "expected_count"), [(Role.TEACHER, 1), (Role.ADMIN, 2)])
async def test_removed_co_teacher_leaves_the_room_unless_an_admin(
    school, teacher, school_class, lesson_id, join_lesson, role, expected_count
):
    co_teacher = await school.add_member(role)
    await add_to_class(teacher, school_class, "teachers", co_teacher)
    await join_lesson(co_teacher)

    await remove_from_class(teacher, school_class, co_teacher)

    assert await get_present_count(teacher, lesson_id) == expected_count


async def test_member_removed_from_the_organisation_leaves_the_room(
    admin, teacher, student, lesson_id, join_lesson
):
    await join_lesson(student)

    (await admin.delete(f"/members/{student.user_id}")).raise_for_status()

    assert await get_present_count(teacher, lesson_id) == 1


async def test_archiving_the_class_ends_its_lesson(teacher, school_class, lesson_id):
    await teacher.post(f"/classes/{school_class['id']}/archive")

    assert await get_status(teacher, lesson_id) == "ended"


async def test_archiving_another_class_leaves_the_lesson_live(teacher, lesson_id):
    other_class = await create_class(teacher, name="Science")

    (await teacher.post(f"/classes/{other_class['id']}/archive")).raise_for_status()

    assert await get_status(teacher, lesson_id) == "live"


async def test_starting_the_next_term_ends_the_lesson(admin, teacher, lesson_id):
    term_id = (await admin.get("/rollover")).json()["currentTerm"]["id"]

    await admin.post("/rollover", json={"currentTermId": term_id, "outcomes": {}})

    assert await get_status(teacher, lesson_id) == "ended"


async def test_student_cannot_cancel_a_lesson(student, lesson_id):
    assert (await student.delete(f"/meetings/{lesson_id}")).json()["code"] == "meeting_host_only"


async def test_student_added_during_a_lesson_has_it_on_their_agenda(
    school, teacher, school_class, lesson_id
):
    newcomer = await school.add_member(Role.STUDENT)

    await add_to_class(teacher, school_class, "students", newcomer)

    assert await list_agenda_ids(newcomer) == [lesson_id]


async def test_student_added_during_a_lesson_is_told_when_it_ends(
    school, teacher, school_class, lesson_id, connect_socket
):
    newcomer = await school.add_member(Role.STUDENT)
    await add_to_class(teacher, school_class, "students", newcomer)
    socket = await connect_socket(newcomer)

    await teacher.post(f"/meetings/{lesson_id}/end")

    event = await socket.wait_for_event("meeting:listChanged")
    assert event == {"meetingId": lesson_id, "status": "ended"}


async def test_agenda_of_an_admin_omits_lessons_of_other_teachers(admin, lesson_id):
    assert await list_agenda_ids(admin) == []

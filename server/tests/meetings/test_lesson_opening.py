"""A started lesson opens to its students when its first host joins."""

from datetime import timedelta

import pytest

from rabiang.sweeps import run_sweeps
from tests.support.meetings import get_status, join_meeting, start_lesson


@pytest.fixture
async def lesson_id(teacher, school_class):
    """A lesson that nobody has joined."""
    return await start_lesson(teacher, school_class)


@pytest.fixture
def join_lesson(lesson_id, connect_socket):
    async def connect_and_join(member):
        return await join_meeting(await connect_socket(member), lesson_id)

    return connect_and_join


async def count_lesson_notifications(member, lesson_id):
    notifications = (await member.get("/notifications")).json()["items"]
    return sum(each["path"] == f"meetings/{lesson_id}" for each in notifications)


async def test_student_cannot_join_before_a_host(student, join_lesson):
    assert (await join_lesson(student)).get("status") == 404


async def test_student_does_not_see_the_lesson_before_a_host_joins(student, lesson_id):
    assert (await student.get("/meetings")).json()["items"] == []


async def test_student_is_not_notified_before_a_host_joins(student, lesson_id):
    assert await count_lesson_notifications(student, lesson_id) == 0


async def test_student_is_notified_when_a_host_joins(teacher, student, lesson_id, join_lesson):
    await join_lesson(teacher)

    assert await count_lesson_notifications(student, lesson_id) == 1


async def test_rejoin_of_the_host_notifies_nobody_again(teacher, student, lesson_id, join_lesson):
    await join_lesson(teacher)

    await join_lesson(teacher)

    assert await count_lesson_notifications(student, lesson_id) == 1


async def test_students_list_is_refreshed_when_a_host_joins(
    teacher, student, lesson_id, join_lesson, connect_socket
):
    socket = await connect_socket(student)

    await join_lesson(teacher)

    event = await socket.wait_for_event("meeting:listChanged")
    assert event == {"meetingId": lesson_id, "status": "live"}


async def test_lessons_duration_leaves_out_the_preview(clock, teacher, join_lesson):
    clock.time += timedelta(minutes=3)

    reply = await join_lesson(teacher)

    assert reply["data"]["state"]["liveSince"] == "2027-01-11T02:03:00Z"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, "live"), (11, "ended")])
async def test_lesson_without_a_host_ends_after_10_minutes(
    runtime, clock, teacher, lesson_id, elapsed_minutes, expected_status
):
    clock.time += timedelta(minutes=elapsed_minutes)

    await run_sweeps(runtime)

    assert await get_status(teacher, lesson_id) == expected_status


async def test_lesson_is_cancelled_before_a_host_joins(teacher, lesson_id):
    await teacher.delete(f"/meetings/{lesson_id}")

    assert (await teacher.get(f"/meetings/{lesson_id}")).json()["isCancelled"]


async def test_lesson_that_another_host_joined_cannot_be_cancelled(
    admin, teacher, lesson_id, join_lesson
):
    await join_lesson(admin)

    response = await teacher.delete(f"/meetings/{lesson_id}")

    assert response.json()["code"] == "meeting_already_started"

"""A join that waits for the room's lock sees the removal that commits ahead of it."""

import asyncio

import pytest
from sqlalchemy import text

from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.meetings.models import Meeting
from rabiang.meetings.room import lock_room
from tests.support.meetings import join_meeting

LOCK_WAIT_TIMEOUT_SECONDS = 5
COUNT_BLOCKED_TRANSACTIONS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


async def wait_until_blocked(runtime, transaction_count):
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS):
        while True:
            async with runtime.engine.connect() as connection:
                if await connection.scalar(COUNT_BLOCKED_TRANSACTIONS) == transaction_count:
                    return
            await asyncio.sleep(0.01)


@pytest.fixture
def join_during_removal(runtime, teacher, student, lesson_id, connect_socket):
    """Queue the removal and then the join on the room's lock, and return the join's reply."""

    async def run_race(removal_url):
        socket = await connect_socket(student)
        async with open_unit_of_work(runtime) as uow:
            await lock_room(uow, Meeting.id == lesson_id)
            removal = asyncio.create_task(teacher.delete(removal_url))
            await wait_until_blocked(runtime, transaction_count=1)
            join = asyncio.create_task(join_meeting(socket, lesson_id))
            await wait_until_blocked(runtime, transaction_count=2)
        (await removal).raise_for_status()
        return await join

    return run_race


async def test_join_is_refused_during_removal_from_the_class(
    student, school_class, join_during_removal
):
    reply = await join_during_removal(f"/classes/{school_class['id']}/members/{student.user_id}")

    assert reply.get("status") == 404


async def test_join_is_refused_during_removal_from_the_room(
    student, lesson_id, join_during_removal
):
    reply = await join_during_removal(f"/meetings/{lesson_id}/participants/{student.user_id}")

    assert reply.get("status") == 404

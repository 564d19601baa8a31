import pytest

from tests.support.meetings import enter_meeting, join_meeting, schedule_meeting, start_lesson


@pytest.fixture
def media_server(runtime):
    media_server = runtime.adapters.media_server
    media_server.calls.clear()
    yield media_server
    media_server.is_available = True


@pytest.fixture
async def meeting(teacher, student):
    """Hosted by the teacher, with the student invited, and due now."""
    return (await schedule_meeting(teacher, [student])).json()


@pytest.fixture
async def host_socket(teacher, meeting, connect_socket):
    socket = await connect_socket(teacher)
    await enter_meeting(socket, meeting["id"])
    return socket


@pytest.fixture
async def guest_socket(student, meeting, connect_socket):
    socket = await connect_socket(student)
    await enter_meeting(socket, meeting["id"])
    return socket


@pytest.fixture
async def lesson_id(teacher, school_class, connect_socket):
    """A lesson of `school_class` that the teacher has joined."""
    lesson_id = await start_lesson(teacher, school_class)
    await join_meeting(await connect_socket(teacher), lesson_id)
    return lesson_id

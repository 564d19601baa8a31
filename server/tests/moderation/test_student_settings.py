import pytest

from rabiang.organisations.models import Role
from tests.support.chat import create_conversation, emit_message, request_conversation
from tests.support.classes import create_class
from tests.support.discover import request_thread

ALL_OFF = dict.fromkeys(
    ["canPrimaryChat", "canSecondaryChat", "canPrimaryPost", "canSecondaryPost"], False
)


@pytest.fixture
def enrol_student(school, teacher):
    async def enrol_at_level(level):
        student = await school.add_member(Role.STUDENT)
        await create_class(teacher, [student], level=level)
        return student

    return enrol_at_level


@pytest.mark.parametrize(
    ("levels", "status_code"), [(("M1", "M6"), 201), (("P6", "P6"), 409), (("M1", "P6"), 409)]
)
async def test_default_for_chats_between_students(levels, status_code, enrol_student):
    first, second = [await enrol_student(level) for level in levels]

    assert (await request_conversation(first, [second])).status_code == status_code


@pytest.mark.parametrize(("level", "is_listed"), [("M1", True), ("P6", False)])
async def test_students_are_contacts_only_where_they_can_chat(level, is_listed, enrol_student):
    response = await (await enrol_student(level)).get("/chat-contact-roles")

    assert ("student" in response.raise_for_status().json()) is is_listed


@pytest.mark.parametrize(("level", "status_code"), [("M1", 201), ("P6", 409)])
async def test_default_for_posts(level, status_code, enrol_student):
    assert (await request_thread(await enrol_student(level))).status_code == status_code


@pytest.mark.parametrize(("level", "is_offered"), [("M1", True), ("P6", False)])
async def test_profile_offers_a_message_only_where_students_can_chat(
    level, is_offered, enrol_student
):
    first, second = await enrol_student(level), await enrol_student(level)

    profile = (await first.get(f"/discover/people/{second.user_id}")).json()

    assert ("message" in profile["allowedActions"]) is is_offered


async def test_student_without_a_level_counts_as_primary(student):
    assert (await request_thread(student)).json()["code"] == "student_posts_disabled"


async def test_student_can_always_message_a_teacher(admin, teacher, student, connect_socket):
    await admin.put("/moderation/student-settings", json=ALL_OFF)
    direct_id = await create_conversation(student, [teacher])

    assert "data" in await emit_message(await connect_socket(student), direct_id)


async def test_turning_chats_off_stops_an_existing_one(admin, enrol_student, connect_socket):
    first, second = await enrol_student("M2"), await enrol_student("M2")
    direct_id = await create_conversation(first, [second])

    await admin.put("/moderation/student-settings", json=ALL_OFF)

    reply = await emit_message(await connect_socket(first), direct_id)
    assert reply["error"]["code"] == "student_chat_disabled"


async def test_only_an_admin_changes_the_settings(teacher):
    assert (await teacher.put("/moderation/student-settings", json=ALL_OFF)).status_code == 403

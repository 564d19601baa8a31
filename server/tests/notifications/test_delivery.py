from datetime import timedelta
from uuid import UUID

import pytest

from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.models import MembershipStatus
from rabiang.sweeps import run_sweeps
from tests.support.schools import read_json

CONTENT = NotificationContent(NotificationCategory.CLASSES, "งานใหม่", "New work", "3.2", "classes")


async def notify_member(runtime, member):
    async with open_unit_of_work(runtime) as uow:
        await notify_members(uow, UUID(member.org_id), [UUID(member.user_id)], CONTENT)


@pytest.mark.parametrize(("language", "expected_title"), [("th", "งานใหม่"), ("en", "New work")])
async def test_push_is_in_the_language_of_the_recipient(
    runtime, student, pushes, language, expected_title
):
    await student.root.patch("/me", json={"language": language})

    await notify_member(runtime, student)

    assert [payload.title for _, payload in pushes] == [expected_title]


async def test_removed_member_gets_no_push(runtime, school, student, pushes):
    await school.update_membership(student, status=MembershipStatus.REMOVED)

    await notify_member(runtime, student)

    assert pushes == []


async def test_notification_is_emitted_to_the_member(runtime, student, connect_socket):
    socket = await connect_socket(student)

    await notify_member(runtime, student)

    assert await socket.wait_for_event("notification:new") == {"orgId": student.org_id}


async def list_inbox(member):
    return (await read_json(member, "/notifications"))["items"]


async def test_muted_category_reaches_the_inbox_without_a_push(runtime, student, pushes):
    await student.put("/push-settings", json={"category": "classes", "isEnabled": False})

    await notify_member(runtime, student)

    assert (pushes, len(await list_inbox(student))) == ([], 1)


async def test_inbox_is_newest_first(runtime, student, clock):
    await notify_member(runtime, student)
    clock.advance(timedelta(days=1))
    await notify_member(runtime, student)

    items = await list_inbox(student)

    assert [item["createdAt"][:10] for item in items] == ["2027-01-12", "2027-01-11"]


async def test_inbox_uses_two_statements(runtime, student, record_statements):
    for _ in range(2):
        await notify_member(runtime, student)

    with record_statements() as statements:
        await list_inbox(student)

    assert len(statements) == 2


async def test_reading_one_leaves_the_others_unread(runtime, student):
    await notify_member(runtime, student)
    await notify_member(runtime, student)
    first_id = (await list_inbox(student))[0]["id"]

    await student.post("/notifications/read", json={"notificationId": first_id})

    assert [item["readAt"] is None for item in await list_inbox(student)] == [False, True]


async def test_inbox_is_private(runtime, student, admin):
    await notify_member(runtime, student)

    assert await list_inbox(admin) == []


async def test_reading_all_leaves_other_inboxes_unread(runtime, student, admin):
    await notify_member(runtime, student)

    (await admin.post("/notifications/read", json={})).raise_for_status()

    assert (await list_inbox(student))[0]["readAt"] is None


def list_token_owners(runtime):
    return [str(token.user_id) for token in runtime.adapters.push_sender.tokens]


async def test_push_token_of_a_shared_phone_moves_to_the_next_user(runtime, student, teacher):
    for member in (student, teacher):
        await member.root.put("/me/push-token", json={"token": "phone"})

    assert list_token_owners(runtime) == [teacher.user_id]


async def test_push_token_is_unregistered_on_request(runtime, student):
    await student.root.put("/me/push-token", json={"token": "phone"})

    await student.root.delete("/me/push-token")

    assert list_token_owners(runtime) == []


async def test_push_token_ends_with_its_session(runtime, student, teacher):
    await student.root.put("/me/push-token", json={"token": "first phone"})
    await teacher.root.put("/me/push-token", json={"token": "second phone"})
    await student.root.post("/auth/logout")

    await run_sweeps(runtime)

    assert list_token_owners(runtime) == [teacher.user_id]

from uuid import UUID

from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.models import MembershipStatus

CONTENT = NotificationContent(NotificationCategory.CLASSES, "งานใหม่", "New work", "3.2", "classes")


async def notify_member(runtime, member):
    async with open_unit_of_work(runtime) as uow:
        await notify_members(uow, UUID(member.org_id), [UUID(member.user_id)], CONTENT)


async def test_push_is_in_the_language_of_the_recipient(runtime, student, pushes):
    await notify_member(runtime, student)

    assert [payload.title for _, payload in pushes] == ["งานใหม่"]


async def test_removed_member_gets_no_push(runtime, school, student, pushes):
    await school.update_membership(student, status=MembershipStatus.REMOVED)

    await notify_member(runtime, student)

    assert pushes == []


async def test_open_app_hears_of_the_notification(runtime, student, connect_socket):
    socket = await connect_socket(student)

    await notify_member(runtime, student)

    assert await socket.wait_for_event("notification:new") == {"orgId": student.org_id}

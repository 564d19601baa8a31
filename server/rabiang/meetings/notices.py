from collections.abc import Iterable
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.meetings.models import Meeting
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory

Notice = Literal["invited", "rescheduled", "cancelled", "reminder", "lesson_started"]

TITLES: dict[Notice, tuple[str, str]] = {
    "invited": ("คุณได้รับเชิญเข้าประชุม", "You’re invited to a meeting"),
    "rescheduled": ("การประชุมเปลี่ยนเวลา", "A meeting has a new time"),
    "cancelled": ("การประชุมถูกยกเลิก", "A meeting was cancelled"),
    "reminder": ("การประชุมใกล้จะเริ่มแล้ว", "Your meeting starts soon"),
    "lesson_started": ("ครูเริ่มสอนแล้ว", "Your lesson has started"),
}


def get_meeting_path(meeting: Meeting) -> str:
    return f"meetings/{meeting.id}"


def build_call_notice(meeting: Meeting, caller_name: str) -> NotificationContent:
    """For an app in the background, where the ringing screen cannot be seen."""
    return NotificationContent(
        category=NotificationCategory.CHAT,
        title_th=f"{caller_name} กำลังโทรหาคุณ",
        title_en=f"{caller_name} is calling",
        body=meeting.title,
        path=get_meeting_path(meeting),
    )


async def notify_about_meeting(
    uow: UnitOfWork,
    meeting: Meeting,
    user_ids: Iterable[UUID],
    notice: Notice,
    time_zone: ZoneInfo | None = None,
) -> None:
    """With `time_zone`, the body includes the start as `d/M HH:mm`, which needs no translation."""
    body = meeting.title
    if time_zone:
        start_at = meeting.start_at.astimezone(time_zone)
        body += f" · {start_at.day}/{start_at.month} {start_at:%H:%M}"
    content = NotificationContent(
        NotificationCategory.MEETINGS, *TITLES[notice], body, get_meeting_path(meeting)
    )
    await notify_members(uow, meeting.org_id, user_ids, content)

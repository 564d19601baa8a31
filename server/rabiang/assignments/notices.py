"""The notifications about an assignment. None holds a score."""

from collections.abc import Iterable
from enum import Enum
from uuid import UUID

from rabiang.assignments.models import Assignment
from rabiang.classes.models import SchoolClass
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory


class Notice(Enum):
    """Each value is the Thai and the English title."""

    POSTED = ("งานใหม่", "New assignment")
    DUE_SOON = ("ใกล้ถึงกำหนดส่ง", "Due soon")
    DUE_CHANGED = ("กำหนดส่งเปลี่ยนแล้ว", "Due time changed")
    REMINDER = ("ครูเตือนให้ส่งงาน", "Reminder to submit")
    GRADED = ("ครูตรวจงานแล้ว", "Work graded")
    RETURNED = ("ครูส่งงานกลับให้แก้", "Returned for revision")
    EXCUSED = ("ครูยกเว้นงานนี้ให้แล้ว", "Excused from an assignment")
    EXCUSAL_CLEARED = ("ครูยกเลิกการยกเว้นงานนี้", "No longer excused")
    QUESTION = ("นักเรียนมีคำถาม", "Question from a student")
    REPLY = ("ข้อความส่วนตัวจากครู", "Private comment from your teacher")


async def send_notice(
    uow: UnitOfWork,
    notice: Notice,
    assignment: Assignment,
    school_class: SchoolClass,
    user_ids: Iterable[UUID],
    subpath: str = "",
) -> None:
    title_th, title_en = notice.value
    content = NotificationContent(
        category=NotificationCategory.CLASSES,
        title_th=title_th,
        title_en=title_en,
        body=f"{assignment.title} · {school_class.name}",
        path=f"assignments/{assignment.id}{subpath}",
    )
    await notify_members(uow, school_class.org_id, user_ids, content)

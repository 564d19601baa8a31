from sqlalchemy import select, update

from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.roster import select_member_ids
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.answers import finish_expired_attempts
from rabiang.exams.models import ClassExam
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory


async def notify_students(uow: UnitOfWork, exam: ClassExam, title_th: str, title_en: str) -> None:
    result = await uow.session.scalars(
        select(SchoolClass.org_id).where(SchoolClass.id == exam.class_id)
    )
    org_id = result.one()
    student_ids = await uow.session.scalars(
        select_member_ids(org_id, exam.class_id, ClassRole.STUDENT)
    )
    content = NotificationContent(
        NotificationCategory.EXAMS, title_th, title_en, exam.title, f"class-exams/{exam.id}"
    )
    await notify_members(uow, org_id, student_ids, content)


async def announce_opened_exams(uow: UnitOfWork) -> None:
    exams = await uow.session.scalars(
        update(ClassExam)
        .where(ClassExam.announced_at.is_(None), ClassExam.opens_at <= uow.now)
        .values(announced_at=uow.now)
        .returning(ClassExam)
    )
    for exam in exams.all():
        if exam.closes_at is None or exam.closes_at > uow.now:
            await notify_students(uow, exam, "เปิดให้ทำข้อสอบแล้ว", "An exam is open")


async def announce_released_results(uow: UnitOfWork) -> None:
    exams = await uow.session.scalars(
        update(ClassExam)
        .where(ClassExam.release_announced_at.is_(None), ClassExam.releases_at <= uow.now)
        .values(release_announced_at=uow.now)
        .returning(ClassExam)
    )
    for exam in exams.all():
        await notify_students(uow, exam, "ประกาศผลสอบแล้ว", "Exam results are out")


SWEEPS = [finish_expired_attempts, announce_opened_exams, announce_released_results]

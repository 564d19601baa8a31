"""Copying a class's results to report cards, and the record of later corrections."""

from uuid import UUID

from sqlalchemy import select

from rabiang.classes.access import lock_class
from rabiang.classes.models import SchoolClass
from rabiang.core.errors import ConflictError
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.gradebook.access import get_taught_class
from rabiang.gradebook.arithmetic import TermMark
from rabiang.gradebook.class_results import ClassResults, load_class_results
from rabiang.gradebook.entries import build_entry_values, get_entry_mark, is_entry_current
from rabiang.gradebook.errors import GradebookErrorCode
from rabiang.gradebook.models import ReportCorrection, ReportEntry
from rabiang.gradebook.schemas import GradebookWithdrawal, ReportCorrectionItem
from rabiang.gradebook.sheet import find_revealed_exam
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import load_people
from rabiang.organisations.schemas import Person

WITHDRAWN_MARK = TermMark(score=None)


def require_publishable(results: ClassResults) -> None:
    unsettled = [row.student for row in results.students if not row.totals.is_settled]
    if unsettled:
        raise ConflictError(
            GradebookErrorCode.UNSETTLED_SCORES,
            f"{len(unsettled)} students have unsettled scores, first student_id={unsettled[0].id}",
            params={"name": unsettled[0].display_name, "studentCount": str(len(unsettled))},
        )
    if exam := find_revealed_exam(results.sheet, [row.totals for row in results.students]):
        raise ConflictError(
            GradebookErrorCode.EXAM_UNRELEASED,
            f"the totals would reveal the unreleased exam_id={exam.id}",
            params={"title": exam.title},
        )


def record_correction(
    uow: UnitOfWork, caller: Caller, entry: ReportEntry, new_mark: TermMark, reason: str
) -> None:
    """Call it while `entry` still holds the old result."""
    uow.session.add(
        ReportCorrection(
            class_id=entry.class_id,
            student_id=entry.student_id,
            old_score=entry.score,
            old_flag=entry.flag,
            old_resit_score=entry.resit_score,
            new_score=new_mark.score,
            new_flag=new_mark.flag,
            new_resit_score=new_mark.resit_score,
            reason=reason,
            corrected_by=caller.user_id,
            corrected_at=uow.now,
        )
    )


def build_notification(
    school_class: SchoolClass, title_th: str, title_en: str
) -> NotificationContent:
    return NotificationContent(
        category=NotificationCategory.REPORTS,
        title_th=title_th,
        title_en=title_en,
        body=school_class.name,
        path=f"report-card?termId={school_class.term_id}",
    )


async def publish_results(uow: UnitOfWork, caller: Caller, class_id: UUID, reason: str) -> None:
    """Create or update each student's entry. A repeat changes nothing and notifies nobody."""
    school_class = await get_taught_class(uow, caller, class_id)
    await lock_class(uow, class_id)
    results = await load_class_results(uow, caller, school_class)
    require_publishable(results)
    published_ids, corrected_ids = [], []
    for row in results.students:
        entry, student_id = row.entry, row.student.id
        values = build_entry_values(results.sheet, row.totals)
        if entry and is_entry_current(entry, values):
            continue
        values |= {
            "attended_count": row.totals.attendance.attended,
            "period_count": row.totals.attendance.total,
            "teacher_id": caller.user_id,
            "published_at": uow.now,
        }
        if entry is None:
            uow.session.add(
                ReportEntry(
                    org_id=caller.org_id, class_id=class_id, student_id=student_id, **values
                )
            )
            published_ids.append(student_id)
            continue
        new_mark = TermMark(values["score"], values["flag"], values["resit_score"])
        if new_mark != get_entry_mark(entry):
            record_correction(uow, caller, entry, new_mark, reason)
            corrected_ids.append(student_id)
        for name, value in values.items():
            setattr(entry, name, value)
    published = build_notification(school_class, "ประกาศผลการเรียนแล้ว", "Your result is published")
    corrected = build_notification(school_class, "มีการแก้ไขผลการเรียน", "Your result was updated")
    await notify_members(uow, caller.org_id, published_ids, published)
    await notify_members(uow, caller.org_id, corrected_ids, corrected)


async def withdraw_results(
    uow: UnitOfWork, caller: Caller, class_id: UUID, withdrawal: GradebookWithdrawal
) -> None:
    """Remove entries from report cards. The gradebook keeps its scores, to be published again."""
    school_class = await get_taught_class(uow, caller, class_id)
    await lock_class(uow, class_id)
    statement = select(ReportEntry).where(ReportEntry.class_id == class_id)
    if withdrawal.student_id:
        statement = statement.where(ReportEntry.student_id == withdrawal.student_id)
    entries = list(await uow.session.scalars(statement))
    for entry in entries:
        record_correction(uow, caller, entry, WITHDRAWN_MARK, withdrawal.reason)
        await uow.session.delete(entry)
    content = build_notification(school_class, "ครูยกเลิกการประกาศผล", "Your result was withdrawn")
    await notify_members(uow, caller.org_id, [entry.student_id for entry in entries], content)


def build_correction_item(
    correction: ReportCorrection, people: dict[UUID, Person]
) -> ReportCorrectionItem:
    new_mark = TermMark(correction.new_score, correction.new_flag, correction.new_resit_score)
    return ReportCorrectionItem(
        id=correction.id,
        student=people[correction.student_id],
        old_mark=TermMark(correction.old_score, correction.old_flag, correction.old_resit_score),
        new_mark=None if new_mark == WITHDRAWN_MARK else new_mark,
        reason=correction.reason,
        corrected_by=people[correction.corrected_by],
        corrected_at=correction.corrected_at,
    )


async def list_corrections(
    uow: UnitOfWork, caller: Caller, class_id: UUID, query: PageQuery
) -> Page[ReportCorrectionItem]:
    await get_taught_class(uow, caller, class_id)
    statement = select(ReportCorrection).where(ReportCorrection.class_id == class_id)
    sort_key = [ReportCorrection.corrected_at, ReportCorrection.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    corrections = [row.ReportCorrection for row in rows]
    user_ids = [user_id for row in corrections for user_id in (row.corrected_by, row.student_id)]
    people = await load_people(uow, caller, user_ids)
    items = [build_correction_item(correction, people) for correction in corrections]
    return Page(items=items, next_cursor=next_cursor)

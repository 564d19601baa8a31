"""Copying a class's results to report cards, and the record of later corrections."""

from uuid import UUID

from sqlalchemy import select

from rabiang.classes.models import SchoolClass
from rabiang.core.errors import ConflictError
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.gradebook.access import get_taught_class, lock_gradebook
from rabiang.gradebook.arithmetic import TermMark
from rabiang.gradebook.class_results import ClassResults, load_class_results
from rabiang.gradebook.entries import build_entry_values, get_entry_mark, is_entry_current
from rabiang.gradebook.errors import GradebookErrorCode
from rabiang.gradebook.models import ReportCorrection, ReportEntry
from rabiang.gradebook.schemas import ReportCorrectionItem
from rabiang.gradebook.sheet import find_revealed_exam
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import load_people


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


def record_correction(uow: UnitOfWork, entry: ReportEntry, old_mark: TermMark, reason: str) -> None:
    uow.session.add(
        ReportCorrection(
            entry_id=entry.id,
            old_score=old_mark.score,
            old_flag=old_mark.flag,
            old_resit_score=old_mark.resit_score,
            new_score=entry.score,
            new_flag=entry.flag,
            new_resit_score=entry.resit_score,
            reason=reason,
            corrected_by=entry.teacher_id,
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
    await lock_gradebook(uow, class_id)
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
        old_mark = get_entry_mark(entry)
        for name, value in values.items():
            setattr(entry, name, value)
        if get_entry_mark(entry) != old_mark:
            record_correction(uow, entry, old_mark, reason)
            corrected_ids.append(student_id)
    published = build_notification(school_class, "ประกาศผลการเรียนแล้ว", "Your result is published")
    corrected = build_notification(school_class, "มีการแก้ไขผลการเรียน", "Your result was updated")
    await notify_members(uow, caller.org_id, published_ids, published)
    await notify_members(uow, caller.org_id, corrected_ids, corrected)


async def list_corrections(
    uow: UnitOfWork, caller: Caller, class_id: UUID, query: PageQuery
) -> Page[ReportCorrectionItem]:
    await get_taught_class(uow, caller, class_id)
    statement = (
        select(ReportCorrection, ReportEntry.student_id)
        .join(ReportEntry, ReportEntry.id == ReportCorrection.entry_id)
        .where(ReportEntry.class_id == class_id)
    )
    sort_key = [ReportCorrection.corrected_at, ReportCorrection.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    pairs = [(row.ReportCorrection, row.student_id) for row in rows]
    user_ids = [
        user_id
        for correction, student_id in pairs
        for user_id in (correction.corrected_by, student_id)
    ]
    people = await load_people(uow, caller, user_ids)
    items = [
        ReportCorrectionItem(
            id=correction.id,
            student=people[student_id],
            old_mark=TermMark(
                correction.old_score, correction.old_flag, correction.old_resit_score
            ),
            new_mark=TermMark(
                correction.new_score, correction.new_flag, correction.new_resit_score
            ),
            reason=correction.reason,
            corrected_by=people[correction.corrected_by],
            corrected_at=correction.corrected_at,
        )
        for correction, student_id in pairs
    ]
    return Page(items=items, next_cursor=next_cursor)

"""Setting, editing and reading a class exam."""

from dataclasses import asdict
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import and_, exists, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.classes.access import ClassAccess, get_editable_class
from rabiang.classes.events import emit_classwork_deletion
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.access import get_own_paper, get_visible_exam, lock_editable_exam
from rabiang.exams.answers import finish_expired_attempts
from rabiang.exams.attempts import build_attempt_summary, list_own_attempts, set_deadline
from rabiang.exams.errors import ExamErrorCode
from rabiang.exams.models import ClassExam, ExamAllowance, ExamAttempt, ExamReleaseRule
from rabiang.exams.papers import get_complete_version
from rabiang.exams.past_exams import get_past_exam
from rabiang.exams.schedule import (
    GRACE_PERIOD,
    StudentSchedule,
    build_student_schedule,
    calculate_release_time,
)
from rabiang.exams.schemas.class_exams import (
    ClassExamAction,
    ClassExamCreate,
    ClassExamDetail,
    ClassExamPhase,
    ClassExamReference,
    ClassExamSettings,
    ExamSourceKind,
)
from rabiang.exams.scores import is_released
from rabiang.organisations.caller import Caller

SETTINGS_FIXED_ONCE_STARTED = ("duration_minutes", "shuffles_questions", "shuffles_choices")


def build_settings_columns(settings: ClassExamSettings, now: datetime) -> dict[str, Any]:
    columns = {name: getattr(settings, name) for name in ClassExamSettings.model_fields}
    opens_at = columns["opens_at"] = settings.opens_at or now
    if settings.closes_at and settings.closes_at <= opens_at:
        raise ConflictError(
            ExamErrorCode.EXAM_CLOSES_TOO_EARLY,
            f"closes_at={settings.closes_at} is not after opens_at={opens_at}",
            field="closesAt",
        )
    if settings.release_rule is ExamReleaseRule.AFTER_CLOSE and settings.closes_at is None:
        columns["release_rule"] = ExamReleaseRule.ON_FINISH
    return columns


async def create_class_exams(
    uow: UnitOfWork, caller: Caller, request: ClassExamCreate
) -> list[ClassExamReference]:
    for class_id in request.class_ids:
        await get_editable_class(uow, caller, class_id)
    if request.source_kind is ExamSourceKind.PAPER:
        version_id = (await get_own_paper(uow, caller, request.source_id)).version_id
    else:
        _, version_id = await get_past_exam(uow, caller, request.source_id)
    version = await get_complete_version(uow, version_id)
    columns = build_settings_columns(request, uow.now) | {
        "group_id": request.id,
        "author_id": caller.user_id,
        "version_id": version.id,
        "answer_key": version.answer_key,
        "question_count": len(version.answer_key),
        "created_at": uow.now,
    }
    if request.closes_at and request.release_rule is ExamReleaseRule.AFTER_CLOSE:
        columns["releases_at"] = request.closes_at + GRACE_PERIOD
    await uow.session.execute(
        insert(ClassExam).on_conflict_do_nothing(),
        [{**columns, "class_id": class_id} for class_id in request.class_ids],
    )
    rows = await uow.session.execute(
        select(ClassExam.id, ClassExam.class_id).where(
            ClassExam.group_id == request.id, ClassExam.class_id.in_(request.class_ids)
        )
    )
    return [ClassExamReference.model_validate(row) for row in rows]


async def has_attempts(uow: UnitOfWork, exam: ClassExam) -> bool:
    statement = exists().where(ExamAttempt.class_exam_id == exam.id).select()
    return bool(await uow.session.scalar(statement))


async def extend_open_attempts(uow: UnitOfWork, caller: Caller, exam: ClassExam) -> None:
    """Recompute the deadlines after `closes_at` has changed. No open attempt loses time."""
    await finish_expired_attempts(uow, ExamAttempt.class_exam_id == exam.id)
    is_own_allowance = and_(
        ExamAllowance.class_exam_id == exam.id, ExamAllowance.student_id == ExamAttempt.student_id
    )
    rows = await uow.session.execute(
        select(ExamAttempt, ExamAllowance)
        .outerjoin(ExamAllowance, is_own_allowance)
        .where(ExamAttempt.class_exam_id == exam.id, ExamAttempt.finished_at.is_(None))
        .order_by(ExamAttempt.id)
        .with_for_update(of=ExamAttempt)
    )
    for attempt, allowance in rows:
        deadline_at = build_student_schedule(exam, allowance).calculate_deadline(attempt.started_at)
        if deadline_at > attempt.deadline_at:
            set_deadline(uow, caller, attempt, deadline_at)


async def update_class_exam(
    uow: UnitOfWork, caller: Caller, class_exam_id: UUID, settings: ClassExamSettings
) -> None:
    exam = await lock_editable_exam(uow, caller, class_exam_id)
    columns = build_settings_columns(settings, uow.now)
    changed_names = {name for name, value in columns.items() if getattr(exam, name) != value}
    fixed_names = changed_names.intersection(SETTINGS_FIXED_ONCE_STARTED)
    if fixed_names and await has_attempts(uow, exam):
        raise ConflictError(
            ExamErrorCode.EXAM_ALREADY_STARTED,
            f"{sorted(fixed_names)} cannot change after a student has started",
        )
    is_postponed = "opens_at" in changed_names and columns["opens_at"] > uow.now
    if is_postponed and await has_attempts(uow, exam):
        raise ConflictError(
            ExamErrorCode.EXAM_CANNOT_BE_POSTPONED,
            f"opens_at={settings.opens_at} is in the future, but a student has started",
            field="opensAt",
        )
    for name in changed_names:
        setattr(exam, name, columns[name])
    if "closes_at" in changed_names:
        await extend_open_attempts(uow, caller, exam)
    if is_postponed:
        exam.announced_at = None
    follows_closing_time = exam.release_rule is ExamReleaseRule.AFTER_CLOSE
    if "release_rule" in changed_names or ("closes_at" in changed_names and follows_closing_time):
        exam.releases_at = await calculate_release_time(uow, exam)
        exam.release_announced_at = None


async def delete_class_exam(uow: UnitOfWork, caller: Caller, class_exam_id: UUID) -> None:
    exam = await lock_editable_exam(uow, caller, class_exam_id)
    await emit_classwork_deletion(uow, caller.org_id, exam.class_id)
    await uow.session.delete(exam)


async def release_results(uow: UnitOfWork, caller: Caller, class_exam_id: UUID) -> None:
    exam = await lock_editable_exam(uow, caller, class_exam_id)
    if not is_released(exam, uow.now):
        exam.releases_at = uow.now


def get_phase(schedule: StudentSchedule, now: datetime) -> ClassExamPhase:
    if now < schedule.opens_at:
        return ClassExamPhase.SCHEDULED
    if schedule.closes_at and now >= schedule.closes_at:
        return ClassExamPhase.CLOSED
    return ClassExamPhase.OPEN


async def list_teacher_actions(
    uow: UnitOfWork, exam: ClassExam, access: ClassAccess
) -> list[ClassExamAction]:
    if access.school_class.archived_at:
        return [ClassExamAction.VIEW_RESULTS]
    actions = [ClassExamAction.VIEW_RESULTS, ClassExamAction.EDIT]
    if not await has_attempts(uow, exam):
        actions.append(ClassExamAction.EDIT_DURATION_AND_SHUFFLING)
    if not is_released(exam, uow.now):
        actions.append(ClassExamAction.RELEASE)
    return actions


def list_student_actions(
    access: ClassAccess, schedule: StudentSchedule, attempts: list[ExamAttempt], now: datetime
) -> list[ClassExamAction]:
    if any(attempt.finished_at is None for attempt in attempts):
        return [ClassExamAction.RESUME]
    if access.school_class.archived_at or schedule.find_start_refusal(len(attempts), now):
        return []
    return [ClassExamAction.START]


async def get_class_exam_detail(
    uow: UnitOfWork, caller: Caller, class_exam_id: UUID
) -> ClassExamDetail:
    exam, access = await get_visible_exam(uow, caller, class_exam_id)
    has_released = is_released(exam, uow.now)
    if access.is_teacher:
        attempts = []
        schedule = build_student_schedule(exam, None)
        allowed_actions = await list_teacher_actions(uow, exam, access)
    else:
        attempts = await list_own_attempts(uow, caller, exam.id)
        allowance = await uow.session.get(ExamAllowance, (exam.id, caller.user_id))
        schedule = build_student_schedule(exam, allowance)
        allowed_actions = list_student_actions(access, schedule, attempts, uow.now)
    return ClassExamDetail(
        **asdict(schedule),
        id=exam.id,
        class_id=exam.class_id,
        class_name=access.school_class.name,
        level=access.school_class.level,
        room_number=access.school_class.room_number,
        learning_area=access.school_class.learning_area,
        title=exam.title,
        unit=exam.unit,
        instructions=exam.instructions,
        question_count=exam.question_count,
        shuffles_questions=exam.shuffles_questions,
        shuffles_choices=exam.shuffles_choices,
        grade_part=exam.grade_part,
        release_rule=exam.release_rule,
        releases_at=exam.releases_at,
        is_released=has_released,
        phase=get_phase(schedule, uow.now),
        server_time=uow.now,
        own_attempts=[build_attempt_summary(attempt, has_released) for attempt in attempts],
        allowed_actions=allowed_actions,
    )

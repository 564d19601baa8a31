from functools import cache
from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import Select, bindparam, select

from rabiang.classes.access import (
    ClassAccess,
    build_class_access,
    build_role_filter,
    get_required_role,
)
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ClassExam, ExamPaper
from rabiang.organisations.bound_caller import get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission

ClassExamId = Annotated[UUID, Path(alias="classExamId")]
AttemptId = Annotated[UUID, Path(alias="attemptId")]
PaperId = Annotated[UUID, Path(alias="paperId")]
PastExamId = Annotated[UUID, Path(alias="itemId")]
StudentId = Annotated[UUID, Path(alias="studentId")]


@cache
def select_visible_exam(role: ClassRole | None) -> Select[ClassExam, SchoolClass]:
    return (
        select(ClassExam, SchoolClass)
        .join(SchoolClass, SchoolClass.id == ClassExam.class_id)
        .where(ClassExam.id == bindparam("class_exam_id"), build_role_filter(role))
    )


async def get_visible_exam(
    uow: UnitOfWork, caller: Caller, class_exam_id: UUID
) -> tuple[ClassExam, ClassAccess]:
    result = await uow.session.execute(
        select_visible_exam(get_required_role(caller)),
        {**get_caller_parameters(caller), "class_exam_id": class_exam_id},
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"class_exam_id={class_exam_id} not found")
    return row.ClassExam, build_class_access(caller, row.SchoolClass)


async def get_taught_exam(
    uow: UnitOfWork, caller: Caller, class_exam_id: UUID
) -> tuple[ClassExam, ClassAccess]:
    exam, access = await get_visible_exam(uow, caller, class_exam_id)
    access.require_teacher()
    return exam, access


async def lock_editable_exam(uow: UnitOfWork, caller: Caller, class_exam_id: UUID) -> ClassExam:
    """Return an exam of an unarchived class that the caller teaches. Students can still start."""
    exam, access = await get_taught_exam(uow, caller, class_exam_id)
    access.require_unarchived()
    await uow.session.refresh(exam, with_for_update={"key_share": True})
    return exam


async def get_own_paper(uow: UnitOfWork, caller: Caller, paper_id: UUID) -> ExamPaper:
    caller.require_permission(Permission.TEACH)
    paper = await uow.session.scalar(
        select(ExamPaper).where(
            ExamPaper.id == paper_id,
            ExamPaper.org_id == caller.org_id,
            ExamPaper.owner_id == caller.user_id,
            ExamPaper.content_item_id.is_(None),
        )
    )
    if paper is None:
        raise NotFoundError(f"paper_id={paper_id} not found")
    return paper

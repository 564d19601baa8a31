from fastapi import APIRouter, Response

from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.exams import analysis, class_exams, key_corrections, proctoring, workbook
from rabiang.exams.access import AttemptId, ClassExamId, StudentId
from rabiang.exams.schemas.analysis import ExamAnalysis, ExamKeyCorrection
from rabiang.exams.schemas.class_exams import (
    ClassExamCreate,
    ClassExamDetail,
    ClassExamReference,
    ClassExamSettings,
    ExamExtraTime,
    ExamLateDecision,
    ExamProgress,
)
from rabiang.organisations.caller import RequestCaller

router = APIRouter(prefix="/orgs/{orgId}/class-exams", tags=["exams"])


@router.post("", status_code=201)
async def create_class_exams(
    uow: RequestUnitOfWork, caller: RequestCaller, body: ClassExamCreate
) -> list[ClassExamReference]:
    return await class_exams.create_class_exams(uow, caller, body)


@router.get("/{classExamId}")
async def get_class_exam(
    uow: RequestUnitOfWork, caller: RequestCaller, exam_id: ClassExamId
) -> ClassExamDetail:
    return await class_exams.get_class_exam_detail(uow, caller, exam_id)


@router.put("/{classExamId}", status_code=204)
async def update_class_exam(
    uow: RequestUnitOfWork, caller: RequestCaller, exam_id: ClassExamId, body: ClassExamSettings
) -> None:
    await class_exams.update_class_exam(uow, caller, exam_id, body)


@router.delete("/{classExamId}", status_code=204)
async def delete_class_exam(
    uow: RequestUnitOfWork, caller: RequestCaller, exam_id: ClassExamId
) -> None:
    await class_exams.delete_class_exam(uow, caller, exam_id)


@router.post("/{classExamId}/release", status_code=204)
async def release_exam_results(
    uow: RequestUnitOfWork, caller: RequestCaller, exam_id: ClassExamId
) -> None:
    await class_exams.release_results(uow, caller, exam_id)


@router.get("/{classExamId}/progress")
async def get_exam_progress(
    uow: RequestUnitOfWork, caller: RequestCaller, exam_id: ClassExamId
) -> ExamProgress:
    return await proctoring.get_progress(uow, caller, exam_id)


@router.put("/{classExamId}/students/{studentId}/extra-time", status_code=204)
async def set_exam_extra_time(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    exam_id: ClassExamId,
    student_id: StudentId,
    body: ExamExtraTime,
) -> None:
    await proctoring.set_extra_time(uow, caller, exam_id, student_id, body.extra_minutes)


@router.put("/{classExamId}/students/{studentId}/retake", status_code=204)
async def allow_exam_retake(
    uow: RequestUnitOfWork, caller: RequestCaller, exam_id: ClassExamId, student_id: StudentId
) -> None:
    await proctoring.allow_retake(uow, caller, exam_id, student_id)


@router.delete("/{classExamId}/students/{studentId}/retake", status_code=204)
async def revoke_exam_retake(
    uow: RequestUnitOfWork, caller: RequestCaller, exam_id: ClassExamId, student_id: StudentId
) -> None:
    await proctoring.revoke_retake(uow, caller, exam_id, student_id)


@router.put("/{classExamId}/late-answers/{attemptId}", status_code=204)
async def decide_late_exam_answers(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    exam_id: ClassExamId,
    attempt_id: AttemptId,
    body: ExamLateDecision,
) -> None:
    await proctoring.decide_late_answers(uow, caller, exam_id, attempt_id, body.is_accepted)


@router.get("/{classExamId}/analysis")
async def get_exam_analysis(
    uow: RequestUnitOfWork, caller: RequestCaller, exam_id: ClassExamId
) -> ExamAnalysis:
    return await analysis.get_analysis(uow, caller, exam_id)


@router.put("/{classExamId}/key", status_code=204)
async def correct_exam_key(
    uow: RequestUnitOfWork, caller: RequestCaller, exam_id: ClassExamId, body: ExamKeyCorrection
) -> None:
    await key_corrections.correct_key(uow, caller, exam_id, body)


@router.get("/{classExamId}/export", response_class=Response)
async def export_exam_results(
    uow: RequestUnitOfWork, caller: RequestCaller, exam_id: ClassExamId
) -> Response:
    return await workbook.export_results(uow, caller, exam_id)

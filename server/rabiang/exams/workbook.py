"""A class exam's results as an .xlsx file, with Thai and English headings."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from fastapi import Response
from fastapi.concurrency import run_in_threadpool

from rabiang.classes.roster import select_students
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.access import get_taught_exam
from rabiang.exams.analysis import analyse_attempts, list_counting_attempts
from rabiang.exams.item_analysis import ExamItemVerdict
from rabiang.exams.models import ChoiceLabelStyle, ExamAttempt
from rabiang.exams.schemas.analysis import ExamAnalysis
from rabiang.exams.scoring import UNANSWERED
from rabiang.files.exports import CellValue, build_workbook_response
from rabiang.organisations.caller import Caller

Rows = Iterator[list[CellValue]]

CHOICE_LABELS = {ChoiceLabelStyle.THAI: "กขคงจฉ", ChoiceLabelStyle.LATIN: "ABCDEF"}
VERDICT_LABELS = {
    ExamItemVerdict.GOOD: "ใช้ได้ / Good",
    ExamItemVerdict.TOO_EASY: "ง่ายเกินไป / Too easy",
    ExamItemVerdict.TOO_HARD: "ยากเกินไป / Too hard",
    ExamItemVerdict.LOW_DISCRIMINATION: "จำแนกได้น้อย / Low discrimination",
    ExamItemVerdict.CHECK_KEY: "ควรตรวจเฉลย / Check the key",
    ExamItemVerdict.VOIDED: "ยกเลิก / Voided",
    ExamItemVerdict.NO_DATA: None,
}


def round_statistic(value: float | None) -> float | None:
    return None if value is None else round(value, 3)


def build_score_rows(
    analysis: ExamAnalysis, students: list[Any], attempts_by_student: dict[UUID, ExamAttempt]
) -> Rows:
    labels = CHOICE_LABELS[analysis.paper.label_style]
    question_numbers = range(1, len(analysis.items) + 1)
    yield ["เลขที่ / No.", "ชื่อ / Name", "ถูก / Correct", "คะแนน / Score", *question_numbers]
    for student in students:
        row: list[CellValue] = [student.roll_number, student.display_name]
        if attempt := attempts_by_student.get(student.person_id):
            row += [attempt.correct_count, attempt.score]
            row += [None if answer == UNANSWERED else labels[answer] for answer in attempt.answers]
        yield row


def build_item_rows(analysis: ExamAnalysis) -> Rows:
    labels = CHOICE_LABELS[analysis.paper.label_style]
    yield ["ข้อ / Item", "เฉลย / Key", "p", "r", "ผล / Verdict", "ไม่ตอบ / Blank", *labels]
    for number, item in enumerate(analysis.items, start=1):
        yield [
            number,
            None if item.answer_index is None else labels[item.answer_index],
            round_statistic(item.difficulty),
            round_statistic(item.discrimination),
            VERDICT_LABELS[item.verdict],
            item.unanswered_count,
            *(choice.pick_count for choice in item.choices),
        ]


def build_standard_rows(analysis: ExamAnalysis) -> Rows:
    yield ["มาตรฐาน / Standard", "เรื่อง / Topic", "ถูก / Correct", "ทั้งหมด / Total"]
    for standard in analysis.standards:
        yield [standard.code, standard.label_th, standard.correct_count, standard.question_count]


def build_summary_rows(analysis: ExamAnalysis) -> Rows:
    yield ["ผู้สอบ / Takers", analysis.taker_count]
    if statistics := analysis.statistics:
        yield ["ค่าเฉลี่ย / Mean", round_statistic(statistics.mean)]
        yield ["มัธยฐาน / Median", round_statistic(statistics.median)]
        yield ["SD", round_statistic(statistics.standard_deviation)]
        yield ["ต่ำสุด / Lowest", statistics.minimum]
        yield ["สูงสุด / Highest", statistics.maximum]
        yield ["KR-20", round_statistic(statistics.kr20)]


async def export_results(uow: UnitOfWork, caller: Caller, class_exam_id: UUID) -> Response:
    exam, access = await get_taught_exam(uow, caller, class_exam_id)
    attempts = await list_counting_attempts(uow, caller, exam)
    analysis = await analyse_attempts(uow, caller, exam, attempts)
    students = list(await uow.session.execute(select_students(access.school_class)))
    attempts_by_student = {attempt.student_id: attempt for attempt in attempts}
    rows_by_sheet_name = {
        "คะแนน Scores": build_score_rows(analysis, students, attempts_by_student),
        "รายข้อ Items": build_item_rows(analysis),
        "มาตรฐาน Standards": build_standard_rows(analysis),
        "สรุป Summary": build_summary_rows(analysis),
    }
    file_name = f"{exam.title}.xlsx"
    return await run_in_threadpool(build_workbook_response, file_name, rows_by_sheet_name)

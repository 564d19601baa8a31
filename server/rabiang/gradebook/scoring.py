"""Scores and results that a teacher enters."""

from dataclasses import replace
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from rabiang.classes.access import get_editable_class
from rabiang.core.errors import ConflictError, InvalidInputError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.gradebook.access import get_taught_class, lock_gradebook
from rabiang.gradebook.arithmetic import FULL_SCORE, TermMark, round_half_up
from rabiang.gradebook.class_results import ClassResults, StudentResult, load_class_results
from rabiang.gradebook.errors import GradebookErrorCode
from rabiang.gradebook.models import EnteredScore, TermResult
from rabiang.gradebook.schemas import ScoreChange, TermResultInput
from rabiang.organisations.caller import Caller

SCORE_PRECISION = Decimal("0.01")


def convert_score(score: float | Decimal | None) -> Decimal | None:
    return None if score is None else Decimal(str(score)).quantize(SCORE_PRECISION, ROUND_HALF_UP)


def validate_changes(results: ClassResults, changes: list[ScoreChange]) -> None:
    names = {result.student.id: result.student.display_name for result in results.students}
    max_scores: dict[UUID | None, int] = {item.id: item.max_score for item in results.sheet.items}
    max_scores[None] = FULL_SCORE
    for change in changes:
        if change.student_id not in names or change.item_id not in max_scores:
            raise ConflictError(
                GradebookErrorCode.ENTRY_UNAVAILABLE,
                f"student_id={change.student_id} or item_id={change.item_id} is not in the class",
            )
        if change.score is None:
            continue
        name, max_score = names[change.student_id], max_scores[change.item_id]
        if not 0 <= change.score <= max_score:
            raise InvalidInputError(
                GradebookErrorCode.SCORE_OUT_OF_RANGE,
                f"score={change.score} of student_id={change.student_id} is not in 0..{max_score}",
                params={"name": name, "score": f"{change.score:g}", "maxScore": str(max_score)},
            )
        if (change.item_id, change.student_id) in results.sheet.marked_scores:
            raise ConflictError(
                GradebookErrorCode.SCORE_LOCKED,
                f"item_id={change.item_id} has its own score for student_id={change.student_id}",
                params={"name": name},
            )


async def save_scores(
    uow: UnitOfWork, caller: Caller, class_id: UUID, changes: list[ScoreChange]
) -> None:
    """Apply all of `changes`, or none. For a repeated cell, the last change applies."""
    school_class = await get_editable_class(uow, caller, class_id)
    await lock_gradebook(uow, class_id)
    validate_changes(await load_class_results(uow, caller, school_class), changes)
    cell_rows, result_rows = [], []
    for change in {(change.item_id, change.student_id): change for change in changes}.values():
        key = {"class_id": class_id, "student_id": change.student_id}
        score = convert_score(change.score)
        if change.item_id is None:
            result_rows.append({**key, "term_score": score})
        else:
            cell = {"item_id": change.item_id, "score": score, "is_excused": change.is_excused}
            cell_rows.append({**key, **cell})
    connection = await uow.session.connection()
    if cell_rows:
        upsert = insert(EnteredScore)
        updates = {"score": upsert.excluded.score, "is_excused": upsert.excluded.is_excused}
        await connection.execute(
            upsert.on_conflict_do_update("pk_entered_scores", set_=updates), cell_rows
        )
    if result_rows:
        upsert = insert(TermResult)
        updates = {"term_score": upsert.excluded.term_score}
        await connection.execute(
            upsert.on_conflict_do_update("pk_term_results", set_=updates), result_rows
        )


def validate_resit(results: ClassResults, student: StudentResult, mark: TermMark) -> None:
    if mark.resit_score is not None and not results.evaluate_mark(student, mark).can_resit:
        raise ConflictError(
            GradebookErrorCode.RESIT_NOT_ALLOWED,
            f"resit_score needs grade 0 or low attendance, not score={mark.score} flag={mark.flag}",
            field="resitScore",
        )


async def save_result(
    uow: UnitOfWork, caller: Caller, class_id: UUID, student_id: UUID, values: TermResultInput
) -> None:
    school_class = await get_taught_class(uow, caller, class_id)
    await lock_gradebook(uow, class_id)
    results = await load_class_results(uow, caller, school_class)
    student = next((row for row in results.students if row.student.id == student_id), None)
    if student is None:
        raise NotFoundError(f"student_id={student_id} is not in class_id={class_id}")
    term_score = convert_score(values.term_score)
    mark = TermMark(student.totals.computed_total, values.flag, values.resit_score)
    if term_score is not None:
        mark = replace(mark, score=round_half_up(term_score))
    validate_resit(results, student, mark)
    columns = {**dict(values), "term_score": term_score}
    await uow.session.merge(TermResult(class_id=class_id, student_id=student_id, **columns))

"""Scores and results that a teacher enters."""

from dataclasses import replace
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from rabiang.accounts.models import User
from rabiang.assignments.scores import (
    TypedScore,
    lock_posted_assignments,
    lock_submissions,
    save_typed_scores,
)
from rabiang.classes.access import get_editable_class, lock_class
from rabiang.classes.roster import select_students
from rabiang.core.errors import ConflictError, InvalidInputError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.gradebook.access import get_taught_class
from rabiang.gradebook.arithmetic import TermMark, round_half_up
from rabiang.gradebook.class_results import ClassResults, StudentResult, load_class_results
from rabiang.gradebook.concurrent_edits import Fields, merge_edits
from rabiang.gradebook.errors import GradebookErrorCode
from rabiang.gradebook.loading import load_sheet
from rabiang.gradebook.models import EnteredScore, TermResult
from rabiang.gradebook.schemas import ScoreChange, TermResultInput, TermResultValues
from rabiang.gradebook.sheet import (
    MISSING_CELL,
    NOT_DUE_CELL,
    Cell,
    ClassSheet,
    GradebookCellState,
    Item,
    build_term_score_item,
)
from rabiang.organisations.caller import Caller

SCORE_PRECISION = Decimal("0.01")


def convert_score(score: float | Decimal | None) -> Decimal | None:
    return None if score is None else Decimal(str(score)).quantize(SCORE_PRECISION, ROUND_HALF_UP)


def validate_change(item: Item, change: ScoreChange, name: str) -> None:
    if change.score is None:
        return
    params = {"name": name, "score": f"{change.score:g}", "maxScore": str(item.max_score)}
    subject = f"score={change.score} of student_id={change.student_id}"
    if not 0 <= change.score <= item.max_score:
        detail = f"{subject} is not in 0..{item.max_score}"
        raise InvalidInputError(GradebookErrorCode.SCORE_OUT_OF_RANGE, detail, params=params)
    if not item.accepts_score(Decimal(change.score)):
        detail = f"{subject} is not a whole number"
        raise InvalidInputError(GradebookErrorCode.SCORE_NOT_WHOLE, detail, params=params)
    if item.is_locked(change.student_id):
        detail = f"{subject} would replace an attempt's score in item_id={item.id}"
        raise ConflictError(GradebookErrorCode.SCORE_LOCKED, detail, params=params)


def is_stale(current: Cell, change: ScoreChange) -> bool:
    """Return whether `change` would replace a score, excusal or work that its author never saw."""
    if change.seen_cell is None or current in (MISSING_CELL, NOT_DUE_CELL):
        return False
    seen = Cell(change.seen_cell.state, convert_score(change.seen_cell.score))
    if change.is_excused:
        is_repeat = current.state is GradebookCellState.EXCUSED
    else:
        is_repeat = current == Cell(GradebookCellState.ENTERED, convert_score(change.score))
    return current != seen and not is_repeat


def validate_changes(sheet: ClassSheet, names: dict[UUID, str], changes: list[ScoreChange]) -> None:
    items: dict[UUID | None, Item] = {item.id: item for item in sheet.items}
    items[None] = build_term_score_item(sheet)
    stale_names = []
    for change in changes:
        if change.student_id not in names or change.item_id not in items:
            raise ConflictError(
                GradebookErrorCode.ENTRY_UNAVAILABLE,
                f"student_id={change.student_id} or item_id={change.item_id} is not in the class",
            )
        item, name = items[change.item_id], names[change.student_id]
        validate_change(item, change, name)
        cell = item.get_cell(change.student_id)
        if is_stale(cell, change):
            stale_names.append(name if cell.score is None else f"{name} ({float(cell.score):g})")
    if stale_names:
        raise ConflictError(
            GradebookErrorCode.SCORE_CHANGED,
            f"{len(stale_names)} cells differ from their seen_cell",
            params={"names": ", ".join(dict.fromkeys(stale_names))},
        )


async def save_scores(
    uow: UnitOfWork, caller: Caller, class_id: UUID, all_changes: list[ScoreChange]
) -> None:
    """Apply all of `all_changes`, or none. For a repeated cell, the last change applies."""
    school_class = await get_editable_class(uow, caller, class_id)
    changes = list({(change.item_id, change.student_id): change for change in all_changes}.values())
    await lock_class(uow, class_id)
    student_ids = {change.student_id for change in changes}
    rows = await uow.session.execute(select_students(school_class).where(User.id.in_(student_ids)))
    names = {row.person_id: row.display_name for row in rows}
    item_ids = {change.item_id for change in changes}
    assignments = await lock_posted_assignments(uow, class_id, item_ids)
    work_changes = {
        (change.item_id, change.student_id): change
        for change in changes
        if change.item_id in assignments and change.student_id in names
    }
    submissions = await lock_submissions(uow, work_changes)
    validate_changes(await load_sheet(uow, caller, school_class, list(names)), names, changes)
    typed_scores = [
        TypedScore(
            submissions[key], None if change.score is None else int(change.score), change.is_excused
        )
        for key, change in work_changes.items()
    ]
    await save_typed_scores(uow, caller, school_class, assignments, typed_scores)
    other_changes = [change for change in changes if change.item_id not in assignments]
    await upsert_scores(uow, class_id, other_changes)


async def upsert_scores(uow: UnitOfWork, class_id: UUID, changes: list[ScoreChange]) -> None:
    """Store the term scores, and the cells of exams and columns."""
    cell_rows, result_rows = [], []
    for change in changes:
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


def build_result_fields(values: TermResultValues) -> Fields:
    """The term score is rounded as it is stored, so that a repeated save is not a conflict."""
    term_score = convert_score(values.term_score)
    return {
        **values.model_dump(include=set(TermResultValues.model_fields)),
        "termScore": None if term_score is None else float(term_score),
    }


def merge_result(student: StudentResult, request: TermResultInput) -> TermResultValues:
    totals = student.totals
    stored = TermResultValues(
        term_score=totals.term_score,
        flag=totals.mark.flag,
        resit_score=totals.mark.resit_score,
        aptitude_note=totals.aptitude_note,
    )
    merged = merge_edits(
        stored=build_result_fields(stored),
        seen=build_result_fields(request.seen or stored),
        submitted=build_result_fields(request),
        replaces_conflicts=request.replaces_conflicts,
        error_code=GradebookErrorCode.RESULT_CHANGED,
    )
    return TermResultValues.model_validate(merged)


async def save_result(
    uow: UnitOfWork, caller: Caller, class_id: UUID, student_id: UUID, request: TermResultInput
) -> None:
    school_class = await get_taught_class(uow, caller, class_id)
    await lock_class(uow, class_id)
    results = await load_class_results(uow, caller, school_class)
    student = next((row for row in results.students if row.student.id == student_id), None)
    if student is None:
        raise NotFoundError(f"student_id={student_id} is not in class_id={class_id}")
    values = merge_result(student, request)
    term_score = convert_score(values.term_score)
    mark = TermMark(student.totals.computed_total, values.flag, values.resit_score)
    if term_score is not None:
        mark = replace(mark, score=round_half_up(term_score))
    validate_resit(results, student, mark)
    columns = {**dict(values), "term_score": term_score}
    await uow.session.merge(TermResult(class_id=class_id, student_id=student_id, **columns))

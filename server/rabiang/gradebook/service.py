"""The teacher's gradebook and the student's running scores."""

from collections import Counter
from fractions import Fraction
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import bindparam, exists, select

from rabiang.accounts.models import User
from rabiang.classes.access import get_class_access
from rabiang.classes.models import ClassRole
from rabiang.classes.parameters import CLASS_ID, get_class_parameters
from rabiang.classes.roster import SELECT_MEMBER_IDS, SELECT_TEACHERS
from rabiang.core.curriculum import GradePart
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.gradebook.access import get_taught_class
from rabiang.gradebook.arithmetic import (
    GRADES_BY_MIN_SCORE,
    Outcome,
    ResultFlag,
    compute_mean,
    compute_part_points,
    compute_total,
    truncate_decimals,
)
from rabiang.gradebook.class_results import ClassResults, StudentResult, load_class_results
from rabiang.gradebook.entries import build_entry_values, is_entry_current
from rabiang.gradebook.loading import load_sheet
from rabiang.gradebook.models import ReportEntry
from rabiang.gradebook.schemas import (
    Gradebook,
    GradebookAction,
    GradebookItem,
    GradebookPartPoints,
    GradebookRow,
    GradeCount,
    GradeWeights,
    RunningScoreItem,
    RunningScores,
)
from rabiang.gradebook.sheet import (
    ClassSheet,
    GradebookCellState,
    find_revealed_exam,
    list_counted_scores,
)
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.organisations.schemas import Person
from rabiang.schools.models import Homeroom

SELECT_ROOM_NUMBER = select(Homeroom.room_number).where(Homeroom.id == bindparam("homeroom_id"))
SELECT_FORMER_STUDENTS = (
    select(*PERSON_COLUMNS)
    .join(ReportEntry, ReportEntry.student_id == User.id)
    .where(ReportEntry.class_id == CLASS_ID, User.id.not_in(SELECT_MEMBER_IDS[ClassRole.STUDENT]))
    .order_by(User.sort_name)
)


def build_parts(sheet: ClassSheet, points: dict[GradePart, Fraction]) -> list[GradebookPartPoints]:
    return [
        GradebookPartPoints(
            part=part,
            weight=weight,
            points=truncate_decimals(points[part], 2) if part in points else None,
        )
        for part, weight in sheet.weights.items()
    ]


def build_row(sheet: ClassSheet, result: StudentResult, outcome: Outcome) -> GradebookRow:
    totals, entry = result.totals, result.entry
    is_current = entry is not None and is_entry_current(entry, build_entry_values(sheet, totals))
    return GradebookRow(
        student=result.student,
        roll_number=result.roll_number,
        student_code=result.student_code,
        cells=totals.cells,
        parts=build_parts(sheet, totals.part_points),
        computed_total=totals.computed_total,
        term_score=totals.term_score,
        mark=totals.mark,
        outcome=outcome,
        first_term_score=result.first_term_mark.score if result.first_term_mark else None,
        aptitude_note=totals.aptitude_note,
        attendance=totals.attendance,
        missing_count=totals.missing_count,
        suggested_flag=totals.suggested_flag,
        is_settled=totals.is_settled,
        published_mark=entry,
        has_unpublished_changes=not is_current,
    )


def count_grades(outcomes: list[Outcome]) -> list[GradeCount]:
    counts = Counter((outcome.grade, outcome.open_flag) for outcome in outcomes)
    keys = [
        *((grade, None) for grade in GRADES_BY_MIN_SCORE.values()),
        *((None, flag) for flag in ResultFlag),
    ]
    return [GradeCount(grade=key[0], flag=key[1], student_count=counts[key]) for key in keys]


def build_gradebook(
    results: ClassResults,
    teacher_names: list[str],
    room_number: int | None,
    former_students: list[Person],
) -> Gradebook:
    sheet, students = results.sheet, results.students
    school_class = sheet.school_class
    all_totals = [student.totals for student in students]
    outcomes = [results.evaluate_mark(student, student.totals.mark) for student in students]
    marks = [totals.mark for totals in all_totals]
    scores = [mark.score for mark in marks if mark.score is not None and not mark.flag]
    filled_parts = {item.part for item in sheet.items}
    return Gradebook(
        class_name=school_class.name,
        subject_code=school_class.subject_code,
        learning_area=school_class.learning_area,
        level=school_class.level,
        room_number=room_number,
        credits=school_class.credits,
        hours=school_class.hours,
        term_label=sheet.term.label,
        is_graded=not school_class.level.is_primary or sheet.term.number != 1,
        teacher_names=teacher_names,
        weights=GradeWeights(**{to_snake(part): weight for part, weight in sheet.weights.items()}),
        items=sheet.items,
        rows=[build_row(sheet, *pair) for pair in zip(students, outcomes, strict=True)],
        average_score=truncate_decimals(compute_mean(scores), 1) if scores else None,
        grade_counts=count_grades(outcomes),
        empty_parts=[
            part for part in GradePart if sheet.weights[part] and part not in filled_parts
        ],
        blocking_exam=find_revealed_exam(sheet, all_totals),
        published_at=max(
            (student.entry.published_at for student in students if student.entry), default=None
        ),
        former_students=former_students,
        allowed_actions=[] if school_class.archived_at else [GradebookAction.EDIT_SCORES],
    )


async def get_gradebook(uow: UnitOfWork, caller: Caller, class_id: UUID) -> Gradebook:
    school_class = await get_taught_class(uow, caller, class_id)
    results = await load_class_results(uow, caller, school_class)
    parameters = {**get_class_parameters(school_class), "homeroom_id": school_class.homeroom_id}
    teacher_rows = await uow.session.execute(SELECT_TEACHERS, parameters)
    former_rows = await uow.session.execute(SELECT_FORMER_STUDENTS, parameters)
    return build_gradebook(
        results,
        teacher_names=[row.display_name for row in teacher_rows],
        room_number=await uow.session.scalar(SELECT_ROOM_NUMBER, parameters),
        former_students=[build_person(caller, row) for row in former_rows],
    )


async def get_running_scores(uow: UnitOfWork, caller: Caller, class_id: UUID) -> RunningScores:
    """Return the caller's own scores, without unreleased exams or the `TermResult`."""
    access = await get_class_access(uow, caller, class_id)
    access.require_student()
    sheet = await load_sheet(uow, caller, access.school_class, [caller.user_id])
    released_items = [item for item in sheet.items if item.is_released]
    cells = {item.id: item.get_cell(caller.user_id) for item in released_items}
    counted_scores = list_counted_scores(released_items, list(cells.values()))
    part_points = compute_part_points(sheet.weights, counted_scores)
    has_entry = exists().where(
        ReportEntry.class_id == class_id, ReportEntry.student_id == caller.user_id
    )
    return RunningScores(
        items=[
            RunningScoreItem(**dict(GradebookItem.model_validate(item)), cell=cells.get(item.id))
            for item in sheet.items
        ],
        parts=build_parts(sheet, part_points),
        total=compute_total(sheet.weights, part_points),
        missing_count=sum(cell.state is GradebookCellState.MISSING for cell in cells.values()),
        is_published=await uow.session.scalar(select(has_entry)),
    )

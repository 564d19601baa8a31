"""What staff see of a term: their rooms and classes, and each room's progress and risks."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, exists, func, select

from rabiang.classes.models import ClassMember, ClassRole, SchoolClass
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.gradebook.arithmetic import (
    PASS_SCORE,
    Outcome,
    ResultFlag,
    evaluate_term,
)
from rabiang.gradebook.loading import load_sheets
from rabiang.gradebook.models import ReportEntry
from rabiang.gradebook.sheet import ClassSheet, StudentTotals, compute_student_totals
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission
from rabiang.reports.access import build_homeroom_filter, get_homeroom_term, get_term
from rabiang.reports.cards import load_graded_terms
from rabiang.reports.grades import GradedTerm, compute_average_score, compute_grade_average
from rabiang.reports.schemas import (
    OverviewStudent,
    ReportClass,
    ReportDirectory,
    ReportOverview,
    ReportStudent,
    StudentRisk,
    StudentRiskKind,
)
from rabiang.reports.students import list_room_students
from rabiang.schools.homerooms import LEVELS
from rabiang.schools.models import Homeroom, Term
from rabiang.schools.terms import get_current_term


async def list_class_rows(
    uow: UnitOfWork, term: Term, condition: ColumnElement[bool]
) -> Sequence[Row[*tuple[Any, ...]]]:
    is_published = exists().where(ReportEntry.class_id == SchoolClass.id)
    result = await uow.session.execute(
        select(SchoolClass, Homeroom.room_number, is_published.label("is_published"))
        .outerjoin(Homeroom, Homeroom.id == SchoolClass.homeroom_id)
        .where(SchoolClass.org_id == term.org_id, SchoolClass.term_id == term.id, condition)
        .order_by(SchoolClass.name, Homeroom.room_number, SchoolClass.id)
    )
    return result.all()


def build_report_class(row: Row[*tuple[Any, ...]]) -> ReportClass:
    return ReportClass(
        id=row.SchoolClass.id,
        name=row.SchoolClass.name,
        learning_area=row.SchoolClass.learning_area,
        level=row.SchoolClass.level,
        room_number=row.room_number,
        is_published=row.is_published,
    )


async def list_term_homerooms(uow: UnitOfWork, caller: Caller, term: Term) -> list[Homeroom]:
    homerooms = await uow.session.scalars(
        select(Homeroom).where(
            build_homeroom_filter(caller), Homeroom.academic_year == term.academic_year
        )
    )
    return sorted(homerooms, key=lambda room: (LEVELS.index(room.level), room.room_number))


async def get_directory(uow: UnitOfWork, caller: Caller, term_id: UUID | None) -> ReportDirectory:
    caller.require_permission(Permission.TEACH)
    term = await (get_term(uow, caller, term_id) if term_id else get_current_term(uow, caller))
    homerooms = await list_term_homerooms(uow, caller, term)
    # An admin may open every class, but the list holds only those that they teach.
    is_taught = exists().where(
        ClassMember.class_id == SchoolClass.id, ClassMember.user_id == caller.user_id
    )
    is_admin = caller.has_permission(Permission.MANAGE_ALL_CLASSES)
    return ReportDirectory(
        term=term,
        homerooms=homerooms,
        levels=list(dict.fromkeys(room.level for room in homerooms)) if is_admin else [],
        classes=[build_report_class(row) for row in await list_class_rows(uow, term, is_taught)],
    )


def list_outcome_risks(outcome: Outcome) -> list[StudentRiskKind]:
    if outcome.open_flag:
        return [StudentRiskKind(outcome.open_flag.value)]
    if outcome.grade is not None:
        return [StudentRiskKind.FAILING] if outcome.grade == 0 else []
    is_failing = outcome.score is not None and outcome.score < PASS_SCORE
    return [StudentRiskKind.FAILING] if is_failing else []


def list_running_risks(totals: StudentTotals) -> list[StudentRiskKind]:
    risks = list_outcome_risks(evaluate_term(totals.mark))
    if totals.suggested_flag is ResultFlag.LOW_ATTENDANCE and not totals.mark.flag:
        risks.append(StudentRiskKind.LOW_ATTENDANCE)
    if totals.missing_count:
        risks.append(StudentRiskKind.MISSING_WORK)
    return risks


def build_overview_student(
    student: ReportStudent, graded: GradedTerm | None, sheets: list[ClassSheet]
) -> OverviewStudent:
    """Risks come from the published entries, and from the `sheets` of the other classes."""
    class_names = defaultdict(list)
    lines = graded.lines if graded else []
    for line in lines:
        for kind in list_outcome_risks(line.outcome):
            class_names[kind].append(line.entry.class_name)
    for sheet in sheets:
        for kind in list_running_risks(compute_student_totals(sheet, student.id)):
            class_names[kind].append(sheet.school_class.name)
    return OverviewStudent(
        student=student,
        gpa=compute_grade_average([graded]) if graded else None,
        average_score=compute_average_score(graded.entries) if graded else None,
        risks=[
            StudentRisk(kind=kind, class_names=list(dict.fromkeys(class_names[kind])))
            for kind in StudentRiskKind
            if class_names[kind]
        ],
    )


async def list_member_ids_by_class(
    uow: UnitOfWork, term: Term, student_ids: list[UUID]
) -> dict[UUID, list[UUID]]:
    rows = await uow.session.execute(
        select(ClassMember.class_id, func.array_agg(ClassMember.user_id).label("member_ids"))
        .join(SchoolClass, SchoolClass.id == ClassMember.class_id)
        .where(
            SchoolClass.term_id == term.id,
            ClassMember.user_id.in_(student_ids),
            ClassMember.role == ClassRole.STUDENT,
        )
        .group_by(ClassMember.class_id)
    )
    return {row.class_id: row.member_ids for row in rows}


async def get_room_overview(
    uow: UnitOfWork, caller: Caller, homeroom_id: UUID, term_id: UUID
) -> ReportOverview:
    homeroom, term = await get_homeroom_term(uow, caller, homeroom_id, term_id)
    students = await list_room_students(uow, caller, term.academic_year, [homeroom.id])
    student_ids = [student.id for student in students]
    member_ids = await list_member_ids_by_class(uow, term, student_ids)
    class_rows = await list_class_rows(uow, term, SchoolClass.id.in_(member_ids))
    terms_by_student_id = await load_graded_terms(
        uow, caller.org_id, student_ids, Term.academic_year == term.academic_year
    )
    graded_by_student_id = {
        student_id: graded
        for student_id, graded_terms in terms_by_student_id.items()
        for graded in graded_terms
        if graded.term.id == term.id
    }
    published_keys = {
        (entry.class_id, student_id)
        for student_id, graded in graded_by_student_id.items()
        for entry in graded.entries
    }
    running_classes = defaultdict(list)
    for row in class_rows:
        for student_id in member_ids[row.SchoolClass.id]:
            if (row.SchoolClass.id, student_id) not in published_keys:
                running_classes[student_id].append(row.SchoolClass)
    distinct_classes = list(set(chain.from_iterable(running_classes.values())))
    sheets = await load_sheets(uow, caller, distinct_classes, student_ids)
    return ReportOverview(
        term=term,
        homeroom=homeroom,
        classes=[build_report_class(row) for row in class_rows],
        students=[
            build_overview_student(
                student,
                graded_by_student_id.get(student.id),
                [sheets[school_class.id] for school_class in running_classes[student.id]],
            )
            for student in students
        ],
    )

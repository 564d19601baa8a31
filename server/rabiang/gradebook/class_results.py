"""A class's sheet together with its students and published entries, for the class's teachers."""

from collections import defaultdict
from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import and_, select

from rabiang.accounts.models import User
from rabiang.classes.models import SchoolClass
from rabiang.classes.parameters import CLASS_ID, ORG_ID, get_class_parameters
from rabiang.classes.roster import ROLL_ORDER, SELECT_ROLL
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.gradebook.arithmetic import Outcome, TermMark, evaluate_term, evaluate_year
from rabiang.gradebook.entries import find_first_term_entry, get_entry_mark
from rabiang.gradebook.loading import load_sheet
from rabiang.gradebook.models import ReportEntry
from rabiang.gradebook.sheet import ClassSheet, StudentTotals, compute_student_totals
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import build_person
from rabiang.organisations.schemas import Person
from rabiang.schools.models import StudentRecord, Term

SELECT_STUDENTS = (
    SELECT_ROLL.add_columns(StudentRecord.student_code, ReportEntry)
    .outerjoin(
        StudentRecord, and_(StudentRecord.org_id == ORG_ID, StudentRecord.student_id == User.id)
    )
    .outerjoin(
        ReportEntry, and_(ReportEntry.class_id == CLASS_ID, ReportEntry.student_id == User.id)
    )
    .order_by(*ROLL_ORDER)
)


@dataclass(frozen=True, slots=True)
class StudentResult:
    student: Person
    roll_number: int | None
    student_code: str | None
    totals: StudentTotals
    entry: ReportEntry | None
    first_term_mark: TermMark | None


@dataclass(frozen=True, slots=True)
class ClassResults:
    sheet: ClassSheet
    # In roll order.
    students: list[StudentResult]

    def evaluate_mark(self, student: StudentResult, mark: TermMark) -> Outcome:
        if not self.sheet.school_class.level.is_primary:
            return evaluate_term(mark)
        if self.sheet.term.number == 1:
            return evaluate_year(mark, None)
        return evaluate_year(student.first_term_mark, mark)


def drop_obsolete_resit(results: ClassResults, student: StudentResult) -> StudentResult:
    """Leave out a stored `resit_score` whose score has since been corrected to a pass."""
    mark = student.totals.mark
    if mark.resit_score is None or results.evaluate_mark(student, mark).can_resit:
        return student
    return replace(student, totals=replace(student.totals, mark=replace(mark, resit_score=None)))


async def load_first_term_marks(
    uow: UnitOfWork, sheet: ClassSheet, student_ids: list[UUID]
) -> dict[UUID, TermMark]:
    school_class = sheet.school_class
    if not school_class.level.is_primary or sheet.term.number == 1:
        return {}
    entries_by_student_id = defaultdict(list)
    for entry in await uow.session.scalars(
        select(ReportEntry)
        .join(Term, Term.id == ReportEntry.term_id)
        .where(
            ReportEntry.org_id == school_class.org_id,
            ReportEntry.student_id.in_(student_ids),
            Term.academic_year == sheet.term.academic_year,
            Term.number == 1,
        )
    ):
        entries_by_student_id[entry.student_id].append(entry)
    matches = (
        find_first_term_entry(
            entries, school_class.subject, school_class.subject_code, school_class.name
        )
        for entries in entries_by_student_id.values()
    )
    return {entry.student_id: get_entry_mark(entry) for entry in matches if entry}


async def load_class_results(
    uow: UnitOfWork, caller: Caller, school_class: SchoolClass
) -> ClassResults:
    rows = (await uow.session.execute(SELECT_STUDENTS, get_class_parameters(school_class))).all()
    student_ids = [row.person_id for row in rows]
    sheet = await load_sheet(uow, caller, school_class, student_ids)
    first_term_marks = await load_first_term_marks(uow, sheet, student_ids)
    students = [
        StudentResult(
            student=build_person(caller, row),
            roll_number=row.roll_number,
            student_code=row.student_code,
            totals=compute_student_totals(sheet, row.person_id),
            entry=row.ReportEntry,
            first_term_mark=first_term_marks.get(row.person_id),
        )
        for row in rows
    ]
    results = ClassResults(sheet, students)
    return replace(results, students=[drop_obsolete_resit(results, row) for row in students])

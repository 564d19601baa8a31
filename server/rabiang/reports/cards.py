"""Report cards, for one student or a room, in a fixed number of statements."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, select

from rabiang.accounts.models import User
from rabiang.classes.attendance import PeriodCounts
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.gradebook.models import ReportEntry
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import load_people
from rabiang.organisations.schemas import Person
from rabiang.reports.access import CardAccess, get_card_access, get_homeroom_term
from rabiang.reports.grades import (
    GradedLine,
    GradedTerm,
    compute_average_score,
    compute_grade_average,
    get_stage,
    grade_terms,
    list_subject_averages,
)
from rabiang.reports.models import TermAssessment
from rabiang.reports.schemas import (
    AptitudeNote,
    GradeAverage,
    ReportCard,
    ReportLine,
    ReportStudent,
    TermReport,
)
from rabiang.reports.students import list_room_students, load_report_student
from rabiang.schools.models import Enrolment, Homeroom, Term


@dataclass(frozen=True, slots=True)
class CardRecords:
    access: CardAccess
    terms_by_student_id: dict[UUID, list[GradedTerm]]
    # By (student_id, academic_year).
    enrolments: dict[tuple[UUID, int], Row[*tuple[Any, ...]]]
    # By (student_id, term_id).
    assessments: dict[tuple[UUID, UUID], TermAssessment]
    teachers: dict[UUID, Person]


async def load_graded_terms(
    uow: UnitOfWork, org_id: UUID, student_ids: Collection[UUID], condition: ColumnElement[bool]
) -> dict[UUID, list[GradedTerm]]:
    """`condition` is on `ReportEntry` and `Term`."""
    rows_by_student_id = defaultdict(list)
    for entry, term in await uow.session.execute(
        select(ReportEntry, Term)
        .join(Term, Term.id == ReportEntry.term_id)
        .where(ReportEntry.org_id == org_id, ReportEntry.student_id.in_(student_ids), condition)
        .order_by(ReportEntry.class_name, ReportEntry.id)
    ):
        rows_by_student_id[entry.student_id].append((entry, term))
    return {student_id: grade_terms(rows_by_student_id[student_id]) for student_id in student_ids}


async def load_card_records(
    uow: UnitOfWork, caller: Caller, student_ids: Collection[UUID], access: CardAccess
) -> CardRecords:
    is_visible = access.build_class_filter(ReportEntry.class_id)
    terms_by_student_id = await load_graded_terms(uow, caller.org_id, student_ids, is_visible)
    enrolments = await uow.session.execute(
        select(
            Enrolment.student_id,
            Enrolment.academic_year,
            Enrolment.roll_number,
            Homeroom.room_number,
            User.display_name.label("teacher_name"),
        )
        .join(Homeroom, Homeroom.id == Enrolment.homeroom_id)
        .outerjoin(User, User.id == Homeroom.teacher_id)
        .where(Enrolment.org_id == caller.org_id, Enrolment.student_id.in_(student_ids))
    )
    assessments = await uow.session.scalars(
        select(TermAssessment)
        .join(Term, Term.id == TermAssessment.term_id)
        .where(Term.org_id == caller.org_id, TermAssessment.student_id.in_(student_ids))
    )
    all_terms = [term for terms in terms_by_student_id.values() for term in terms]
    teacher_ids = {entry.teacher_id for term in all_terms for entry in term.entries}
    return CardRecords(
        access=access,
        terms_by_student_id=terms_by_student_id,
        enrolments={(row.student_id, row.academic_year): row for row in enrolments},
        assessments={(row.student_id, row.term_id): row for row in assessments},
        teachers=await load_people(uow, caller, teacher_ids),
    )


def build_line(line: GradedLine) -> ReportLine:
    entry = line.entry
    return ReportLine(
        id=entry.id,
        class_name=entry.class_name,
        subject_code=entry.subject_code,
        learning_area=entry.learning_area,
        credits=entry.credits,
        hours=entry.hours,
        first_term_score=line.first_term_score,
        second_term_score=line.second_term_score,
        outcome=line.outcome,
    )


def compute_gpa_change(gpa: GradeAverage | None, earlier_terms: list[GradedTerm]) -> float | None:
    earlier_gpa = compute_grade_average([term for term in earlier_terms if term.is_graded][-1:])
    if gpa is None or gpa.value is None or earlier_gpa is None or earlier_gpa.value is None:
        return None
    return round(gpa.value - earlier_gpa.value, 2)


def split_periods(terms: list[GradedTerm]) -> tuple[list[ReportEntry], list[ReportEntry]]:
    """Return the entries of the last term's period, and of the period before it.

    A primary year is graded as a whole, so the period of its term 2 includes its term 1.
    """
    last = terms[-1]
    if last.level.is_primary and last.is_graded:
        year = last.term.academic_year
        return list_year_entries(terms, year), list_year_entries(terms, year - 1)
    return last.entries, terms[-2].entries if len(terms) > 1 else []


def list_year_entries(terms: list[GradedTerm], academic_year: int) -> list[ReportEntry]:
    year_terms = (graded for graded in terms if graded.term.academic_year == academic_year)
    return [entry for graded in year_terms for entry in graded.entries]


def build_term_report(records: CardRecords, student_id: UUID, index: int) -> TermReport:
    terms = records.terms_by_student_id[student_id]
    graded, earlier_terms = terms[index], terms[:index]
    entries, level = graded.entries, graded.level
    is_whole = records.access.covers_term(graded.term)
    enrolment = records.enrolments.get((student_id, graded.term.academic_year))
    gpa = compute_grade_average([graded]) if is_whole else None
    stage_terms = [term for term in terms[: index + 1] if get_stage(term.level) == get_stage(level)]
    period_entries, earlier_entries = split_periods(terms[: index + 1])
    attendance = PeriodCounts(
        sum(entry.attended_count for entry in period_entries),
        sum(entry.period_count for entry in period_entries),
    )
    return TermReport(
        term=graded.term,
        level=level,
        is_primary=level.is_primary,
        room_number=enrolment.room_number if enrolment else None,
        roll_number=enrolment.roll_number if enrolment else None,
        homeroom_teacher_name=enrolment.teacher_name if enrolment else None,
        is_partial=not is_whole,
        lines=[build_line(line) for line in graded.lines],
        gpa=gpa,
        gpax=compute_grade_average(stage_terms) if is_whole else None,
        gpa_change=compute_gpa_change(gpa, earlier_terms),
        average_score=compute_average_score(period_entries),
        attendance_percent=attendance.percent,
        subject_averages=list_subject_averages(period_entries, earlier_entries),
        aptitude_notes=[
            AptitudeNote(
                id=entry.id,
                class_name=entry.class_name,
                teacher_name=records.teachers[entry.teacher_id].display_name,
                text=entry.aptitude_note,
            )
            for entry in entries
            if entry.aptitude_note
        ],
        assessment=records.assessments.get((student_id, graded.term.id)) if is_whole else None,
    )


def build_card(records: CardRecords, student: ReportStudent, term_id: UUID | None) -> ReportCard:
    """With `term_id`, the card holds that term alone."""
    terms = records.terms_by_student_id[student.id]
    indexes = [index for index, graded in enumerate(terms) if term_id in (None, graded.term.id)]
    entries = [entry for index in indexes for entry in terms[index].entries]
    return ReportCard(
        student=student,
        terms=[build_term_report(records, student.id, index) for index in reversed(indexes)],
        subject_averages=list_subject_averages(entries),
    )


async def get_report_card(uow: UnitOfWork, caller: Caller, student_id: UUID) -> ReportCard:
    access = await get_card_access(uow, caller, student_id)
    student = await load_report_student(uow, caller, student_id)
    return build_card(await load_card_records(uow, caller, [student_id], access), student, None)


async def list_room_cards(
    uow: UnitOfWork, caller: Caller, homeroom_id: UUID, term_id: UUID
) -> list[ReportCard]:
    """Return, in roll order, the cards that have a published entry in the term."""
    homeroom, term = await get_homeroom_term(uow, caller, homeroom_id, term_id)
    students = await list_room_students(uow, caller, term.academic_year, [homeroom.id])
    student_ids = [student.id for student in students]
    records = await load_card_records(uow, caller, student_ids, CardAccess(term.academic_year))
    cards = (build_card(records, student, term_id) for student in students)
    return [card for card in cards if card.terms]

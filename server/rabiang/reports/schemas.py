from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rabiang.content.schemas import LessonSummary
from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, SearchText, ShortText
from rabiang.gradebook.schemas import GradeOutcome
from rabiang.organisations.schemas import Person
from rabiang.reports.averages import SubjectStanding
from rabiang.reports.models import LearnerActivity, RatingTopic
from rabiang.schools.schemas import HomeroomSummary, TermSummary

Rating = Annotated[int, Field(ge=0, le=3)]


class ReportStudent(Person):
    student_code: str | None
    homeroom: HomeroomSummary | None
    roll_number: int | None


class ReportStudentQuery(PageQuery):
    search: SearchText = ""


class ReportLine(ApiModel):
    """One class on a report card. On a primary card for term 2, `outcome` is the year's."""

    id: UUID
    class_name: str
    subject_code: str
    learning_area: LearningArea
    credits: float | None
    hours: int | None
    first_term_score: int | None
    second_term_score: int | None
    outcome: GradeOutcome


class AptitudeNote(ApiModel):
    id: UUID
    class_name: str
    teacher_name: str
    text: str


class SubjectAverage(ApiModel):
    subject: str
    learning_area: LearningArea
    average: float
    standing: SubjectStanding
    # Since the term, or the primary year, before. Null across terms, or without an earlier score.
    change: float | None


class HomeroomAssessment(ApiModel):
    ratings: dict[RatingTopic, int] = {}
    activities: dict[LearnerActivity, bool] = {}
    comment: str = ""


class GradeAverage(ApiModel):
    value: float | None
    # An open ร or มส leaves a subject out.
    is_provisional: bool
    credits_taken: float
    credits_earned: float


class TermReport(ApiModel):
    term: TermSummary
    level: Level
    is_primary: bool
    room_number: int | None
    roll_number: int | None
    homeroom_teacher_name: str | None
    # True when the caller sees only the classes that they teach, with no GPA or assessment.
    is_partial: bool
    lines: list[ReportLine]
    gpa: GradeAverage | None
    gpax: GradeAverage | None
    gpa_change: float | None
    average_score: float | None
    attendance_percent: int | None
    subject_averages: list[SubjectAverage]
    aptitude_notes: list[AptitudeNote]
    assessment: HomeroomAssessment | None


class ReportCard(ApiModel):
    student: ReportStudent
    # Terms with a published entry, newest first.
    terms: list[TermReport]
    subject_averages: list[SubjectAverage]


class StrandMastery(ApiModel):
    strand_code: str
    strand_th: str
    strand_en: str
    correct_count: int
    question_count: int
    standing: SubjectStanding


class PeriodMastery(ApiModel):
    # Weakest first.
    strands: list[StrandMastery]
    lessons: list[LessonSummary]


class TermMastery(PeriodMastery):
    term_id: UUID


class ReportMastery(ApiModel):
    terms: list[TermMastery]
    all_terms: PeriodMastery


class ReportClass(ApiModel):
    id: UUID
    name: str
    learning_area: LearningArea
    level: Level
    room_number: int | None
    is_published: bool


class ReportDirectory(ApiModel):
    """What a member of staff can open in one term."""

    term: TermSummary
    homerooms: list[HomeroomSummary]
    levels: list[Level]
    classes: list[ReportClass]


class StudentRiskKind(StrEnum):
    FAILING = "failing"
    INCOMPLETE = "incomplete"
    LOW_ATTENDANCE = "lowAttendance"
    MISSING_WORK = "missingWork"


class StudentRisk(ApiModel):
    kind: StudentRiskKind
    class_names: list[str]


class OverviewStudent(ApiModel):
    student: ReportStudent
    gpa: GradeAverage | None
    average_score: float | None
    risks: list[StudentRisk]


class ReportOverview(ApiModel):
    term: TermSummary
    homeroom: HomeroomSummary
    classes: list[ReportClass]
    students: list[OverviewStudent]


class AssessedStudent(ApiModel):
    student: ReportStudent
    assessment: HomeroomAssessment
    is_complete: bool


class HomeroomAssessments(ApiModel):
    term: TermSummary
    homeroom: HomeroomSummary
    students: list[AssessedStudent]


class AssessmentValues(ApiModel):
    ratings: dict[RatingTopic, Rating]
    activities: dict[LearnerActivity, bool]
    comment: ShortText


class AssessmentInput(AssessmentValues):
    seen: AssessmentValues | None = Field(
        default=None,
        description="The values that the teacher saw. Only the fields that differ are saved",
    )
    replaces_conflicts: bool = False


class RoomAssessmentValues(AssessmentValues):
    """A topic or activity that is absent, or a blank comment, leaves each student's as it is."""

    keeps_existing: bool

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rabiang.classes.models import RollCallStatus
from rabiang.core.curriculum import GradePart, LearningArea, Level
from rabiang.core.schemas import ApiModel, ShortText, Title
from rabiang.gradebook.arithmetic import FULL_SCORE, ResultFlag
from rabiang.gradebook.sheet import GradebookCellState, GradebookItemKind
from rabiang.organisations.schemas import Person

MAX_SCORE_CHANGE_COUNT = 5_000

Percentage = Annotated[int, Field(ge=0, le=FULL_SCORE)]


class GradebookAction(StrEnum):
    EDIT_SCORES = "editScores"


class GradeWeights(ApiModel):
    before_midterm: Percentage
    midterm: Percentage
    after_midterm: Percentage
    final: Percentage


class ScoreColumnInput(ApiModel):
    title: Title
    max_score: int = Field(ge=1, le=1_000)
    part: GradePart


class GradebookCell(ApiModel):
    state: GradebookCellState
    score: float | None


class ScoreChange(ApiModel):
    """A null `item_id` sets the term score. A null `score` clears the cell."""

    item_id: UUID | None
    student_id: UUID
    score: float | None
    is_excused: bool = False
    seen_cell: GradebookCell | None = Field(
        default=None, description="The cell that the teacher saw. The save fails if it has changed"
    )


class ScoreChangeBatch(ApiModel):
    changes: list[ScoreChange] = Field(min_length=1, max_length=MAX_SCORE_CHANGE_COUNT)


class TermResultValues(ApiModel):
    term_score: float | None = Field(ge=0, le=FULL_SCORE)
    flag: ResultFlag | None
    resit_score: Percentage | None
    aptitude_note: ShortText


class TermResultInput(TermResultValues):
    seen: TermResultValues | None = Field(
        default=None,
        description="The values that the teacher saw. Only the fields that differ are saved",
    )
    replaces_conflicts: bool = False


class GradebookPublication(ApiModel):
    # Recorded with each correction.
    reason: ShortText = ""


class GradebookWithdrawal(ApiModel):
    reason: Title
    student_id: UUID | None = Field(default=None, description="Null withdraws the whole class")


class GradeOutcome(ApiModel):
    """`grade` includes a resit. `original_grade` and `flag` are the result before it."""

    score: int | None
    flag: ResultFlag | None
    original_grade: float | None
    grade: float | None
    can_resit: bool
    has_resit: bool


class RecordedMark(ApiModel):
    score: int | None
    flag: ResultFlag | None
    resit_score: int | None


class GradebookItem(ApiModel):
    id: UUID
    kind: GradebookItemKind
    title: str
    part: GradePart
    max_score: int
    is_released: bool


class GradebookPartPoints(ApiModel):
    part: GradePart
    weight: int
    points: float | None


class GradebookAttendance(ApiModel):
    attended: int
    total: int
    percent: int | None


class GradebookPeriod(ApiModel):
    held_on: date
    status_by_student_id: dict[UUID, RollCallStatus]


class GradebookRow(ApiModel):
    student: Person
    roll_number: int | None
    student_code: str | None
    # One for each of the gradebook's `items`.
    cells: list[GradebookCell]
    parts: list[GradebookPartPoints]
    computed_total: int | None
    term_score: float | None
    mark: RecordedMark
    # For a primary class in term 2, the result of the year.
    outcome: GradeOutcome
    first_term_score: int | None
    aptitude_note: str
    attendance: GradebookAttendance
    missing_count: int
    suggested_flag: ResultFlag | None
    is_settled: bool
    published_mark: RecordedMark | None
    has_unpublished_changes: bool


class GradeCount(ApiModel):
    """The number of students with `grade`, or with the open `flag`."""

    grade: float | None
    flag: ResultFlag | None
    student_count: int


class Gradebook(ApiModel):
    class_name: str
    subject_code: str
    learning_area: LearningArea
    level: Level
    room_number: int | None
    credits: float | None
    hours: int | None
    term_label: str
    # False for term 1 of a primary class, which is a progress report.
    is_graded: bool
    teacher_names: list[str]
    weights: GradeWeights
    items: list[GradebookItem]
    rows: list[GradebookRow]
    average_score: float | None
    grade_counts: list[GradeCount]
    # Parts with a weight but no item. Totals are scaled from the other parts.
    empty_parts: list[GradePart]
    blocking_exam: GradebookItem | None
    published_at: datetime | None
    # Students who have left the class, but still have its result on their report card.
    former_students: list[Person]
    allowed_actions: list[GradebookAction]


class RunningScoreItem(GradebookItem):
    # Null until the exam's results are released.
    cell: GradebookCell | None


class RunningScores(ApiModel):
    items: list[RunningScoreItem]
    parts: list[GradebookPartPoints]
    total: int | None
    missing_count: int
    is_published: bool


class ReportCorrectionItem(ApiModel):
    id: UUID
    student: Person
    old_mark: RecordedMark
    new_mark: RecordedMark | None = Field(description="Null for a withdrawal")
    reason: str
    corrected_by: Person
    corrected_at: datetime


class ScoreImportTarget(ApiModel):
    """With neither field set, the table's headers name the items."""

    item_id: UUID | None = None
    is_term_score: bool = False


class PastedScores(ScoreImportTarget):
    text: str = Field(min_length=1, max_length=200_000)


class ScoreImportProblemKind(StrEnum):
    NO_STUDENT_COLUMN = "noStudentColumn"
    NO_SCORE_COLUMN = "noScoreColumn"
    ROW_COUNT_MISMATCH = "rowCountMismatch"
    UNKNOWN_STUDENT = "unknownStudent"
    AMBIGUOUS_STUDENT = "ambiguousStudent"
    DUPLICATE_STUDENT = "duplicateStudent"
    INVALID_SCORE = "invalidScore"
    SCORE_OUT_OF_RANGE = "scoreOutOfRange"
    SCORE_NOT_WHOLE = "scoreNotWhole"
    SCORE_LOCKED = "scoreLocked"


class ScoreImportProblem(ApiModel):
    kind: ScoreImportProblemKind
    line_number: int | None = None
    params: dict[str, str] = {}


class ScoreImportChange(ScoreChange):
    student_name: str


class ScoreImportPreview(ApiModel):
    changes: list[ScoreImportChange] = []
    unchanged_count: int = 0
    ignored_headers: list[str] = []
    problems: list[ScoreImportProblem] = []

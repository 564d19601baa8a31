from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rabiang.assignments.status import WorkStatus
from rabiang.classes.schemas import AnnouncementDetail
from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel


class ClassworkKind(StrEnum):
    ASSIGNMENT = "assignment"
    EXAM = "exam"
    LESSON = "lesson"


class ClassworkQuery(PageQuery):
    is_teacher: bool = Field(
        default=False, description="Saves a teacher one statement. It never changes the response"
    )


class ClassworkReference(ApiModel):
    id: UUID
    kind: ClassworkKind
    title: str
    lesson_id: UUID | None = Field(description="The catalogue item of an assigned lesson")


class ClassworkSummary(ClassworkReference):
    due_at: datetime | None
    unit: str
    posted_at: datetime | None = Field(description="Null for a draft or a scheduled assignment")
    opens_at: datetime | None = Field(description="Of an exam or a scheduled assignment")
    max_score: int | None = Field(description="An exam's is its number of questions")
    duration_minutes: int | None


class ClassworkStanding(ApiModel):
    """A finished exam or lesson is `submitted`. Only an assignment has a score here."""

    status: WorkStatus
    late: bool
    score: int | None


class ClassworkProgress(ApiModel):
    student_count: int
    done_count: int = Field(description="Graded or excused work, or finished exams and lessons")
    waiting_count: int
    returned_count: int
    unsubmitted_count: int
    average_score: float | None


class ClassworkItem(ClassworkSummary):
    standing: ClassworkStanding | None = Field(default=None, description="For a student")
    progress: ClassworkProgress | None = Field(default=None, description="For a teacher")


class ClassStreamEntry(ApiModel):
    """Holds either `announcement` or `work`."""

    id: UUID
    posted_at: datetime
    announcement: AnnouncementDetail | None
    work: ClassworkReference | None


class ToDoSection(StrEnum):
    MISSING = "missing"
    TODAY = "today"
    THIS_WEEK = "thisWeek"
    LATER = "later"
    DONE = "done"


class ToDoQuery(PageQuery):
    sections: list[ToDoSection] = Field(default=[], description="Empty means all but `done`")


class ToDoItem(ClassworkSummary):
    class_name: str
    level: Level
    room_number: int | None
    learning_area: LearningArea
    section: ToDoSection
    standing: ClassworkStanding

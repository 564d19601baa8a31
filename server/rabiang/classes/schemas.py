from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.schemas import ApiModel, Title
from rabiang.organisations.schemas import Person


class ClassAction(StrEnum):
    MANAGE = "manage"


class ClassCreate(ApiModel):
    id: UUID
    name: Title
    level: Level
    learning_area: LearningArea
    subject: Title


class ClassSummary(ApiModel):
    id: UUID
    name: str
    level: Level
    learning_area: LearningArea
    subject: str
    subject_code: str
    term_label: str
    student_count: int


class ClassDetail(ClassSummary):
    is_teacher: bool
    allowed_actions: list[ClassAction]


class ClassStudent(Person):
    roll_number: int | None


class ClassRoster(ApiModel):
    teachers: list[Person]
    students: list[ClassStudent]


class ClassStudentAddition(ApiModel):
    user_ids: list[UUID] = Field(min_length=1, max_length=1_000)

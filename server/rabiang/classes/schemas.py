from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.classes.attendance import AttendanceStanding
from rabiang.classes.models import RollCallStatus
from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.links import WebLink
from rabiang.core.pagination import Page, PageQuery
from rabiang.core.schemas import ApiModel, LongText, Title
from rabiang.files.schemas import FileIds, FileRef
from rabiang.organisations.schemas import Person

WebLinks = Annotated[list[WebLink], Field(max_length=20)]
CommentText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2_000)
]


class ClassAction(StrEnum):
    MANAGE = "manage"
    RESTORE = "restore"
    DELETE = "delete"


class ClassListQuery(PageQuery):
    archived: bool = False


class ClassUpdate(ApiModel):
    name: Title
    level: Level
    learning_area: LearningArea
    subject: Title
    subject_code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=20)] = ""
    credits: float | None = Field(default=None, ge=0.5, le=20, multiple_of=0.5)
    hours: int | None = Field(default=None, ge=1, le=1_000)


class ClassCreate(ClassUpdate):
    id: UUID
    term_id: UUID | None = Field(default=None, description="Null means the current term")
    homeroom_ids: list[UUID] = Field(
        default=[], max_length=30, description="Makes one class for each, with its students"
    )


class ClassLabel(ApiModel):
    """The fields from which the app names a record's class, such as "คณิตศาสตร์ 4 · ม.2/1"."""

    class_name: str
    level: Level
    room_number: int | None


class ClassSummary(ApiModel):
    id: UUID
    name: str
    level: Level
    room_number: int | None
    learning_area: LearningArea
    subject: str
    subject_code: str
    term_label: str
    student_count: int
    is_archived: bool


class ClassDetail(ClassSummary):
    term_id: UUID
    credits: float | None
    hours: int | None
    is_teacher: bool
    allowed_actions: list[ClassAction]


class ClassStudent(Person):
    roll_number: int | None


class ClassAttendanceSummary(ApiModel):
    attended: int
    total: int
    percent: int | None
    standing: AttendanceStanding


class ClassRosterStudent(ClassStudent):
    attendance: ClassAttendanceSummary | None = Field(
        description="For a teacher, and for the student themself"
    )


class ClassRoster(Page[ClassRosterStudent]):
    """A page of students in roll order, with all the teachers."""

    teachers: list[Person]


class ClassMemberAddition(ApiModel):
    user_ids: list[UUID] = Field(min_length=1, max_length=1_000)


class ClassHomeroomAddition(ApiModel):
    homeroom_id: UUID


class RollCallMarkInput(ApiModel):
    student_id: UUID
    status: RollCallStatus


class RollCallSave(ApiModel):
    held_on: date = Field(ge=date(2000, 1, 1))
    marks: list[RollCallMarkInput] = Field(
        default=[], max_length=1_000, description="In a new roll call, the others are present"
    )
    is_extra_period: bool = Field(default=False, description="Allows a date that has a roll call")


class RollCallSummary(ApiModel):
    id: UUID
    held_on: date
    present_count: int
    late_count: int
    excused_count: int
    absent_count: int


class RollCallEntry(ApiModel):
    student: ClassStudent
    status: RollCallStatus | None = Field(description="Null if they joined the class later")


class RollCallDetail(ApiModel):
    id: UUID
    held_on: date
    entries: list[RollCallEntry]


class AnnouncementUpdate(ApiModel):
    text: LongText = ""
    links: WebLinks = []
    file_ids: FileIds = []


class AnnouncementCreate(AnnouncementUpdate):
    id: UUID
    is_pinned: bool = False
    other_class_ids: list[UUID] = Field(default=[], max_length=30, description="Each gets a copy")


class AnnouncementPin(ApiModel):
    is_pinned: bool


class AnnouncementAction(StrEnum):
    MANAGE = "manage"
    COMMENT = "comment"


class AnnouncementDetail(ApiModel):
    id: UUID
    class_id: UUID
    author: Person
    text: str
    links: list[str]
    files: list[FileRef]
    is_pinned: bool
    is_edited: bool
    created_at: datetime
    comment_count: int
    allowed_actions: list[AnnouncementAction]


class ClassCommentCreate(ApiModel):
    id: UUID
    text: CommentText


class ClassComment(ApiModel):
    id: UUID
    author: Person
    text: str
    created_at: datetime
    can_delete: bool


class ClassResourceSave(ApiModel):
    title: Title
    url: WebLink


class ClassResourceLink(ApiModel):
    id: UUID
    title: str
    url: str

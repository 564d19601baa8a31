from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.accounts.schemas import NewPassword, TypedPassword
from rabiang.core.curriculum import Level
from rabiang.core.schemas import ApiModel, Title
from rabiang.organisations.schemas import Member, Person

MAX_ROSTER_ROW_COUNT = 25_000
MAX_ROOM_NUMBER = 999
MAX_ROLL_NUMBER = 999
MAX_NAME_LENGTH = 50
MAX_PREFIX_LENGTH = 18
STUDENT_CODE_PATTERN = r"^[0-9]{3,10}$"

StudentCode = Annotated[str, StringConstraints(pattern=STUDENT_CODE_PATTERN)]
RoomNumber = Annotated[int, Field(ge=1, le=MAX_ROOM_NUMBER)]
RollNumber = Annotated[int, Field(ge=1, le=MAX_ROLL_NUMBER)]
TypedCode = Annotated[str, StringConstraints(min_length=1, max_length=40)]


class TermDates(ApiModel):
    starts_on: date
    ends_on: date


class TermSummary(ApiModel):
    id: UUID
    label: str
    academic_year: int
    number: int
    starts_on: date
    ends_on: date


class TermListItem(TermSummary):
    is_current: bool


class HomeroomSummary(ApiModel):
    id: UUID
    level: Level
    room_number: int


class MemberListItem(Member):
    """`homeroom` and `rollNumber` are null unless the caller is a teacher or a school's admin."""

    homeroom: HomeroomSummary | None
    roll_number: int | None


class HomeroomListItem(HomeroomSummary):
    teacher: Person | None
    student_count: int


class HomeroomInput(ApiModel):
    level: Level
    room_number: RoomNumber
    teacher_id: UUID | None


class LoginState(StrEnum):
    EMAIL = "email"
    NOT_ACTIVATED = "notActivated"
    ACTIVATED = "activated"


class HomeroomStudent(Person):
    roll_number: int | None
    student_code: str | None
    login_state: LoginState


class HomeroomAction(StrEnum):
    MANAGE = "manage"
    PRINT_SLIPS = "printSlips"
    DELETE = "delete"


class HomeroomDetail(HomeroomListItem):
    academic_year: int
    students: list[HomeroomStudent]
    allowed_actions: list[HomeroomAction]


class SchoolStudentInput(ApiModel):
    display_name: Title = Field(description="Ignored for a student with an e-mail account")
    student_code: StudentCode | None
    homeroom_id: UUID
    roll_number: RollNumber | None = Field(description="Null takes the homeroom's next number")
    joins_classes: bool = Field(description="On a move, also join the new homeroom's classes")
    is_returning: bool = Field(default=False, description="Restores a former student's access")


class ImportedStudent(ApiModel):
    student_code: StudentCode
    name_prefix: str = Field(max_length=MAX_PREFIX_LENGTH)
    first_name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    last_name: str = Field(max_length=MAX_NAME_LENGTH)
    level: Level
    room_number: RoomNumber
    roll_number: RollNumber | None


class RosterRowErrorCode(StrEnum):
    HEADER_MISSING = "header_missing"
    STUDENT_CODE_MISSING = "student_code_missing"
    STUDENT_CODE_INVALID = "student_code_invalid"
    STUDENT_CODE_AMBIGUOUS = "student_code_ambiguous"
    STUDENT_CODE_DUPLICATE = "student_code_duplicate"
    NAME_INVALID = "name_invalid"
    LEVEL_INVALID = "level_invalid"
    ROOM_INVALID = "room_invalid"
    ROLL_NUMBER_INVALID = "roll_number_invalid"


class RosterRowError(ApiModel):
    line_number: int
    code: RosterRowErrorCode
    name: str | None = Field(description="Null when the row has no valid name")
    sheet_name: str | None = Field(
        default=None,
        exclude_if=lambda name: name is None,
        description="Only for a workbook with several sheets",
    )


class RosterPreview(ApiModel):
    students: list[ImportedStudent]
    errors: list[RosterRowError]
    new_student_codes: list[str]
    changed_student_codes: list[str]


class RosterImport(ApiModel):
    students: list[ImportedStudent] = Field(min_length=1, max_length=MAX_ROSTER_ROW_COUNT)


class RosterImportResult(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int


class ActivationSlipRequest(ApiModel):
    homeroom_id: UUID | None = Field(description="Null covers the whole school, for an admin")


class ActivationSlip(ApiModel):
    display_name: str
    student_code: str
    homeroom: HomeroomSummary | None
    roll_number: int | None
    activation_code: str


class ActivationSlipBatch(ApiModel):
    school_code: str
    expires_at: datetime
    slips: list[ActivationSlip]


class SchoolLoginName(ApiModel):
    school_code: TypedCode
    student_code: TypedCode
    device_id: UUID | None = None


class SchoolLoginRequest(SchoolLoginName):
    password: TypedPassword


class SchoolActivationRequest(SchoolLoginName):
    activation_code: TypedCode
    password: NewPassword

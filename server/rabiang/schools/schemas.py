from datetime import date
from uuid import UUID

from rabiang.core.curriculum import Level
from rabiang.core.schemas import ApiModel
from rabiang.organisations.schemas import Person


class TermSummary(ApiModel):
    id: UUID
    label: str
    academic_year: int
    number: int
    starts_on: date
    ends_on: date


class HomeroomSummary(ApiModel):
    id: UUID
    level: Level
    room_number: int


class TermListItem(TermSummary):
    is_current: bool


class HomeroomListItem(HomeroomSummary):
    teacher: Person | None
    student_count: int

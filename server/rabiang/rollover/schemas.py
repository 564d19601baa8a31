from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rabiang.core.curriculum import Level
from rabiang.core.schemas import ApiModel
from rabiang.schools.schemas import MAX_ROSTER_ROW_COUNT, HomeroomSummary, TermSummary


class RolloverOutcome(StrEnum):
    PROMOTE = "promote"
    REPEAT = "repeat"
    GRADUATE = "graduate"


class RolloverStudent(ApiModel):
    id: UUID
    display_name: str
    roll_number: int | None


class RolloverHomeroom(HomeroomSummary):
    next_level: Level | None
    default_outcome: RolloverOutcome
    students: list[RolloverStudent]


class RolloverPreview(ApiModel):
    current_term: TermSummary
    next_term_label: str
    is_new_year: bool
    has_term_ended: bool
    class_count: int = Field(description="The classes that will become read-only")
    homerooms: list[RolloverHomeroom] = Field(description="Empty within a school year")


class RolloverRequest(ApiModel):
    current_term_id: UUID = Field(description="Stops a repeated request from closing another term")
    outcomes: dict[UUID, RolloverOutcome] = Field(
        default={},
        max_length=MAX_ROSTER_ROW_COUNT,
        description="By user id. Any other student gets the homeroom's default outcome",
    )

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.accounts.models import Language
from rabiang.check_in.models import CheckInKind, CheckInStatus, CorrectionStatus
from rabiang.core.schemas import MAX_YEAR, MIN_YEAR, ApiModel, Instant
from rabiang.organisations.schemas import Person

CalendarDay = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]


class GeoPoint(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)


class CheckInZone(GeoPoint):
    radius_m: int = Field(ge=50, le=100_000)


class CheckInRules(ApiModel):
    zone: CheckInZone | None
    max_accuracy_m: int


class CheckInCreate(GeoPoint):
    id: UUID
    accuracy_m: float = Field(ge=0)


class OpenCheckIn(ApiModel):
    id: UUID
    start_at: datetime
    last_seen_at: datetime
    other_organisation_name: str | None = Field(
        description="Set when the session belongs to another of the user's organisations"
    )


class CheckInState(ApiModel):
    today: date
    today_seconds: int
    open_session: OpenCheckIn | None


class CheckInSessionSummary(ApiModel):
    id: UUID
    kind: CheckInKind
    status: CheckInStatus
    start_at: datetime
    end_at: datetime | None
    duration_seconds: int
    correction_status: CorrectionStatus | None


class CheckInWeekQuery(ApiModel):
    day: CalendarDay | None = Field(default=None, description="Any day of the week. Default: today")
    user_id: UUID | None = Field(default=None, description="Default: the caller")


class CheckInWeek(ApiModel):
    today: date
    days: list[date]
    seconds_by_day: list[int]
    sessions: list[CheckInSessionSummary]


class CheckInSessionAction(StrEnum):
    REQUEST_CORRECTION = "requestCorrection"
    WITHDRAW_CORRECTION = "withdrawCorrection"
    DECIDE_CORRECTION = "decideCorrection"


class CorrectionCreate(ApiModel):
    end_at: Instant
    reason: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class CorrectionDecision(ApiModel):
    is_approved: bool
    end_at: Instant = Field(description="The requested end that the approver was shown")


class CorrectionDetail(ApiModel):
    original_end_at: datetime
    end_at: datetime
    reason: str
    status: CorrectionStatus
    decided_by: Person | None


class CheckInSessionDetail(CheckInSessionSummary):
    person: Person
    last_seen_at: datetime
    correction: CorrectionDetail | None
    allowed_actions: list[CheckInSessionAction]


class WorkHoursPeriod(StrEnum):
    WEEK = "week"
    MONTH = "month"


class WorkHoursQuery(ApiModel):
    period: WorkHoursPeriod = WorkHoursPeriod.WEEK
    day: CalendarDay | None = Field(default=None, description="Any day of it. Default: today")


class WorkHoursExportQuery(WorkHoursQuery):
    language: Language = Language.THAI


class PersonWorkHours(ApiModel):
    person: Person
    seconds_by_day: list[int]
    checked_in_at: datetime | None
    auto_closed_count: int = Field(description="Auto-closed sessions that were not corrected")


class WorkHoursReport(ApiModel):
    today: date
    days: list[date]
    people: list[PersonWorkHours]
    pending_correction_count: int

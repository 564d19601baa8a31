"""Attendance figures from roll calls. The functions here do not check access."""

from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, or_, select, true

from rabiang.classes.models import RollCall, RollCallMark, RollCallStatus
from rabiang.core.unit_of_work import UnitOfWork

ATTENDED_STATUSES = (RollCallStatus.PRESENT, RollCallStatus.LATE)
MIN_ATTENDANCE_PERCENT = 80
WARNING_ATTENDANCE_PERCENT = 85


class AttendanceStanding(StrEnum):
    SUFFICIENT = "sufficient"
    NEAR_MINIMUM = "nearMinimum"
    BELOW_MINIMUM = "belowMinimum"


@dataclass(frozen=True, slots=True)
class PeriodCounts:
    """`total` counts the periods in which the student was on the roll."""

    attended: int = 0
    total: int = 0

    @property
    def percent(self) -> int | None:
        """Rounded down, so that 79.9% never shows as 80%."""
        return self.attended * 100 // self.total if self.total else None

    @property
    def standing(self) -> AttendanceStanding:
        if self.attended * 100 < self.total * MIN_ATTENDANCE_PERCENT:
            return AttendanceStanding.BELOW_MINIMUM
        if self.attended * 100 < self.total * WARNING_ATTENDANCE_PERCENT:
            return AttendanceStanding.NEAR_MINIMUM
        return AttendanceStanding.SUFFICIENT


@dataclass(frozen=True, slots=True)
class PeriodMarks:
    held_on: date
    status_by_student_id: dict[UUID, RollCallStatus] = field(default_factory=dict)


# `OFFSET 0` makes PostgreSQL look up each period's marks, instead of scanning the whole school's.
PERIOD_MARKS = (
    select(RollCallMark.student_id, RollCallMark.status)
    .where(
        RollCallMark.roll_call_id == RollCall.id,
        RollCallMark.student_id == any_(bindparam("student_ids", type_=ARRAY(Uuid))),
    )
    .offset(0)
    .correlate(RollCall)
    .lateral()
)
IS_ATTENDED = or_(*(PERIOD_MARKS.c.status == status for status in ATTENDED_STATUSES))
SELECT_PERIOD_COUNTS = (
    select(
        RollCall.class_id, PERIOD_MARKS.c.student_id, func.count().filter(IS_ATTENDED), func.count()
    )
    .join_from(RollCall, PERIOD_MARKS, true())
    .where(RollCall.class_id == any_(bindparam("class_ids", type_=ARRAY(Uuid))))
    .group_by(RollCall.class_id, PERIOD_MARKS.c.student_id)
)


async def count_attended_periods(
    uow: UnitOfWork, class_ids: list[UUID], student_ids: list[UUID]
) -> dict[tuple[UUID, UUID], PeriodCounts]:
    """Return counts by (class_id, student_id), in one statement. No marks means no entry."""
    parameters = {"class_ids": class_ids, "student_ids": student_ids}
    rows = await uow.session.execute(SELECT_PERIOD_COUNTS, parameters)
    return {
        (class_id, student_id): PeriodCounts(attended, total)
        for class_id, student_id, attended, total in rows
    }


async def list_period_marks(uow: UnitOfWork, class_id: UUID) -> list[PeriodMarks]:
    """Return the class's periods, oldest first, in one statement."""
    rows = await uow.session.execute(
        select(RollCall.id, RollCall.held_on, RollCallMark.student_id, RollCallMark.status)
        .join(RollCallMark, RollCallMark.roll_call_id == RollCall.id)
        .where(RollCall.class_id == class_id)
        .order_by(RollCall.held_on, RollCall.created_at, RollCall.id)
    )
    periods: dict[UUID, PeriodMarks] = {}
    for row in rows:
        period = periods.setdefault(row.id, PeriodMarks(row.held_on))
        period.status_by_student_id[row.student_id] = row.status
    return list(periods.values())

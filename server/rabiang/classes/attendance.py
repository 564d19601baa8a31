"""Attendance figures from roll calls. The functions here do not check access."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from fractions import Fraction
from uuid import UUID

from sqlalchemy import func, select

from rabiang.classes.models import RollCall, RollCallMark, RollCallStatus
from rabiang.core.unit_of_work import UnitOfWork

ATTENDED_STATUSES = (RollCallStatus.PRESENT, RollCallStatus.LATE)
MIN_ATTENDANCE_RATE = Fraction(80, 100)
WARNING_ATTENDANCE_RATE = Fraction(85, 100)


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
        if self.attended < self.total * MIN_ATTENDANCE_RATE:
            return AttendanceStanding.BELOW_MINIMUM
        if self.attended < self.total * WARNING_ATTENDANCE_RATE:
            return AttendanceStanding.NEAR_MINIMUM
        return AttendanceStanding.SUFFICIENT


@dataclass(frozen=True, slots=True)
class PeriodMarks:
    held_on: date
    status_by_student_id: dict[UUID, RollCallStatus] = field(default_factory=dict)


async def count_attended_periods(
    uow: UnitOfWork, class_ids: Collection[UUID], student_id: UUID | None = None
) -> dict[tuple[UUID, UUID], PeriodCounts]:
    """Return counts by (class_id, student_id), in one statement. No marks means no entry."""
    statement = (
        select(
            RollCall.class_id,
            RollCallMark.student_id,
            func.count().filter(RollCallMark.status.in_(ATTENDED_STATUSES)).label("attended"),
            func.count().label("total"),
        )
        .join(RollCallMark, RollCallMark.roll_call_id == RollCall.id)
        .where(RollCall.class_id.in_(class_ids))
        .group_by(RollCall.class_id, RollCallMark.student_id)
    )
    if student_id:
        statement = statement.where(RollCallMark.student_id == student_id)
    return {
        (row.class_id, row.student_id): PeriodCounts(row.attended, row.total)
        for row in await uow.session.execute(statement)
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

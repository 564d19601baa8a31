"""Where each student goes at the end of a school year."""

from collections import defaultdict
from itertools import pairwise
from uuid import UUID

from sqlalchemy import select

from rabiang.accounts.models import User
from rabiang.administration.memberships import end_memberships
from rabiang.core.curriculum import Level
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.models import Membership
from rabiang.rollover.errors import RolloverErrorCode
from rabiang.rollover.schemas import RolloverHomeroom, RolloverOutcome, RolloverStudent
from rabiang.schools.enrolments import Placement, save_placements
from rabiang.schools.homerooms import (
    IS_ACTIVE_STUDENT,
    LEVELS,
    get_homeroom_sort_key,
    load_or_create_homeroom_ids,
)
from rabiang.schools.models import Enrolment, Homeroom

NEXT_LEVELS = dict(pairwise(LEVELS))
STAGE_END_LEVELS = frozenset({Level.P6, Level.M3, Level.M6})


def get_default_outcome(level: Level, taught_levels: set[Level]) -> RolloverOutcome:
    """The last level of a stage graduates, unless the school also teaches the next one."""
    if level in STAGE_END_LEVELS and NEXT_LEVELS.get(level) not in taught_levels:
        return RolloverOutcome.GRADUATE
    return RolloverOutcome.PROMOTE


async def load_homerooms(uow: UnitOfWork, org_id: UUID, academic_year: int) -> list[Homeroom]:
    statement = select(Homeroom).filter_by(org_id=org_id, academic_year=academic_year)
    return sorted(await uow.session.scalars(statement), key=get_homeroom_sort_key)


async def plan_homerooms(uow: UnitOfWork, homerooms: list[Homeroom]) -> list[RolloverHomeroom]:
    """Return those of `homerooms` that have students."""
    rows = await uow.session.execute(
        select(User.id, User.display_name, Enrolment.roll_number, Enrolment.homeroom_id)
        .select_from(Enrolment)
        .join(Membership, IS_ACTIVE_STUDENT)
        .join(User, User.id == Enrolment.student_id)
        .where(Enrolment.homeroom_id.in_([homeroom.id for homeroom in homerooms]))
        .order_by(Enrolment.roll_number, User.id)
    )
    students_by_homeroom = defaultdict(list)
    for row in rows:
        students_by_homeroom[row.homeroom_id].append(RolloverStudent.model_validate(row))
    taught_levels = {homeroom.level for homeroom in homerooms}
    return [
        RolloverHomeroom(
            id=homeroom.id,
            level=homeroom.level,
            room_number=homeroom.room_number,
            next_level=NEXT_LEVELS.get(homeroom.level),
            default_outcome=get_default_outcome(homeroom.level, taught_levels),
            students=students_by_homeroom[homeroom.id],
        )
        for homeroom in homerooms
        if homeroom.id in students_by_homeroom
    ]


def get_next_level(homeroom: RolloverHomeroom, outcome: RolloverOutcome) -> Level:
    if outcome is RolloverOutcome.REPEAT:
        return homeroom.level
    if homeroom.next_level is None:
        raise ConflictError(RolloverErrorCode.NO_NEXT_LEVEL, f"level={homeroom.level} is the last")
    return homeroom.next_level


async def promote_students(
    uow: UnitOfWork, org_id: UUID, ending_year: int, outcomes: dict[UUID, RolloverOutcome]
) -> None:
    """Homerooms keep their teachers. Students keep their room, and if promoted their number."""
    next_year = ending_year + 1
    homerooms = await load_homerooms(uow, org_id, ending_year)
    graduate_ids = []
    destinations = []
    for homeroom in await plan_homerooms(uow, homerooms):
        for student in homeroom.students:
            outcome = outcomes.get(student.id, homeroom.default_outcome)
            if outcome is RolloverOutcome.GRADUATE:
                graduate_ids.append(student.id)
                continue
            room = get_next_level(homeroom, outcome), homeroom.room_number
            roll_number = student.roll_number if outcome is RolloverOutcome.PROMOTE else None
            destinations.append((student.id, room, roll_number))
    uow.session.add_all(
        Homeroom(
            org_id=org_id,
            academic_year=next_year,
            level=homeroom.level,
            room_number=homeroom.room_number,
            teacher_id=homeroom.teacher_id,
        )
        for homeroom in homerooms
    )
    rooms = {room for _, room, _ in destinations}
    homeroom_ids = await load_or_create_homeroom_ids(uow, org_id, next_year, rooms)
    placements = [
        Placement(student_id, homeroom_ids[room], roll_number)
        for student_id, room, roll_number in destinations
    ]
    await save_placements(uow, org_id, next_year, placements)
    await end_memberships(uow, org_id, graduate_ids)

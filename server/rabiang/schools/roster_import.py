"""Compares a roster with the school by student ID, and saves the difference."""

import asyncio
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import and_, select, update

from rabiang.accounts.models import User, build_name_columns
from rabiang.core.errors import CoreErrorCode, InvalidInputError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus
from rabiang.organisations.permissions import Permission
from rabiang.organisations.service import lock_organisation
from rabiang.schools.access import get_supervised_homeroom
from rabiang.schools.enrolments import Placement, save_placements
from rabiang.schools.homerooms import load_or_create_homeroom_ids
from rabiang.schools.models import Enrolment, Homeroom, StudentRecord
from rabiang.schools.roster_cells import RoomLabel, build_display_name
from rabiang.schools.roster_parser import parse_roster
from rabiang.schools.schemas import ImportedStudent, RosterImportResult, RosterPreview
from rabiang.schools.student_codes import get_student_key
from rabiang.schools.students import NewSchoolLogin, create_school_logins, restore_school_logins
from rabiang.schools.terms import get_current_term, select_current_academic_year


@dataclass(frozen=True, slots=True)
class StudentChange:
    """How a roster row differs from the student who already has its ID."""

    student: ImportedStudent
    user_id: UUID
    is_renamed: bool
    is_restored: bool
    is_moved: bool
    is_renumbered: bool

    @property
    def has_effect(self) -> bool:
        return self.is_renamed or self.is_restored or self.is_moved or self.is_renumbered


@dataclass(frozen=True, slots=True)
class RosterDifference:
    new_students: list[ImportedStudent] = field(default_factory=list)
    changes: list[StudentChange] = field(default_factory=list)


def get_display_name(student: ImportedStudent) -> str:
    return build_display_name(student.name_prefix, student.first_name, student.last_name)


async def load_records_by_key(uow: UnitOfWork, org_id: UUID) -> dict[str, Any]:
    is_enrolled = and_(
        Enrolment.org_id == org_id,
        Enrolment.student_id == User.id,
        Enrolment.academic_year == select_current_academic_year(org_id),
    )
    rows = await uow.session.execute(
        select(
            StudentRecord.student_code,
            StudentRecord.student_id,
            User.display_name,
            User.email.is_(None).label("is_school_login"),
            Membership.status,
            Enrolment.roll_number,
            Homeroom.level,
            Homeroom.room_number,
        )
        .select_from(StudentRecord)
        .join(User, User.id == StudentRecord.student_id)
        .join(Membership, and_(Membership.org_id == org_id, Membership.user_id == User.id))
        .outerjoin(Enrolment, is_enrolled)
        .outerjoin(Homeroom, Homeroom.id == Enrolment.homeroom_id)
        .where(StudentRecord.org_id == org_id)
    )
    return {get_student_key(row.student_code): row for row in rows}


async def compare_roster(
    uow: UnitOfWork, org_id: UUID, students: list[ImportedStudent]
) -> RosterDifference:
    records = await load_records_by_key(uow, org_id)
    difference = RosterDifference()
    for student in students:
        record = records.get(get_student_key(student.student_code))
        if record is None:
            difference.new_students.append(student)
            continue
        # A person with an e-mail account owns their name, and decides whether to come back.
        change = StudentChange(
            student,
            record.student_id,
            is_renamed=record.is_school_login and record.display_name != get_display_name(student),
            is_restored=record.is_school_login and record.status is MembershipStatus.REMOVED,
            is_moved=(record.level, record.room_number) != (student.level, student.room_number),
            is_renumbered=student.roll_number not in (None, record.roll_number),
        )
        if change.has_effect:
            difference.changes.append(change)
    return difference


async def preview_roster(
    uow: UnitOfWork, caller: Caller, content: bytes, homeroom_id: UUID | None
) -> RosterPreview:
    caller.require_permission(Permission.MANAGE_ALL_CLASSES)
    default_room = RoomLabel()
    if homeroom_id:
        homeroom = await get_supervised_homeroom(uow, caller, homeroom_id)
        default_room = RoomLabel(homeroom.level, homeroom.room_number)
    roster = await asyncio.to_thread(parse_roster, content, default_room)
    difference = await compare_roster(uow, caller.org_id, roster.students)
    return RosterPreview(
        students=roster.students,
        errors=roster.errors,
        new_student_codes=[student.student_code for student in difference.new_students],
        changed_student_codes=[change.student.student_code for change in difference.changes],
    )


async def update_school_logins(uow: UnitOfWork, org_id: UUID, changes: list[StudentChange]) -> None:
    names = [
        {"id": change.user_id, **build_name_columns(get_display_name(change.student))}
        for change in changes
        if change.is_renamed
    ]
    if names:
        await uow.session.execute(update(User), names)
    if restored_ids := [change.user_id for change in changes if change.is_restored]:
        await restore_school_logins(uow, org_id, restored_ids)


def require_distinct_students(students: list[ImportedStudent]) -> None:
    if len({get_student_key(student.student_code) for student in students}) < len(students):
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT, "students repeats a student_code", field="students"
        )


async def import_roster(
    uow: UnitOfWork, caller: Caller, students: list[ImportedStudent]
) -> tuple[RosterImportResult, list[Placement]]:
    """Return the counts, and the placements of the students who are new to their homeroom."""
    caller.require_permission(Permission.MANAGE_ALL_CLASSES)
    require_distinct_students(students)
    await lock_organisation(uow, caller.org_id)
    academic_year = (await get_current_term(uow, caller)).academic_year
    difference = await compare_roster(uow, caller.org_id, students)
    rooms = {(student.level, student.room_number) for student in students}
    homeroom_ids = await load_or_create_homeroom_ids(uow, caller.org_id, academic_year, rooms)

    def build_placement(user_id: UUID, student: ImportedStudent) -> Placement:
        homeroom_id = homeroom_ids[student.level, student.room_number]
        return Placement(user_id, homeroom_id, student.roll_number)

    logins, arrivals, renumberings = [], [], []
    for student in difference.new_students:
        login = NewSchoolLogin(uuid4(), get_display_name(student), student.student_code)
        logins.append(login)
        arrivals.append(build_placement(login.user_id, student))
    for change in difference.changes:
        if change.is_moved:
            arrivals.append(build_placement(change.user_id, change.student))
        elif change.is_renumbered:
            renumberings.append(build_placement(change.user_id, change.student))
    await create_school_logins(uow, caller.org_id, logins)
    await update_school_logins(uow, caller.org_id, difference.changes)
    await save_placements(uow, caller.org_id, academic_year, arrivals + renumberings)
    result = RosterImportResult(
        created_count=len(logins),
        updated_count=len(difference.changes),
        unchanged_count=len(students) - len(logins) - len(difference.changes),
    )
    return result, arrivals

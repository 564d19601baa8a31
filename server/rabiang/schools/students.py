from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, insert, select, update

from rabiang.accounts.models import User, build_name_columns
from rabiang.core.errors import ConflictError, InvalidInputError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.permissions import Permission
from rabiang.organisations.service import lock_organisation
from rabiang.schools.access import get_supervised_homeroom, get_supervised_member
from rabiang.schools.enrolments import Placement, save_placements
from rabiang.schools.errors import SchoolErrorCode
from rabiang.schools.models import StudentRecord
from rabiang.schools.schemas import SchoolStudentInput
from rabiang.schools.student_codes import build_student_code_filter


@dataclass(frozen=True, slots=True)
class NewSchoolLogin:
    user_id: UUID
    display_name: str
    student_code: str


async def create_school_logins(
    uow: UnitOfWork, org_id: UUID, logins: Sequence[NewSchoolLogin]
) -> None:
    """Three statements. A login has no password until the student activates it."""
    if not logins:
        return
    users = [
        {"id": login.user_id, "created_at": uow.now, **build_name_columns(login.display_name)}
        for login in logins
    ]
    membership = {
        "org_id": org_id,
        "role": Role.STUDENT,
        "status": MembershipStatus.ACTIVE,
        "created_at": uow.now,
    }
    records = [
        {"org_id": org_id, "student_id": login.user_id, "student_code": login.student_code}
        for login in logins
    ]
    await uow.session.execute(insert(User), users)
    await uow.session.execute(
        insert(Membership), [{**membership, "user_id": login.user_id} for login in logins]
    )
    await uow.session.execute(insert(StudentRecord), records)


async def restore_school_logins(uow: UnitOfWork, org_id: UUID, user_ids: Sequence[UUID]) -> None:
    await uow.session.execute(
        update(Membership)
        .where(Membership.org_id == org_id, Membership.user_id.in_(user_ids))
        .values(status=MembershipStatus.ACTIVE)
    )


def require_student_code(request: SchoolStudentInput) -> str:
    if request.student_code is None:
        raise InvalidInputError(
            SchoolErrorCode.STUDENT_CODE_REQUIRED,
            "a school login needs a student_code",
            field="studentCode",
        )
    return request.student_code


async def require_unused_student_code(
    uow: UnitOfWork, org_id: UUID, student_id: UUID, student_code: str
) -> None:
    result = await uow.session.execute(
        select(User.display_name, User.email, Membership.status)
        .join(StudentRecord, StudentRecord.student_id == User.id)
        .join(Membership, Membership.user_id == User.id)
        .where(
            Membership.org_id == org_id,
            StudentRecord.org_id == org_id,
            StudentRecord.student_id != student_id,
            build_student_code_filter(student_code),
        )
    )
    holder = result.first()
    if holder is None:
        return
    is_removed_login = holder.email is None and holder.status is MembershipStatus.REMOVED
    raise ConflictError(
        SchoolErrorCode.STUDENT_CODE_OF_REMOVED_LOGIN
        if is_removed_login
        else SchoolErrorCode.STUDENT_CODE_TAKEN,
        f"student_code={student_code} belongs to another student",
        field="studentCode",
        params={"name": holder.display_name},
    )


async def update_student(
    uow: UnitOfWork, caller: Caller, student_id: UUID, request: SchoolStudentInput
) -> UUID | None:
    """Update the name and student ID, and return the id of the student's current homeroom.

    A former student is restored, and has no current homeroom.
    """
    student = await get_supervised_member(
        uow, caller, student_id, include_former=request.is_returning
    )
    if student.role is not Role.STUDENT:
        raise NotFoundError(f"user_id={student_id} is not a student")
    if student.email is None:
        require_student_code(request)
        await uow.session.execute(
            update(User)
            .where(User.id == student_id)
            .values(build_name_columns(request.display_name))
        )
    key = {"org_id": caller.org_id, "student_id": student_id}
    if request.student_code:
        await uow.session.merge(StudentRecord(**key, student_code=request.student_code))
    else:
        await uow.session.execute(delete(StudentRecord).filter_by(**key))
    if student.status is MembershipStatus.REMOVED:
        await restore_school_logins(uow, caller.org_id, [student_id])
        return None
    return student.Homeroom.id if student.Homeroom else None


async def save_student(
    uow: UnitOfWork, caller: Caller, student_id: UUID, request: SchoolStudentInput
) -> list[Placement]:
    """Create a school login with the app's `student_id`, or update or restore a student.

    Returns the placement when the student is new to the homeroom, and otherwise nothing.
    """
    caller.require_permission(Permission.MANAGE_ALL_CLASSES)
    await lock_organisation(uow, caller.org_id)
    homeroom = await get_supervised_homeroom(uow, caller, request.homeroom_id)
    if request.student_code:
        await require_unused_student_code(uow, caller.org_id, student_id, request.student_code)
    previous_homeroom_id = None
    if await uow.session.get(User, student_id):
        previous_homeroom_id = await update_student(uow, caller, student_id, request)
    else:
        login = NewSchoolLogin(student_id, request.display_name, require_student_code(request))
        await create_school_logins(uow, caller.org_id, [login])
    placements = [Placement(student_id, homeroom.id, request.roll_number)]
    await save_placements(uow, caller.org_id, homeroom.academic_year, placements)
    return [] if previous_homeroom_id == homeroom.id else placements
